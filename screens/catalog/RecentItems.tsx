import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ItemTileStrip } from '@/components/catalog/ItemTileStrip';
import { Column } from '@/components/layout/Column';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SPACING } from '@/components/theme';
import { useServices } from '@/hooks/useServices';
import { readRecentItems } from '@/lib/storage/recentItemsStorage';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';

/** The way back to stored minifigs and parts, which the offline search does not cover. */
export function RecentItems() {
  const { keyValueStorage, crashReporter } = useServices();
  const [items, setItems] = useState<ItemSummary[]>([]);

  useFocusEffect(
    useCallback(() => {
      readRecentItems(keyValueStorage).then(setItems, crashReporter.reportError);
    }, [keyValueStorage, crashReporter]),
  );

  if (items.length === 0) {
    return null;
  }
  return (
    <Column gap="xs" style={styles.section}>
      <SectionHeader title="Recently viewed" />
      <ItemTileStrip tiles={items.map((item) => ({ item }))} />
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: SPACING.sm } });
