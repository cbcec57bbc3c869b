import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { CardSegment } from '@/components/cards/CardSegment';
import { ListRow } from '@/components/cards/ListRow';
import { PartRow } from '@/components/cards/PartRow';
import { SPACING } from '@/components/theme';
import type { Color } from '@/redux/api/generated/studshelfApi';
import { countMissingPieces } from '@/utils/copyCondition';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatNumber } from '@/utils/numbers';

import type { MissingPartsListRow } from './missingPartsList';

interface MissingPartsRowProps {
  row: MissingPartsListRow;
  findColor: (colorId: number | null) => Color | undefined;
}

const COPY_IMAGE_SIZE = 56;

export function MissingPartsRow({ row, findColor }: MissingPartsRowProps) {
  const router = useRouter();
  return (
    <View style={row.isFirst && styles.firstRow}>
      <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
        {row.kind === 'copy' ? (
          <ListRow
            title={row.copy.item.name}
            subtitle={joinDetails([
              formatItemNumber(row.copy.item),
              `${formatNumber(countMissingPieces(row.copy))} missing`,
              row.copy.location,
            ])}
            leading={<ItemImage item={row.copy.item} size={COPY_IMAGE_SIZE} />}
            onPress={() => router.push(`/copies/${row.copy.id}/parts-check`)}
          />
        ) : (
          <PartRow
            item={row.part.item}
            color={findColor(row.part.colorId)}
            quantity={row.part.quantity}
            onPress={() => router.push(`/items/${row.part.item.id}`)}
          />
        )}
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({ firstRow: { paddingTop: SPACING.section } });
