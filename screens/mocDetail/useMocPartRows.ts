import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';

import { usePartCoverage } from '@/hooks/usePartCoverage';
import type { MocDetail, MocPart } from '@/redux/api/generated/studshelfApi';
import { getPartKey } from '@/utils/partQuantities';

export interface MocPartListRow extends MocPart {
  key: string;
  /** Undefined until the part coverage has loaded, and for a user who owns none of the parts. */
  missingQuantity: number | undefined;
}

/** Returns the MOC's parts, most numerous first, with how many of each the user lacks. */
export function useMocPartRows({ id, parts }: MocDetail): MocPartListRow[] {
  const { coverage } = usePartCoverage({ mocId: id });
  return useMemo(() => {
    const coverageRows = coverage?.ownedQuantity ? coverage.parts : [];
    const missingQuantities = new Map(
      coverageRows.map((row) => [getPartKey(row.item.id, row.colorId), row.missingQuantity]),
    );
    return sortBy(parts, [(part) => -part.quantity]).map((part) => {
      const key = getPartKey(part.partItemId, part.colorId);
      return { ...part, key, missingQuantity: missingQuantities.get(key) };
    });
  }, [coverage, parts]);
}
