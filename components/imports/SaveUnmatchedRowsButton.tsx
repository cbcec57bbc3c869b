import { uniqBy } from 'es-toolkit';

import { useToast } from '@/components/feedback/ToastProvider';
import { TextButton } from '@/components/primitives/TextButton';
import { useServices } from '@/hooks/useServices';
import { BYTE_ORDER_MARK, shareTextFile } from '@/lib/shareTextFile';
import type { ImportPlan } from '@/utils/importPlan';

interface SaveUnmatchedRowsButtonProps {
  headerText: string;
  plan: ImportPlan;
}

/** Shares the rows that will not be imported as a CSV file, which can be corrected and imported. */
export function SaveUnmatchedRowsButton({ headerText, plan }: SaveUnmatchedRowsButtonProps) {
  const services = useServices();
  const showToast = useToast();

  async function shareRows() {
    const rowErrors = [...plan.unresolved, ...plan.skipped]
      .map(({ rowError }) => rowError)
      .sort((first, second) => first.lineNumber - second.lineNumber);
    // One line gives two errors when it lists an item as both owned and wanted.
    const lines = uniqBy(rowErrors, ({ lineNumber, rawText }) => `${lineNumber} ${rawText}`).map(
      ({ rawText }) => rawText,
    );
    try {
      await shareTextFile(services, {
        fileName: 'unmatched-rows.csv',
        mimeType: 'text/csv',
        text: `${BYTE_ORDER_MARK}${[headerText, ...lines].join('\r\n')}\r\n`,
      });
    } catch {
      showToast({ tone: 'danger', message: 'Couldn’t save the file. Please try again.' });
    }
  }

  return <TextButton label="Save unmatched rows" icon="download-outline" onPress={shareRows} />;
}
