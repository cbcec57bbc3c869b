import { Image, type ImageContentFit } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/primitives/Icon';
import { createStyleHook } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useGetMediaSource } from '@/hooks/useMediaSource';
import { useServices } from '@/hooks/useServices';
import type { MediaSize } from '@/lib/getMediaSource';
import { selectQueuedFilePath } from '@/redux/selectors/recordFiles';

interface MediaImageProps {
  storageKey: string;
  size: MediaSize;
  /** Only the user's own images are cached on disk: another builder's may be unpublished. */
  isOwn?: boolean;
  /** A picked file that has not been saved yet. */
  localUri?: string;
  contentFit?: ImageContentFit;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const FADE_DURATION_MS = 150;

/** Shows an uploaded image, or its local file while the upload is queued. */
export function MediaImage(props: MediaImageProps) {
  const { storageKey, size, isOwn = false, localUri, contentFit = 'cover' } = props;
  const { accessibilityLabel, style } = props;
  const styles = useStyles();
  const { fileStorage } = useServices();
  const getMediaSource = useGetMediaSource();
  const queuedPath = useAppSelector((state) => selectQueuedFilePath(state, storageKey));
  const fileUri = localUri ?? (queuedPath && fileStorage.getFileUri(queuedPath));
  const source = useMemo(
    () => (fileUri ? { uri: fileUri } : getMediaSource(storageKey, size)),
    [fileUri, getMediaSource, storageKey, size],
  );

  // A failure holds for one source and one network state, so reconnecting loads the image again.
  const attemptKey = `${source.uri} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) {
    setFailedAttemptKey(null);
  }

  const hasFailed = failedAttemptKey === attemptKey;
  if (hasFailed && size === 'full' && isOwn) {
    // Offline, the thumbnail is usually cached when the full image is not.
    return <MediaImage {...props} size="thumbnail" />;
  }
  return (
    <View style={[styles.frame, contentFit === 'cover' && styles.placeholder, style]}>
      {hasFailed ? (
        <Icon
          name="image-outline"
          size={28}
          color="textMuted"
          label={accessibilityLabel && `${accessibilityLabel}, not loaded`}
        />
      ) : (
        <Image
          source={source}
          recyclingKey={storageKey}
          cachePolicy={isOwn ? 'memory-disk' : 'memory'}
          contentFit={contentFit}
          transition={FADE_DURATION_MS}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel}
          onError={() => setFailedAttemptKey(attemptKey)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  placeholder: { backgroundColor: colors.surfaceMuted },
}));
