import type { FileDraft } from '@/hooks/useFileDraft';

import { FileStrip } from './FileStrip';

export function PhotoStrip({ draft }: { draft: FileDraft }) {
  return (
    <FileStrip
      draft={draft}
      label="Photos"
      fileNoun="photo"
      addLabel="Add photos"
      addIcon="camera-outline"
      sources={[
        { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
        { source: 'library', label: 'Choose from library', icon: 'images-outline' },
      ]}
      getCaption={(index) => (index === 0 && draft.files.length > 1 ? 'Cover' : undefined)}
    />
  );
}
