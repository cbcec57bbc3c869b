import { ActivityIndicator } from 'react-native';

import { AppText } from '@/components/primitives/AppText';
import { Icon, type IconName } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { createStyleHook, RADIUS, SPACING, useTheme } from '@/components/theme';
import type { FileDraft } from '@/hooks/useFileDraft';

import { FILE_TILE_SIZE } from './FileTile';

interface AddFileTileProps {
  draft: FileDraft;
  label: string;
  icon: IconName;
  onPress: () => void;
}

/** Spans the row while there are no files, and is the first tile afterwards. */
export function AddFileTile({ draft, label, icon, onPress }: AddFileTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isWide = draft.files.length === 0;
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={draft.isPreparing}
      disabled={draft.remainingCount === 0 || draft.isPreparing}
      onPress={() => onPress()}
      style={[styles.tile, isWide ? styles.wide : styles.square]}
    >
      {draft.isPreparing ? (
        <ActivityIndicator color={colors.onSelected} />
      ) : (
        <Icon name={icon} size={22} color="onSelected" />
      )}
      <AppText
        variant={isWide ? 'body' : 'caption'}
        weight="bold"
        color="onSelected"
        style={styles.label}
      >
        {isWide ? label : 'Add'}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.chartUsed,
    backgroundColor: colors.selected,
  },
  wide: { flex: 1, flexDirection: 'row', gap: SPACING.md, minHeight: 56, padding: SPACING.md },
  label: { flexShrink: 1 },
  square: { width: FILE_TILE_SIZE, height: FILE_TILE_SIZE, gap: SPACING.xxs },
}));
