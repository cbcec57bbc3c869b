import { useState } from 'react';

import { Banner } from '@/components/feedback/Banner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Row } from '@/components/layout/Row';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { DiscardChangesSheet } from '@/components/sheets/DiscardChangesSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useHardwareBackPress } from '@/hooks/useHardwareBackPress';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ErrorEntry } from '@/utils/importPlan';
import { formatCount, formatNumber } from '@/utils/numbers';

import { ImportPreviewList } from './ImportPreviewList';
import { ImportSummary } from './ImportSummary';
import { RowFixSheet } from './RowFixSheet';
import type { ImportFile, LoadedImportFile } from './useImportFile';
import type { ImportPlanner } from './useImportPlan';

export interface SaveProgress {
  savedCount: number;
  totalCount: number;
}

interface ImportPreviewViewProps {
  importFile: ImportFile;
  loadedFile: LoadedImportFile;
  planner: ImportPlanner;
  confirmLabel: string;
  /** Why the selected rows do not fit; it disables the confirmation. */
  limitMessage: string | null;
  saveProgress?: SaveProgress | null;
  onConfirm: () => void;
}

/** The preview of both kinds of import. */
export function ImportPreviewView({
  importFile,
  loadedFile: { name, preview },
  planner,
  confirmLabel,
  limitMessage,
  saveProgress,
  onConfirm,
}: ImportPreviewViewProps) {
  const { plan, choices } = planner;
  const [editedEntry, setEditedEntry] = useState<ErrorEntry | null>(null);
  const discardSheet = useDisclosure();
  const hasFixes = Object.values(choices.fixes).some(Boolean);
  const { discardSheetProps } = useUnsavedChangesGuard(hasFixes);
  const hasOpenQuestion = preview.questions.some((question) => question.selectedOption === null);
  const isEmpty = plan.selectedRows.length === 0;
  const errorMessage = importFile.errorMessage ?? limitMessage;

  function closePreview() {
    if (saveProgress) {
      return;
    }
    if (hasFixes) {
      discardSheet.open();
    } else {
      importFile.clearFile();
    }
  }
  useHardwareBackPress(closePreview);

  const footer = saveProgress ? (
    <SaveProgressFooter {...saveProgress} />
  ) : (
    <>
      {errorMessage !== null && <Banner tone="danger" title={errorMessage} />}
      {(hasOpenQuestion || plan.unresolved.length > 0) && (
        <AppText variant="caption" color="textMuted" align="center">
          {hasOpenQuestion
            ? 'Answer the questions at the top to continue'
            : `${formatCount(plan.unresolved.length, 'row')} still to check won’t be imported`}
        </AppText>
      )}
      <Row align="stretch">
        <Button label="Cancel" variant="secondary" flex={1} onPress={closePreview} />
        <Button
          label={isEmpty ? 'Nothing to import' : confirmLabel}
          flex={2}
          isDisabled={isEmpty || hasOpenQuestion || limitMessage !== null}
          isLoading={importFile.uploadFraction !== null}
          onPress={onConfirm}
        />
      </Row>
    </>
  );

  return (
    <ScreenLayout
      isScrollable={false}
      header={
        <ScreenHeader
          variant="modal"
          title="Import preview"
          subtitle={name}
          onBack={closePreview}
        />
      }
      footer={footer}
    >
      <ImportPreviewList
        target={importFile.target}
        headerText={preview.headerText}
        planner={planner}
        summary={
          <ImportSummary
            preview={preview}
            plan={plan}
            answers={importFile.latestAnswers}
            onAnswer={importFile.answerQuestion}
          />
        }
        onFixRow={setEditedEntry}
      />
      {editedEntry && (
        <RowFixSheet
          target={importFile.target}
          rowError={editedEntry.rowError}
          previousFix={choices.fixes[editedEntry.key]}
          onClose={() => setEditedEntry(null)}
          onSubmit={(fix) => {
            planner.fixRow(editedEntry.key, fix);
            setEditedEntry(null);
          }}
        />
      )}
      <DiscardChangesSheet
        isOpen={discardSheet.isOpen}
        onClose={discardSheet.close}
        onConfirm={importFile.clearFile}
      />
      <DiscardChangesSheet {...discardSheetProps} />
    </ScreenLayout>
  );
}

function SaveProgressFooter({ savedCount, totalCount }: SaveProgress) {
  return (
    <>
      <AppText weight="semibold" align="center">
        Saving {formatNumber(savedCount)} of {formatNumber(totalCount)}…
      </AppText>
      <ProgressBar label="Import progress" fraction={savedCount / totalCount} />
    </>
  );
}
