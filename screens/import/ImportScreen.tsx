import { useState } from 'react';

import { RecordsPlaceholder } from '@/components/copies/RecordsPlaceholder';
import { selectCollectionStatus } from '@/redux/selectors/selectCollectionStatus';
import { TextField } from '@/components/forms/TextField';
import { ImportFilePicker } from '@/components/imports/ImportFilePicker';
import { ImportSourceList, type ImportSourceHint } from '@/components/imports/ImportSourceList';
import { useImportFile } from '@/components/imports/useImportFile';
import { FormLayout } from '@/components/layout/FormLayout';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Button } from '@/components/primitives/Button';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useSession } from '@/hooks/useSession';

import { CollectionPreview } from './CollectionPreview';
import { ImportResult, type FinishedImport } from './ImportResult';

const COLLECTION_SOURCES: ImportSourceHint[] = [
  {
    title: 'Brickset and BrickEconomy',
    subtitle: 'Sets and minifigures, exported as CSV',
    icon: 'albums-outline',
  },
  { title: 'Rebrickable', subtitle: 'Set lists and part lists as CSV', icon: 'list-outline' },
  { title: 'BrickLink and BrickStore', subtitle: 'XML and .bsx files', icon: 'cart-outline' },
  {
    title: 'Your own spreadsheet',
    subtitle: 'CSV or Excel, with a “Set number” column',
    icon: 'grid-outline',
  },
  { title: 'Studshelf', subtitle: 'An exported collection', icon: 'file-tray-stacked-outline' },
];

const SIGN_IN_INVITATION = {
  icon: 'download',
  title: 'Sign in to import',
  message: 'Bring your collection over from another app or a spreadsheet in a minute.',
} as const;

export function ImportScreen() {
  const { isSignedIn } = useSession();
  const collectionStatus = useAppSelector(selectCollectionStatus);
  const importFile = useImportFile('collection');
  const [pastedText, setPastedText] = useState('');
  const [finishedImport, setFinishedImport] = useState<FinishedImport | null>(null);
  const header = <ScreenHeader variant="modal" title="Import collection" />;

  // Until the copies have loaded, a preview could not tell which items are already owned.
  if (!isSignedIn || collectionStatus !== 'ready') {
    return (
      <ScreenLayout header={header}>
        <RecordsPlaceholder invitation={SIGN_IN_INVITATION} />
      </ScreenLayout>
    );
  }
  if (finishedImport) {
    return (
      <ImportResult finishedImport={finishedImport} onUndone={() => setFinishedImport(null)} />
    );
  }
  if (importFile.loadedFile) {
    return (
      <CollectionPreview
        importFile={importFile}
        loadedFile={importFile.loadedFile}
        onImported={setFinishedImport}
      />
    );
  }
  return (
    <FormLayout
      header={header}
      footer={
        pastedText.trim() !== '' && (
          <Button
            label="Preview these sets"
            isLoading={importFile.uploadFraction !== null}
            onPress={() => importFile.submitText(pastedText)}
          />
        )
      }
    >
      <ImportFilePicker importFile={importFile} title="Bring your collection with you" />
      <TextField
        label="Or paste set numbers"
        placeholder="10312, 21348, 2x 75192"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChangeText={setPastedText}
      />
      <ImportSourceList sources={COLLECTION_SOURCES} />
    </FormLayout>
  );
}
