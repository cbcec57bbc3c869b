import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Card } from '@/components/cards/Card';
import { openItemDetail } from '@/components/catalog/openItemDetail';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { SPACING } from '@/components/theme';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';

interface ItemTile {
  item: ItemSummary;
  quantity?: number;
}

const TILE_WIDTH = 104;

/** A sideways list that extends to the edges of a padded page. */
export function ItemTileStrip({ tiles }: { tiles: ItemTile[] }) {
  return (
    <View style={styles.strip}>
      <FlashList
        horizontal
        data={tiles}
        keyExtractor={({ item }) => item.id}
        renderItem={({ item: { item, quantity } }) => (
          <Card padding="none" onPress={() => openItemDetail(item)} style={styles.tile}>
            <ItemImage item={item} size="100%" />
            <AppText variant="caption" weight="semibold" align="center" numberOfLines={2}>
              {item.name}
            </AppText>
            {quantity !== undefined && (
              <View style={styles.quantity}>
                <Badge label={`×${formatNumber(quantity)}`} />
              </View>
            )}
          </Card>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.page },
  content: { paddingLeft: SPACING.page, paddingRight: SPACING.page - SPACING.list },
  tile: {
    flexGrow: 1,
    width: TILE_WIDTH,
    gap: SPACING.sm,
    marginRight: SPACING.list,
    padding: SPACING.sm,
  },
  quantity: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
