export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 6,
  md: 8,
  lg: 12,
  xl: 16,
  xxl: 24,
  page: 16,
  card: 14,
  list: 8,
  section: 10,
  sheet: 20,
} as const;

export const RADIUS = {
  thumbnail: 12,
  control: 13,
  tile: 14,
  card: 16,
  button: 16,
  heroArtwork: 20,
  sheet: 24,
  hero: 24,
  pill: 999,
} as const;

/** Minimum heights: a control grows with the user's text size. */
export const SIZE = {
  touchTarget: 44,
  headerBar: 52,
  tabBar: 58,
  button: 52,
  input: 48,
  search: 46,
  chip: 36,
  badge: 24,
  toast: 46,
  progress: 6,
  /** Room under a focused input for its error message. */
  focusedFieldMargin: 48,
} as const;
