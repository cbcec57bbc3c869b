import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import { Row } from '@/components/layout/Row';
import { TextButton } from '@/components/primitives/TextButton';
import type { Copy } from '@/types/records';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatMoney } from '@/utils/money';

import { useSaleActions } from './useSaleActions';

interface SaleCardProps {
  copy: Copy;
  onEdit: () => void;
}

/** Renders nothing for an unsold copy. */
export function SaleCard({ copy, onEdit }: SaleCardProps) {
  const { undoSale } = useSaleActions(copy);
  const { soldAt, salePrice, saleCurrency, isSaleShared } = copy;
  if (soldAt === null) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        icon="pricetag-outline"
        tone="success"
        title={
          salePrice !== null && saleCurrency !== null
            ? `Sold for ${formatMoney(salePrice, saleCurrency)}`
            : 'Sold'
        }
        subtitle={joinDetails([
          formatDate(soldAt),
          isSaleShared ? 'Price shared anonymously' : null,
        ])}
      />
      <Row>
        <TextButton label="Edit sale" icon="create-outline" flex={1} onPress={onEdit} />
        <TextButton
          label="Undo sale"
          icon="arrow-undo-outline"
          flex={1}
          onPress={() => undoSale()}
        />
      </Row>
    </ListCard>
  );
}
