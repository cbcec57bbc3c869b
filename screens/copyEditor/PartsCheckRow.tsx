import { ListCard } from '@/components/cards/ListCard';
import { ListRow } from '@/components/cards/ListRow';
import type { Copy } from '@/types/records';
import { countMissingPieces } from '@/utils/copyCondition';
import { formatCount } from '@/utils/numbers';

interface PartsCheckRowProps {
  copy: Copy;
  onPress: () => void;
}

export function PartsCheckRow({ copy, onPress }: PartsCheckRowProps) {
  const missingCount = countMissingPieces(copy);
  return (
    <ListCard>
      <ListRow
        title="Check parts"
        icon="checkmark-done-outline"
        tone={missingCount > 0 ? 'warning' : undefined}
        subtitle={
          missingCount > 0
            ? `${formatCount(missingCount, 'piece')} missing at the last check`
            : 'Go through its contents, part by part'
        }
        onPress={onPress}
      />
    </ListCard>
  );
}
