import { sumBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';

import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useHardwareBackPress } from '@/hooks/useHardwareBackPress';
import { FIELD_LIMITS } from '@/redux/api/generated/fieldLimits';
import type { ImportRow } from '@/types/imports';
import type { MocPart } from '@/types/records';
import { createMocParts, getItemColorKey } from '@/utils/importDrafts';
import { formatCount, formatNumber } from '@/utils/numbers';

import { ImportFilePicker } from './ImportFilePicker';
import { ImportPreviewView } from './ImportPreviewView';
import { ImportSourceList, type ImportSourceHint } from './ImportSourceList';
import { useImportFile, type ImportFile, type LoadedImportFile } from './useImportFile';
import { useImportPlan } from './useImportPlan';

interface PartsImportProps {
  existingParts: readonly Pick<MocPart, 'partItemId' | 'colorId'>[];
  /** Receives one row for each part and color. */
  onImport: (parts: MocPart[]) => void;
  onClose: () => void;
}

interface PartsPreviewProps extends Omit<PartsImportProps, 'onClose'> {
  importFile: ImportFile;
  loadedFile: LoadedImportFile;
}

const MAX_ROW_COUNT = FIELD_LIMITS.MocInput.parts.maxItems;
const MAX_QUANTITY = FIELD_LIMITS.MocPartInput.quantity.maximum;

const PARTS_SOURCES: ImportSourceHint[] = [
  { title: 'Studio', subtitle: 'A parts list exported as CSV or TSV', icon: 'cube-outline' },
  { title: 'LDraw', subtitle: '.ldr and .mpd models, with submodels', icon: 'shapes-outline' },
  { title: 'Rebrickable', subtitle: 'A parts list as CSV', icon: 'list-outline' },
  { title: 'BrickLink and BrickStore', subtitle: 'XML and .bsx files', icon: 'cart-outline' },
];

/** A full-screen flow that the MOC editor shows in place of its form. */
export function PartsImport({ onClose, ...previewProps }: PartsImportProps) {
  const importFile = useImportFile('parts');
  useHardwareBackPress(onClose);

  if (importFile.loadedFile) {
    return (
      <PartsPreview {...previewProps} importFile={importFile} loadedFile={importFile.loadedFile} />
    );
  }
  return (
    <ScreenLayout header={<ScreenHeader variant="modal" title="Import parts" onBack={onClose} />}>
      <ImportFilePicker importFile={importFile} title="Bring in your parts list" />
      <ImportSourceList sources={PARTS_SOURCES} />
    </ScreenLayout>
  );
}

function PartsPreview({ importFile, loadedFile, existingParts, onImport }: PartsPreviewProps) {
  const existingKeys = useMemo(
    () => new Set(existingParts.map((part) => getItemColorKey(part.partItemId, part.colorId))),
    [existingParts],
  );
  const isExistingRow = useCallback(
    (row: ImportRow) => existingKeys.has(getItemColorKey(row.item.id, row.colorId)),
    [existingKeys],
  );
  const planner = useImportPlan(loadedFile.preview, isExistingRow);
  const parts = useMemo(() => createMocParts(planner.plan.selectedRows), [planner.plan]);

  return (
    <ImportPreviewView
      importFile={importFile}
      loadedFile={loadedFile}
      planner={planner}
      confirmLabel={`Add ${formatCount(
        sumBy(parts, (part) => part.quantity),
        'part',
      )}`}
      limitMessage={getLimitMessage(parts, existingKeys)}
      onConfirm={() => onImport(parts)}
    />
  );
}

function getLimitMessage(parts: MocPart[], existingKeys: ReadonlySet<string>): string | null {
  const oversizedPart = parts.find((part) => part.quantity > MAX_QUANTITY);
  if (oversizedPart) {
    return `A list holds up to ${formatNumber(MAX_QUANTITY)} of one part. Untick ${oversizedPart.item.name}.`;
  }
  const newParts = parts.filter(
    (part) => !existingKeys.has(getItemColorKey(part.partItemId, part.colorId)),
  );
  const excessRowCount = existingKeys.size + newParts.length - MAX_ROW_COUNT;
  return excessRowCount > 0
    ? `A list holds up to ${formatNumber(MAX_ROW_COUNT)} rows. Untick ${formatCount(excessRowCount, 'row')}.`
    : null;
}
