import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import { WEAR_GRADES, WEAR_LABELS } from '@/utils/copyCondition';

interface WearGradePickerProps {
  value: number | null;
  onChange: (wearGrade: number) => void;
}

/** Fits the longest label. With large text the tiles wrap. */
const MIN_TILE_WIDTH = 52;

export function WearGradePicker({ value, onChange }: WearGradePickerProps) {
  const styles = useStyles();
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label="Wear grade" style={styles.tiles}>
      {WEAR_GRADES.map((wearGrade) => {
        const isSelected = wearGrade === value;
        const color = isSelected ? 'onSelected' : 'textSecondary';
        return (
          <ScalePressable
            key={wearGrade}
            role="radio"
            aria-label={`${wearGrade}, ${WEAR_LABELS[wearGrade]}`}
            aria-checked={isSelected}
            onPress={() => onChange(wearGrade)}
            style={[styles.tile, { minWidth }, isSelected && styles.selected]}
          >
            <AppText variant="title2" color={color}>
              {wearGrade}
            </AppText>
            <AppText
              variant="caption"
              weight={isSelected ? 'bold' : 'semibold'}
              color={color}
              align="center"
            >
              {WEAR_LABELS[wearGrade]?.replace(' ', '\n')}
            </AppText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
}));
