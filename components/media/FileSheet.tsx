import { View } from 'react-native';

import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/primitives/Button';
import { Sheet } from '@/components/sheets/Sheet';
import { createStyleHook, RADIUS } from '@/components/theme';
import type { FileDraft } from '@/hooks/useFileDraft';

import { FilePreview } from './FilePreview';

interface FileSheetProps {
  draft: FileDraft;
  storageKey: string | null;
  onView: (storageKey: string) => void;
  onClose: () => void;
}

const PREVIEW_HEIGHT = 180;

/** Stays open while a file is moved, so that each further step is one tap. */
export function FileSheet({ draft, storageKey, onView, onClose }: FileSheetProps) {
  const styles = useStyles();
  const index = draft.files.findIndex((file) => file.storageKey === storageKey);
  const file = draft.files[index];
  if (!file) {
    return null;
  }
  const isPhoto = draft.mediaRole === 'photo';
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={`${isPhoto ? 'Photo' : 'File'} ${index + 1} of ${draft.files.length}`}
      subtitle={isPhoto && index === 0 ? 'This is the cover' : undefined}
    >
      <View style={styles.preview}>
        <FilePreview file={file} size="full" />
      </View>
      {draft.files.length > 1 && (
        <Row>
          <Button
            label="Move earlier"
            icon="arrow-back"
            variant="secondary"
            size="small"
            flex={1}
            isDisabled={index === 0}
            onPress={() => draft.moveFile(file.storageKey, index - 1)}
          />
          <Button
            label="Move later"
            icon="arrow-forward"
            variant="secondary"
            size="small"
            flex={1}
            isDisabled={index === draft.files.length - 1}
            onPress={() => draft.moveFile(file.storageKey, index + 1)}
          />
        </Row>
      )}
      <ListCard>
        {file.kind === 'image' && (
          <ListRow
            title="View full screen"
            icon="expand-outline"
            hasChevron={false}
            onPress={() => {
              onClose();
              onView(file.storageKey);
            }}
          />
        )}
        {index > 0 && (
          <ListRow
            title={isPhoto ? 'Use as cover' : 'Move to the start'}
            icon={isPhoto ? 'star-outline' : 'play-skip-back-outline'}
            hasChevron={false}
            onPress={() => {
              onClose();
              draft.moveFile(file.storageKey, 0);
            }}
          />
        )}
        <ListRow
          title="Remove"
          icon="trash-outline"
          tone="danger"
          hasChevron={false}
          onPress={() => {
            onClose();
            draft.removeFile(file.storageKey);
          }}
        />
      </ListCard>
    </Sheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  preview: {
    height: PREVIEW_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
