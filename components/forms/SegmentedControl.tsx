import { View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/components/theme';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** A value that is not among the options selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
  /** `solid` switches between views; `outline` is a form input. */
  variant?: 'solid' | 'outline';
}

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'solid',
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedColor = variant === 'solid' ? 'onPrimary' : 'onSelected';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING + 1, bottom: TRACK_PADDING + 1 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles[variant]]}
          >
            <AppText
              variant="bodySmall"
              weight={isSelected ? 'bold' : 'semibold'}
              color={isSelected ? selectedColor : 'textSecondary'}
            >
              {option.label}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - TRACK_PADDING,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  solid: { borderColor: colors.primary, backgroundColor: colors.primary },
  outline: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
