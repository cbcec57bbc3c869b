import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { IconButton } from '@/components/primitives/IconButton';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SPACING } from '@/components/theme';
import { ItemHeading } from '@/components/values/ItemHeading';
import { ValueLine } from '@/components/values/ValueLine';
import { WishlistButton } from '@/components/values/WishlistButton';
import type { GradeRange } from '@/redux/api/generated/studshelfApi';
import type { WishlistEntry } from '@/types/records';

interface WishlistRowProps {
  entry: WishlistEntry;
  valueRanges: GradeRange[] | undefined;
  currency: string;
}

export const WishlistRow = memo(function WishlistRow({
  entry,
  valueRanges,
  currency,
}: WishlistRowProps) {
  const { item, notes } = entry;
  return (
    <ListCard>
      <Row style={styles.heading}>
        <ScalePressable onPress={() => router.push(`/items/${item.id}`)} style={styles.fill}>
          <ItemHeading item={item} detail={item.theme ?? ''} />
        </ScalePressable>
        <WishlistButton item={item} />
        <IconButton
          icon="add"
          variant="primary"
          label={`Add a copy of ${item.name}`}
          onPress={() => router.push(`/copies/new?itemId=${item.id}`)}
        />
      </Row>
      <Row style={styles.values}>
        <Column gap="xxs" flex={1}>
          {valueRanges?.map((range) => (
            <ValueLine key={range.grade} range={range} currency={currency} isCompact />
          )) ?? (
            <AppText variant="caption" color="textMuted">
              Not valued yet
            </AppText>
          )}
          {notes !== '' && (
            <AppText variant="caption" color="textMuted" numberOfLines={3}>
              {notes}
            </AppText>
          )}
        </Column>
        <SyncBadge recordType="wishlistEntry" recordId={entry.id} />
      </Row>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  heading: { padding: SPACING.md },
  fill: { flex: 1 },
  values: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.section },
});
