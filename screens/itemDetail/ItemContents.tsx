import { FlashList } from '@shopify/flash-list';
import { sumBy } from 'es-toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/cards/CardSegment';
import { ExportPartsSheet } from '@/components/exports/ExportPartsSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { IconButton } from '@/components/primitives/IconButton';
import { SPACING } from '@/components/theme';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { CatalogItem } from '@/redux/api/generated/studshelfApi';
import { formatNumber } from '@/utils/numbers';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';

import { ContentListRow } from './ContentListRow';
import { getContentRowKey, groupContents } from './contentSections';

interface ItemContentsProps {
  item: CatalogItem;
  initialSectionName: string | undefined;
}

export function ItemContents({ item, initialSectionName }: ItemContentsProps) {
  const { findColor } = useColors();
  const exportSheet = useDisclosure();
  const contentStyle = usePageContentStyle();
  const [sectionName, setSectionName] = useState(initialSectionName);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const sections = useMemo(() => groupContents(item.contents), [item.contents]);
  const section = sections.find(({ name }) => name === sectionName) ?? sections[0];
  const rows = useMemo(() => {
    const matchesQuery = createTextMatcher(deferredQuery);
    return (section?.rows ?? []).filter((row) =>
      matchesQuery(toSearchKey(row.item.name, row.item.number, findColor(row.colorId)?.name)),
    );
  }, [section, deferredQuery, findColor]);
  const exportedParts = useMemo(
    () =>
      item.contents
        .filter((row) => !row.isSpare && row.item.type !== 'set')
        .map((row) => ({ partItemId: row.item.id, colorId: row.colorId, quantity: row.quantity })),
    [item.contents],
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          title="Contents"
          subtitle={item.name}
          trailing={
            exportedParts.length > 0 && (
              <IconButton
                variant="header"
                icon="share-outline"
                label="Export parts list"
                onPress={exportSheet.open}
              />
            )
          }
        >
          <SearchField
            placeholder="Search by name, number or colour"
            value={query}
            onChangeText={setQuery}
          />
        </ScreenHeader>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={getContentRowKey}
        renderItem={({ item: row, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ContentListRow row={row} color={findColor(row.colorId)} />
          </CardSegment>
        )}
        ListHeaderComponent={
          section && (
            <Column style={styles.listHeader}>
              {sections.length > 1 && (
                <SegmentedControl
                  label="Section"
                  options={sections.map(({ name, title }) => ({ value: name, label: title }))}
                  value={section.name}
                  onChange={setSectionName}
                />
              )}
              <SectionHeader
                title={section.title}
                detail={formatNumber(sumBy(rows, ({ quantity }) => quantity))}
              />
            </Column>
          )
        }
        ListEmptyComponent={<EmptyState isCompact icon="search" title="No items match" />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      <ExportPartsSheet
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
        listName={item.name}
        parts={exportedParts}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACING.xs } });
