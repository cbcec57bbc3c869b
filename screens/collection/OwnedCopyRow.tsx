import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CardSegment } from '@/components/cards/CardSegment';
import { CheckMark } from '@/components/forms/CheckMark';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { MediaImage } from '@/components/media/MediaImage';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { SIZE, SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectRecordFiles } from '@/redux/selectors/recordFiles';
import type { Copy } from '@/types/records';
import { getConditionSummary, getGradeLabel } from '@/utils/copyCondition';

interface OwnedCopyRowProps {
  copy: Copy;
  colorName: string | undefined;
  isLast: boolean;
  /** Null outside selection mode. */
  isSelected: boolean | null;
  onToggle: (copyIds: string[]) => void;
}

export const OwnedCopyRow = memo(function OwnedCopyRow({
  copy,
  colorName,
  isLast,
  isSelected,
  onToggle,
}: OwnedCopyRowProps) {
  const coverKey = useAppSelector(
    (state) => selectRecordFiles(state, 'copy', copy.id, 'photo')[0]?.storageKey,
  );
  const isSelecting = isSelected !== null;

  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <ScalePressable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected ?? undefined}
        accessibilityHint={`A copy of ${copy.item.name}`}
        onPress={() => (isSelecting ? onToggle([copy.id]) : router.push(`/copies/${copy.id}`))}
        onLongPress={() => onToggle([copy.id])}
        style={styles.row}
      >
        <Row style={styles.grade}>
          <Badge tone={copy.sealed ? 'selected' : 'neutral'} label={getGradeLabel(copy)} />
        </Row>
        <Column gap="xxs" flex={1}>
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {getConditionSummary(copy, colorName)}
          </AppText>
          {copy.location ? (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              <Icon name="location-outline" size={12} color="textMuted" /> {copy.location}
            </AppText>
          ) : null}
        </Column>
        <SyncBadge recordType="copy" recordId={copy.id} />
        {coverKey !== undefined && (
          <MediaImage storageKey={coverKey} size="thumbnail" isOwn style={styles.cover} />
        )}
        {isSelecting ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </ScalePressable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  grade: { minWidth: 64 },
  cover: { width: 32, height: 32, borderRadius: SPACING.md, overflow: 'hidden' },
});
