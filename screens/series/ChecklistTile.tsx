import { router } from 'expo-router';
import { View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Card } from '@/components/cards/Card';
import { CheckMark } from '@/components/forms/CheckMark';
import { AppText } from '@/components/primitives/AppText';
import { createStyleHook, RADIUS, SPACING } from '@/components/theme';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

interface ChecklistTileProps {
  item: ItemSummary;
  ownedCount: number;
}

export function ChecklistTile({ item, ownedCount }: ChecklistTileProps) {
  const styles = useStyles();
  const isOwned = ownedCount > 0;
  return (
    <Card
      padding="none"
      accessibilityLabel={`${item.name}, ${isOwned ? `you own ${ownedCount}` : 'still to find'}`}
      onPress={() => router.push(`/items/${item.id}`)}
      style={[styles.tile, !isOwned && styles.missingTile]}
    >
      <View style={!isOwned && styles.missingImage}>
        <ItemImage item={item} size="100%" />
      </View>
      <View style={styles.name}>
        <AppText
          variant="caption"
          weight={isOwned ? 'bold' : 'semibold'}
          color={isOwned ? 'textPrimary' : 'textMuted'}
          align="center"
          numberOfLines={3}
        >
          {item.name}
        </AppText>
      </View>
      <View style={styles.mark}>
        {ownedCount > 1 ? (
          <View style={styles.count}>
            <AppText variant="micro" color="onSolid">
              ×{ownedCount}
            </AppText>
          </View>
        ) : (
          <CheckMark isChecked={isOwned} tone="success" />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: { flexGrow: 1, padding: SPACING.sm },
  missingTile: {
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  missingImage: { opacity: 0.5 },
  name: { flexGrow: 1, justifyContent: 'center', minHeight: 36, paddingTop: SPACING.xs },
  mark: { position: 'absolute', top: SPACING.section, right: SPACING.section },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.successSolid,
  },
}));
