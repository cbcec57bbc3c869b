import { createStyleHook, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '@/components/theme';

/** The frame and the text of every input. */
export const useInputStyles = createStyleHook((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.input,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xxs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  withoutButton: { paddingRight: SPACING.lg },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: TYPOGRAPHY.bodyLarge.fontFamily,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 88,
    maxHeight: 220,
    paddingVertical: SPACING.lg,
    lineHeight: TYPOGRAPHY.bodyLarge.lineHeight,
    textAlignVertical: 'top',
  },
}));
