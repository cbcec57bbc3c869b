import { FileStrip } from '@/components/media/FileStrip';
import type { FileDraft } from '@/hooks/useFileDraft';

export function InstructionStrip({ draft }: { draft: FileDraft }) {
  const hasSeveralFiles = draft.files.length > 1;
  return (
    <FileStrip
      draft={draft}
      label="Instructions"
      fileNoun="file"
      addLabel="Add a PDF or images"
      addIcon="document-text-outline"
      hint={hasSeveralFiles ? 'Builders see these in this order. Tap one to move it.' : undefined}
      sources={[
        {
          source: 'document',
          label: 'Choose a PDF',
          description: 'Up to 15 MB',
          icon: 'document-text-outline',
        },
        {
          source: 'library',
          label: 'Choose images',
          description: 'One for each step, in order',
          icon: 'images-outline',
        },
        { source: 'camera', label: 'Photograph a step', icon: 'camera-outline' },
      ]}
      getCaption={(index) => (hasSeveralFiles ? String(index + 1) : undefined)}
    />
  );
}
