import { ItemImage } from '@/components/artwork/ItemImage';
import { ItemPickerSheet } from '@/components/catalog/ItemPickerSheet';
import { OptionTile } from '@/components/forms/OptionTile';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { TextButton } from '@/components/primitives/TextButton';
import { Sheet } from '@/components/sheets/Sheet';
import { SIZE } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { ImportRowError, ImportTarget } from '@/types/imports';
import type { RowFix } from '@/utils/importPlan';
import { joinDetails } from '@/utils/joinDetails';

import { ROW_ERROR_TEXTS } from './rowErrorTexts';
import { RowFixFields } from './RowFixFields';
import { useRowFixForm } from './useRowFixForm';

interface RowFixSheetProps {
  target: ImportTarget;
  rowError: ImportRowError;
  previousFix: RowFix | null | undefined;
  /** Receives null when the user skips the row. */
  onSubmit: (fix: RowFix | null) => void;
  onClose: () => void;
}

const EMPTY_CELLS = /^,+|,(?=,|$)/g;

export function RowFixSheet({
  target,
  rowError,
  previousFix,
  onSubmit,
  onClose,
}: RowFixSheetProps) {
  const { lineNumber, code, rawText, suggestions, itemTypes, name, number } = rowError;
  const form = useRowFixForm({ target, rowError, previousFix, onSubmit });
  const itemPicker = useDisclosure();
  const selectedItem = form.values.item;
  const isSuggested = suggestions.some(({ id }) => id === selectedItem?.id);
  const items = selectedItem && !isSuggested ? [selectedItem, ...suggestions] : suggestions;
  const statedType = itemTypes.length === 1 ? itemTypes[0] : undefined;

  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={`Row ${lineNumber}: ${ROW_ERROR_TEXTS[code].reason}`}
        subtitle={rawText.replace(EMPTY_CELLS, '')}
        footer={
          <Row align="stretch">
            <Button label="Skip row" variant="secondary" flex={1} onPress={() => onSubmit(null)} />
            <Button
              label="Use this"
              flex={1}
              isDisabled={!selectedItem}
              onPress={form.submitForm}
            />
          </Row>
        }
      >
        <AppText color="textSecondary">{ROW_ERROR_TEXTS[code].advice}</AppText>
        <Column role="radiogroup" aria-label="Item">
          {items.map((item) => (
            <OptionTile
              key={item.id}
              label={item.name}
              description={joinDetails([item.number, item.theme, item.year])}
              leading={<ItemImage item={item} size={SIZE.touchTarget} />}
              isSelected={item.id === selectedItem?.id}
              onPress={() => form.setFieldValue('item', item)}
            />
          ))}
          <TextButton label="Search the catalogue" icon="search" onPress={itemPicker.open} />
        </Column>
        {selectedItem && <RowFixFields form={form} rowError={rowError} />}
      </Sheet>
      <ItemPickerSheet
        isOpen={itemPicker.isOpen}
        onClose={itemPicker.close}
        title="Find the item"
        type={target === 'parts' ? 'part' : statedType}
        initialQuery={name || number}
        onSelect={(item) => form.setFieldValue('item', item)}
      />
    </>
  );
}
