import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { createStyleHook, SPACING } from '@/components/theme';
import type { MediaSize } from '@/lib/getMediaSource';
import type { RecordFile } from '@/types/sync';

import { MediaImage } from './MediaImage';

interface FilePreviewProps {
  file: RecordFile;
  size: MediaSize;
  accessibilityLabel?: string;
}

/** Fills its parent with one of the user's own files. */
export function FilePreview({ file, size, accessibilityLabel }: FilePreviewProps) {
  const styles = useStyles();
  if (file.kind === 'pdf') {
    return (
      <View style={styles.document}>
        <Icon name="document-text-outline" size={26} color="onSelected" />
        <AppText variant="micro" color="onSelected">
          PDF
        </AppText>
      </View>
    );
  }
  return (
    <MediaImage
      isOwn
      storageKey={file.storageKey}
      localUri={file.uri}
      size={size}
      contentFit={size === 'full' ? 'contain' : 'cover'}
      accessibilityLabel={accessibilityLabel}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  document: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    backgroundColor: colors.selected,
  },
}));
