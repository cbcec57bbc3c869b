import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { Chip } from '@/components/forms/Chip';
import { ChipRow } from '@/components/forms/ChipRow';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useServices } from '@/hooks/useServices';

import { ImageInstructions } from './ImageInstructions';
import { groupInstructionFiles, type InstructionFile } from './instructionDocuments';
import { PdfInstructions } from './PdfInstructions';

interface InstructionsViewerProps {
  mocTitle: string;
  files: InstructionFile[];
  isOwn: boolean;
}

export function InstructionsViewer({ mocTitle, files, isOwn }: InstructionsViewerProps) {
  useKeepAwake('instructions');
  const { fileStorage, crashReporter } = useServices();
  // A downloaded PDF must not stay on the device, since its MOC can be unpublished.
  useEffect(
    () => () => void fileStorage.deleteTemporaryFiles().catch(crashReporter.reportError),
    [crashReporter, fileStorage],
  );
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const documents = groupInstructionFiles(files);
  const selectedDocument = documents.find(({ label }) => label === selectedLabel) ?? documents[0];

  const header = (
    <ScreenHeader title="Instructions" subtitle={mocTitle} isRounded={false}>
      {documents.length > 1 && (
        <ChipRow>
          {documents.map(({ label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === selectedDocument?.label}
              onPress={() => setSelectedLabel(label)}
            />
          ))}
        </ChipRow>
      )}
    </ScreenHeader>
  );

  return (
    <ScreenLayout header={header} isScrollable={false}>
      {selectedDocument?.kind === 'pdf' && (
        <PdfInstructions
          key={selectedDocument.storageKey}
          storageKey={selectedDocument.storageKey}
        />
      )}
      {selectedDocument?.kind === 'images' && (
        <ImageInstructions storageKeys={selectedDocument.storageKeys} isOwn={isOwn} />
      )}
      {!selectedDocument && (
        <EmptyState
          icon="document-text-outline"
          title="No instructions"
          message="This MOC has no instruction files."
        />
      )}
    </ScreenLayout>
  );
}
