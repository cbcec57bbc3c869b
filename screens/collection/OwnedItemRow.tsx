import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/cards/CardSegment';
import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SPACING } from '@/components/theme';
import { ItemHeading } from '@/components/values/ItemHeading';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatCount, formatNumber } from '@/utils/numbers';

interface OwnedItemRowProps {
  item: ItemSummary;
  rgb: string | undefined;
  copyCount: number;
  valuedCopyCount: number;
  valueText: string | null;
  /** Given in selection mode. */
  onToggle: (() => void) | undefined;
}

/** The top of an item's card. The rows of its copies follow. */
export const OwnedItemRow = memo(function OwnedItemRow({
  item,
  rgb,
  copyCount,
  valuedCopyCount,
  valueText,
  onToggle,
}: OwnedItemRowProps) {
  return (
    <CardSegment isFirst isLast={false}>
      <ScalePressable
        accessibilityHint={onToggle ? 'Selects its copies' : 'Opens the catalogue page'}
        onPress={onToggle ?? (() => router.push(`/items/${item.id}`))}
        style={styles.row}
      >
        <ItemHeading
          item={item}
          rgb={rgb}
          detail={formatCount(copyCount, 'copy', 'copies')}
          amountText={valueText}
        >
          {valuedCopyCount < copyCount && (
            <AppText variant="micro" weight="medium" color="textMuted" align="right">
              {valuedCopyCount === 0
                ? 'Not valued'
                : `${formatNumber(valuedCopyCount)} of ${formatNumber(copyCount)} valued`}
            </AppText>
          )}
        </ItemHeading>
      </ScalePressable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { padding: SPACING.md, paddingRight: SPACING.card },
});
