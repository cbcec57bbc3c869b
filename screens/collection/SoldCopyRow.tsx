import { router } from 'expo-router';
import { memo } from 'react';

import { Card } from '@/components/cards/Card';
import { AppText } from '@/components/primitives/AppText';
import { SyncBadge } from '@/components/sync/SyncBadge';
import { ItemHeading } from '@/components/values/ItemHeading';
import type { Copy } from '@/types/records';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/joinDetails';
import { formatMoney, formatSignedMoney } from '@/utils/money';
import { formatCount } from '@/utils/numbers';

interface SoldCopyRowProps {
  copy: Copy;
  /** In `currency`; null unless both prices are known. */
  gain: number | null;
  currency: string;
}

export const SoldCopyRow = memo(function SoldCopyRow({ copy, gain, currency }: SoldCopyRowProps) {
  const { item, quantity, soldAt, salePrice, saleCurrency } = copy;
  return (
    <Card padding="compact" onPress={() => router.push(`/copies/${copy.id}`)}>
      <ItemHeading
        item={item}
        detail={joinDetails([
          quantity > 1 && formatCount(quantity, 'piece'),
          soldAt && `Sold ${formatDate(soldAt)}`,
        ])}
        amountText={salePrice && saleCurrency && formatMoney(salePrice, saleCurrency)}
      >
        {gain !== null && (
          <AppText variant="caption" weight="bold" color={gain < 0 ? 'dangerText' : 'successText'}>
            {formatSignedMoney(gain, currency)}
          </AppText>
        )}
        <SyncBadge recordType="copy" recordId={copy.id} />
      </ItemHeading>
    </Card>
  );
});
