import { memo, type ReactNode } from 'react';

import { ItemImage } from '@/components/artwork/ItemImage';
import { Card } from '@/components/cards/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/primitives/AppText';
import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { useAppSelector } from '@/hooks/useAppSelector';
import type { ItemSummary } from '@/redux/api/generated/studshelfApi';
import { selectOwnedCount } from '@/redux/selectors/records';
import { formatItemNumber } from '@/utils/formatItemNumber';
import { describeItem } from '@/utils/itemLabels';
import { formatNumber } from '@/utils/numbers';

interface CatalogItemRowProps {
  item: ItemSummary;
  onPress: (item: ItemSummary) => void;
  /** Replaces the owned count or the chevron. */
  trailing?: ReactNode;
  imageSize?: number;
}

export const CatalogItemRow = memo(function CatalogItemRow({
  item,
  onPress,
  trailing,
  imageSize = 70,
}: CatalogItemRowProps) {
  const ownedCount = useAppSelector((state) => selectOwnedCount(state, item.id));
  const ownership =
    ownedCount > 0 ? (
      <Badge tone="success" icon="checkmark" label={`Own ${formatNumber(ownedCount)}`} />
    ) : (
      <Icon name="chevron-forward" size={18} color="textMuted" />
    );

  return (
    <Card padding="compact" onPress={() => onPress(item)}>
      <Row gap="lg">
        <ItemImage item={item} size={imageSize} />
        <Column gap="xxs" flex={1}>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            <AppText variant="caption" weight="bold" color="accentText">
              {formatItemNumber(item)}
            </AppText>
            {item.year !== null && ` · ${item.year}`}
          </AppText>
          <AppText variant="title3" numberOfLines={2}>
            {item.name}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {describeItem(item)}
          </AppText>
        </Column>
        {trailing ?? ownership}
      </Row>
    </Card>
  );
});
