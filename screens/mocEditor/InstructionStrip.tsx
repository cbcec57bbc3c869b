import { useRouter } from 'expo-router';

import { Column } from '@/components/layout/Column';
import { FileStrip } from '@/components/media/FileStrip';
import { Button } from '@/components/primitives/Button';
import type { FileDraft } from '@/hooks/useFileDraft';

export function InstructionStrip({ draft }: { draft: FileDraft }) {
  const router = useRouter();
  const hasSeveralFiles = draft.files.length > 1;
  // The viewer reads the saved MOC, so it would not show unsaved changes.
  const isViewable = draft.files.length > 0 && !draft.isDirty;
  return (
    <Column>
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
      {isViewable && (
        <Button
          label="View instructions"
          icon="book-outline"
          variant="secondary"
          size="small"
          onPress={() => router.push(`/mocs/${draft.ownerId}/instructions`)}
        />
      )}
    </Column>
  );
}
