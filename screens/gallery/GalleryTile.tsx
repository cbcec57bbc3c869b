import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { MediaImage } from '@/components/media/MediaImage';
import { AppText } from '@/components/primitives/AppText';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { RADIUS, SPACING } from '@/components/theme';
import type { GalleryItem } from '@/redux/api/generated/studshelfApi';
import { formatCount } from '@/utils/numbers';

import { TILE_PADDING } from './gridMetrics';

export const GalleryTile = memo(function GalleryTile({ item }: { item: GalleryItem }) {
  const { id, title, builder, partCount, coverPhoto } = item;
  return (
    <ScalePressable
      aria-label={`${title} by ${builder.displayName}`}
      onPress={() => router.push(`/mocs/${id}`)}
      style={styles.tile}
    >
      <MediaImage storageKey={coverPhoto.storageKey} size="thumbnail" style={styles.photo} />
      <Column gap="xxs" style={styles.caption}>
        <AppText weight="bold" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {builder.displayName}
          </AppText>
          {partCount > 0 && (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {formatCount(partCount, 'part')}
            </AppText>
          )}
        </View>
      </Column>
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  tile: { gap: SPACING.sm, padding: TILE_PADDING, paddingBottom: SPACING.section },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
  caption: { paddingHorizontal: SPACING.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
