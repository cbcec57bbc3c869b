import { range } from 'es-toolkit';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { RADIUS, SPACING } from '@/components/theme';

import { getColumnCount, TILE_PADDING } from './gridMetrics';

export function GallerySkeleton({ rowCount }: { rowCount: number }) {
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(width);
  const photoSize = (width - 2 * SPACING.page + SPACING.section) / columnCount - SPACING.section;
  return (
    <Skeleton style={styles.grid}>
      {range(rowCount).map((rowIndex) => (
        <Row key={rowIndex} gap="section">
          {range(columnCount).map((columnIndex) => (
            <Column key={columnIndex} flex={1}>
              <SkeletonBlock height={photoSize} radius={RADIUS.card} />
              <SkeletonBlock width="70%" height={14} />
              <SkeletonBlock width="45%" height={10} />
            </Column>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ grid: { gap: SPACING.xl, paddingVertical: TILE_PADDING } });
