import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { IconTile } from '@/components/primitives/IconTile';
import { SPACING } from '@/components/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { ImportFile } from './useImportFile';

interface ImportFilePickerProps {
  importFile: ImportFile;
  title: string;
}

/** The first step of an import, with its progress and the reason why a file was refused. */
export function ImportFilePicker({ importFile, title }: ImportFilePickerProps) {
  const { uploadFraction, errorMessage, pickFile, clearFile } = importFile;
  const isOnline = useIsOnline();
  const progressLabel = uploadFraction === 1 ? 'Matching to the catalogue…' : 'Sending your list…';
  return (
    <>
      {!isOnline && <OfflineBanner message="Importing needs a connection" />}
      {errorMessage !== null && (
        <Banner tone="danger" title="Couldn’t import" message={errorMessage} />
      )}
      <Card>
        <Column gap="xl" style={styles.content}>
          <Column align="center">
            <IconTile icon="document-text-outline" size={60} isRound />
            <AppText role="heading" variant="title2" align="center">
              {uploadFraction === null ? title : progressLabel}
            </AppText>
            <AppText color="textSecondary" align="center">
              You’ll see a preview first. Nothing is saved until you confirm it.
            </AppText>
          </Column>
          {uploadFraction === null ? (
            <Button label="Choose a file" icon="folder-open-outline" onPress={pickFile} />
          ) : (
            <>
              <ProgressBar label={progressLabel} fraction={uploadFraction} />
              <Button label="Cancel" variant="secondary" onPress={clearFile} />
            </>
          )}
        </Column>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.sm } });
