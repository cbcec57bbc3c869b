import { Badge } from '@/components/primitives/Badge';
import { Icon } from '@/components/primitives/Icon';
import { formatNumber } from '@/utils/numbers';

/** The `trailing` of a PartRow. */
export function PartCoverageMark({ missingQuantity }: { missingQuantity: number }) {
  return missingQuantity > 0 ? (
    <Badge tone="warning" label={`Need ${formatNumber(missingQuantity)}`} />
  ) : (
    <Icon name="checkmark-circle" color="successText" label="You have these" />
  );
}
