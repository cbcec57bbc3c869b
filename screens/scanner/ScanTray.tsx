import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { CheckMark } from '@/components/forms/CheckMark';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Icon } from '@/components/primitives/Icon';
import { IconTile } from '@/components/primitives/IconTile';
import { ScalePressable } from '@/components/primitives/ScalePressable';
import { SIZE, SPACING } from '@/components/theme';
import { useAppSelector } from '@/hooks/useAppSelector';
import { selectScannedBoxes } from '@/redux/selectors/bagCodes';
import { formatCount } from '@/utils/numbers';

import { DUPLICATE_STATUS, getBoxStatus } from './getBoxStatus';

// The summary text, the chevron and the padding.
const RESERVED_WIDTH = 180;
const THUMBNAIL_PITCH = SIZE.touchTarget + SPACING.md;

/** The count and the latest boxes of the scan session. */
export function ScanTray({ onPress }: { onPress: () => void }) {
  const boxes = useAppSelector(selectScannedBoxes);
  const { width } = useWindowDimensions();
  if (boxes.length === 0) {
    return null;
  }
  const thumbnailCount = Math.floor((width - RESERVED_WIDTH) / THUMBNAIL_PITCH);
  const neededCount = boxes.filter((box) => box.isNeeded).length;
  const duplicateCount = boxes.filter((box) => box.isDuplicate).length;
  return (
    <ScalePressable
      aria-label={`Scanned boxes: ${boxes.length} scanned, ${neededCount} you need, ${formatCount(duplicateCount, 'duplicate')}`}
      onPress={onPress}
      style={styles.tray}
    >
      <View style={styles.summary}>
        <AppText weight="bold" color="onHeader">
          {boxes.length} scanned
        </AppText>
        <AppText variant="caption" color="onHeaderMuted">
          {neededCount} you need
        </AppText>
      </View>
      <Row>
        {boxes.slice(-thumbnailCount).map((box) => {
          const { icon, tone } = box.isDuplicate ? DUPLICATE_STATUS : getBoxStatus(box);
          return (
            <View key={box.text}>
              <ItemImage item={box.entry.item} size={SIZE.touchTarget} />
              <View style={styles.mark}>
                {tone === 'success' ? (
                  <CheckMark isChecked tone="success" />
                ) : (
                  <IconTile icon={icon} tone={tone} size={24} isRound />
                )}
              </View>
            </View>
          );
        })}
      </Row>
      <Icon name="chevron-up" color="onHeader" />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.section,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.sm,
  },
  summary: { flex: 1 },
  mark: { position: 'absolute', top: -6, right: -6 },
});
