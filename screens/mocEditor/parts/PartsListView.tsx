import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CardSegment } from '@/components/cards/CardSegment';
import { ExportPartsSheet } from '@/components/exports/ExportPartsSheet';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { usePageContentStyle } from '@/components/layout/usePageContentStyle';
import { usePartsSearch } from '@/components/mocs/usePartsSearch';
import { Button } from '@/components/primitives/Button';
import { IconButton } from '@/components/primitives/IconButton';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { useColors } from '@/hooks/useColors';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHardwareBackPress } from '@/hooks/useHardwareBackPress';
import type { MocPart } from '@/types/records';
import { joinDetails } from '@/utils/joinDetails';
import { countPieces, getMocPartKey } from '@/utils/mocParts';
import { formatCount } from '@/utils/numbers';

import { EditablePartRow } from './EditablePartRow';
import type { PartsEditor } from './usePartsEditor';

interface PartsListViewProps {
  editor: PartsEditor;
  listName: string;
}

export function PartsListView({ editor, listName }: PartsListViewProps) {
  const { parts, listView, editPart, setQuantity } = editor;
  const { findColor } = useColors();
  const contentStyle = usePageContentStyle({ hasFooter: true });
  const menuSheet = useDisclosure();
  const exportSheet = useDisclosure();
  const { matchingParts, listKey, searchFieldProps } = usePartsSearch(parts);
  useHardwareBackPress(listView.close);

  // A new `renderItem` makes FlashList render every visible row again.
  const lastIndex = matchingParts.length - 1;
  const renderRow = useCallback<ListRenderItem<MocPart>>(
    ({ item: part, index }) => (
      <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
        <EditablePartRow
          part={part}
          color={findColor(part.colorId)}
          onEdit={editPart}
          onQuantityChange={setQuantity}
        />
      </CardSegment>
    ),
    [lastIndex, findColor, editPart, setQuantity],
  );

  const header = (
    <ScreenHeader
      title="Parts list"
      subtitle={joinDetails([
        formatCount(countPieces(parts), 'part'),
        formatCount(parts.length, 'row'),
      ])}
      onBack={listView.close}
      trailing={
        <IconButton
          variant="header"
          icon="ellipsis-horizontal"
          label="More actions"
          isDisabled={parts.length === 0}
          onPress={menuSheet.open}
        />
      }
    >
      <SearchField {...searchFieldProps} />
    </ScreenHeader>
  );
  const footer = (
    <Row align="stretch">
      <Button
        label="Add part"
        icon="add"
        variant="secondary"
        flex={1}
        onPress={editor.itemPicker.open}
      />
      <Button label="Done" flex={1} onPress={listView.close} />
    </Row>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenLayout header={header} footer={footer} isScrollable={false}>
        <FlashList
          key={listKey}
          data={matchingParts}
          keyExtractor={getMocPartKey}
          renderItem={renderRow}
          ListEmptyComponent={
            <EmptyState
              isCompact
              icon={parts.length > 0 ? 'search' : 'add'}
              title={parts.length > 0 ? 'No parts match' : 'No parts yet'}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        />
      </ScreenLayout>
      <ActionSheet
        isOpen={menuSheet.isOpen}
        onClose={menuSheet.close}
        title="Parts list"
        actions={[
          { label: 'Import a file', icon: 'download-outline', onPress: editor.importView.open },
          { label: 'Export this list', icon: 'share-outline', onPress: exportSheet.open },
          {
            label: 'Remove all parts',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: editor.clearParts,
          },
        ]}
      />
      <ExportPartsSheet
        isOpen={exportSheet.isOpen}
        onClose={exportSheet.close}
        listName={listName}
        parts={parts}
      />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
