import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { OptionTile } from '@/components/forms/OptionTile';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { Sheet } from '@/components/sheets/Sheet';
import { useAppDispatch } from '@/hooks/useAppDispatch';
import { getErrorMessage } from '@/lib/getErrorMessage';
import type { ExportedPart, PartsExportFormat } from '@/redux/api/generated/studshelfApi';
import { sharePartsList } from '@/redux/exports/shareExports';
import { formatCount } from '@/utils/numbers';

interface ExportPartsSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Names the exported file. */
  listName: string;
  parts: readonly ExportedPart[];
}

const FORMAT_OPTIONS = [
  {
    format: 'bricklink-xml',
    label: 'BrickLink wanted list',
    description: 'XML with BrickLink’s numbers, for buying the parts',
    icon: 'cart-outline',
  },
  {
    format: 'rebrickable-csv',
    label: 'Rebrickable CSV',
    description: 'For Rebrickable’s part lists, or a spreadsheet',
    icon: 'grid-outline',
  },
] as const;

export function ExportPartsSheet({ isOpen, onClose, listName, parts }: ExportPartsSheetProps) {
  const dispatch = useAppDispatch();
  const [selectedFormat, setSelectedFormat] = useState<PartsExportFormat>('bricklink-xml');
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const partCount = parts.reduce((count, part) => count + part.quantity, 0);

  function closeSheet() {
    setErrorMessage(null);
    onClose();
  }

  async function exportParts() {
    setIsExporting(true);
    try {
      await dispatch(sharePartsList(listName, parts, selectedFormat));
      closeSheet();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title="Export parts list"
      subtitle={`${listName} · ${formatCount(partCount, 'part')}`}
      icon="share-outline"
      footer={<Button label="Export" isLoading={isExporting} onPress={exportParts} />}
    >
      <Column role="radiogroup" aria-label="Format">
        {FORMAT_OPTIONS.map(({ format, label, description, icon }) => (
          <OptionTile
            key={format}
            label={label}
            description={description}
            leading={<IconTile icon={icon} />}
            isSelected={format === selectedFormat}
            onPress={() => setSelectedFormat(format)}
          />
        ))}
      </Column>
      {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
    </Sheet>
  );
}
