import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { useIsLargeText } from '@/components/theme';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { formatItemNumber } from '@/utils/formatItemNumber';

interface ItemHeadingProps {
  item: ItemSummary;
  /** Follows the item's number. */
  detail: string;
  imageSize?: number;
  /** Colors a part's fallback artwork. */
  rgb?: string;
  amountText?: string | null;
  /** Shown under `amountText`. */
  children?: ReactNode;
}

/** An item's image, name and number, with an amount at the end of the row. */
export function ItemHeading({
  item,
  detail,
  imageSize = 60,
  rgb,
  amountText,
  children,
}: ItemHeadingProps) {
  // With large text, an amount beside the name leaves it too little room for whole words.
  const isStacked = useIsLargeText();
  const amounts = (
    <Column
      gap="xxs"
      align={isStacked ? 'flex-start' : 'flex-end'}
      style={!isStacked && styles.amounts}
    >
      {amountText ? (
        <AppText weight="extrabold" align={isStacked ? 'left' : 'right'}>
          {amountText}
        </AppText>
      ) : null}
      {children}
    </Column>
  );

  return (
    <Row gap="lg" style={styles.heading}>
      <ItemImage item={item} size={imageSize} rgb={rgb} />
      <Column gap="xxs" flex={1}>
        <AppText variant="title3" numberOfLines={2}>
          {item.name}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          <AppText variant="caption" weight="bold" color="accentText">
            {formatItemNumber(item)}
          </AppText>
          {detail !== '' && ` · ${detail}`}
        </AppText>
        {isStacked && amounts}
      </Column>
      {!isStacked && amounts}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1 },
  amounts: { maxWidth: '40%' },
});
