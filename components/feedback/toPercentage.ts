/** Converts a fraction to a style percentage, clamped to 0-100. NaN (0 / 0) gives 0. */
export function toPercentage(fraction: number): `${number}%` {
  return `${Math.min(Math.max(fraction || 0, 0), 1) * 100}%`;
}
