import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItemImage, type ImageItem } from '@/components/artwork/ItemImage';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { ColorSwatch } from '@/components/primitives/ColorSwatch';
import { SIZE } from '@/components/theme';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { joinDetails } from '@/utils/joinDetails';
import { formatNumber } from '@/utils/numbers';

import { ListRow } from './ListRow';

interface PartRowProps {
  item: ImageItem;
  color?: { name: string; rgb: string } | null;
  /** The image of the part in this color. */
  imageUrl?: string | null;
  /** Shown as "×44", after `trailing`. */
  quantity?: number;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A row for a ListCard or a CardSegment. */
export function PartRow({ item, color, imageUrl, quantity, trailing, onPress }: PartRowProps) {
  return (
    <ListRow
      title={item.name}
      leading={
        <ItemImage item={item} imageUrl={imageUrl} rgb={color?.rgb} size={SIZE.touchTarget} />
      }
      subtitle={
        <Row gap="sm">
          {color && <ColorSwatch rgb={color.rgb} />}
          <AppText variant="caption" color="textMuted" style={styles.details}>
            {joinDetails([color?.name, formatItemNumber(item)])}
          </AppText>
        </Row>
      }
      trailing={
        <>
          {trailing}
          {quantity !== undefined && <AppText variant="title3">×{formatNumber(quantity)}</AppText>}
        </>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ details: { flex: 1 } });
