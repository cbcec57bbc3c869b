import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Field } from '@/components/forms/Field';
import { ImageViewer } from '@/components/layout/ImageViewer';
import { Row } from '@/components/layout/Row';
import type { IconName } from '@/components/primitives/Icon';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { SPACING } from '@/components/theme';
import { useDisclosure } from '@/hooks/useDisclosure';
import { MAX_FILE_COUNTS, type FileDraft } from '@/hooks/useFileDraft';
import { useRetrySync } from '@/hooks/useRetrySync';

import { AddFileTile } from './AddFileTile';
import { FileNotices } from './FileNotices';
import { FilePreview } from './FilePreview';
import { FileSheet } from './FileSheet';
import { FileTile } from './FileTile';
import { useFilePicker, type FileSource } from './useFilePicker';

interface FileStripProps {
  draft: FileDraft;
  label: string;
  /** For screen readers, for example "photo". */
  fileNoun: string;
  addLabel: string;
  addIcon: IconName;
  sources: (Omit<SheetAction, 'onPress'> & { source: FileSource })[];
  hint?: string;
  getCaption(index: number): string | undefined;
}

/** A form field of files that the user adds, orders, views and removes. */
export function FileStrip(props: FileStripProps) {
  const { draft, label, fileNoun, addLabel, addIcon, sources, hint, getCaption } = props;
  const picker = useFilePicker(draft);
  const retrySync = useRetrySync();
  const sourceSheet = useDisclosure();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const [viewedKey, setViewedKey] = useState<string | null>(null);
  const images = draft.files.filter(({ kind }) => kind === 'image');
  const viewedIndex = images.findIndex(({ storageKey }) => storageKey === viewedKey);

  function renderImage(index: number) {
    const image = images[index];
    const imageLabel = `${fileNoun} ${index + 1}`;
    return image && <FilePreview file={image} size="full" accessibilityLabel={imageLabel} />;
  }

  return (
    <Field
      label={label}
      detail={`${draft.files.length}/${MAX_FILE_COUNTS[draft.mediaRole]}`}
      hint={draft.remainingCount === 0 ? `Remove a ${fileNoun} to add another.` : hint}
    >
      <Row>
        <AddFileTile draft={draft} label={addLabel} icon={addIcon} onPress={sourceSheet.open} />
        {draft.files.length > 0 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.tiles}
          >
            {draft.files.map((file, index) => (
              <FileTile
                key={file.storageKey}
                file={file}
                name={`${fileNoun} ${index + 1}`}
                caption={getCaption(index)}
                onPress={() => setSelectedKey(file.storageKey)}
                onRemove={() => draft.removeFile(file.storageKey)}
                onRetry={() => retrySync(draft.ownerId)}
              />
            ))}
          </ScrollView>
        )}
      </Row>
      <FileNotices picker={picker} />
      <ActionSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={addLabel}
        subtitle={`Room for ${draft.remainingCount} more`}
        actions={sources.map(({ source, ...action }) => ({
          ...action,
          onPress: () => void picker.pickFiles(source),
        }))}
      />
      <FileSheet
        draft={draft}
        storageKey={selectedKey}
        onView={setViewedKey}
        onClose={() => setSelectedKey(null)}
      />
      <ImageViewer
        isOpen={viewedIndex !== -1}
        onClose={() => setViewedKey(null)}
        imageCount={images.length}
        initialIndex={viewedIndex}
        renderImage={renderImage}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // The tiles run to the screen's edge, and their remove buttons reach above them.
  scroller: { marginRight: -SPACING.page, marginTop: -SPACING.md },
  tiles: { gap: SPACING.md, paddingRight: SPACING.page, paddingTop: SPACING.md },
});
