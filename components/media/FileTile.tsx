import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/feedback/ProgressBar';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SIZE, SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectUploadProgress } from '@/redux/selectors/recordFiles';
import type { RecordFile } from '@/types/sync';

import { FilePreview } from './FilePreview';

interface FileTileProps {
  file: RecordFile;
  /** For screen readers, for example "photo 2". */
  name: string;
  caption?: string;
  onPress: () => void;
  onRemove: () => void;
  onRetry: () => void;
}

export const FILE_TILE_SIZE = 78;
const REMOVE_ICON_SIZE = 24;
// A tile cannot grow with its text.
const MAX_TILE_FONT_SCALE = 1.2;

function TileText({ text, isFailure = false }: { text: string; isFailure?: boolean }) {
  return (
    <AppText
      variant="micro"
      color={isFailure ? 'dangerText' : 'onSolid'}
      maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

function TileOverlay({ file, name, caption }: Pick<FileTileProps, 'file' | 'name' | 'caption'>) {
  const styles = useStyles();
  const progress = useAppSelector((state) => selectUploadProgress(state, file.storageKey));
  if (file.status === 'failed') {
    return (
      <View style={[styles.overlay, styles.failure]}>
        <TileText text="Failed" isFailure />
        <Icon name="refresh" size={18} color="dangerText" />
        <TileText text="Retry" isFailure />
      </View>
    );
  }
  if (progress !== null) {
    return (
      <View style={styles.overlay}>
        <TileText text="Uploading" />
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={`Uploading ${name}`} isOnHeader />
        </View>
      </View>
    );
  }
  const isPending = file.status === 'pending';
  const text = isPending ? 'Pending' : caption;
  return (
    text !== undefined && (
      <View style={styles.caption}>
        {isPending && <Icon name="cloud-upload-outline" size={12} color="onSolid" />}
        <TileText text={text} />
      </View>
    )
  );
}

export function FileTile({ file, name, caption, onPress, onRemove, onRetry }: FileTileProps) {
  const styles = useStyles();
  const hasFailed = file.status === 'failed';
  const statusSuffix = file.status === 'pending' ? ', waiting to upload' : '';
  return (
    <View>
      <ScalePressable
        aria-label={hasFailed ? `Retry uploading ${name}` : `Open ${name}${statusSuffix}`}
        onPress={hasFailed ? onRetry : onPress}
        style={[styles.tile, hasFailed && styles.failedTile]}
      >
        <FilePreview file={file} size="thumbnail" />
        <TileOverlay file={file} name={name} caption={caption} />
      </ScalePressable>
      <ScalePressable aria-label={`Remove ${name}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="onSolid" />
        </View>
      </ScalePressable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    width: FILE_TILE_SIZE,
    height: FILE_TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADIUS.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  failedTile: { borderColor: colors.dangerText },
  overlay: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.xl,
    backgroundColor: colors.scrim,
  },
  failure: { gap: 0, backgroundColor: colors.dangerFill, opacity: 0.96 },
  progress: { alignSelf: 'stretch', paddingHorizontal: SPACING.md },
  caption: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
  // Most of the touch target lies outside the tile's centre, so that opening does not remove.
  removeButton: {
    position: 'absolute',
    top: -SPACING.md,
    right: -SPACING.md,
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: {
    width: REMOVE_ICON_SIZE,
    height: REMOVE_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.scrim,
  },
}));
