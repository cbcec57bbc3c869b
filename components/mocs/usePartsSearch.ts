import { useDeferredValue, useMemo, useState } from 'react';

import { useColors } from '@/hooks/useColors';
import type { MocPart } from '@/types/records';
import { createTextMatcher, toSearchKey } from '@/utils/textSearch';

/** Filters a parts list by part name, part number and color name. */
export function usePartsSearch<Part extends MocPart>(parts: Part[]) {
  const { findColor } = useColors();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const matchingParts = useMemo(() => {
    const matchesQuery = createTextMatcher(deferredQuery);
    return deferredQuery === ''
      ? parts
      : parts.filter(({ item, colorId }) =>
          matchesQuery(toSearchKey(item.name, item.number, findColor(colorId)?.name)),
        );
  }, [parts, deferredQuery, findColor]);

  return {
    matchingParts,
    /** A list with this key starts at its top after each search. */
    listKey: deferredQuery,
    searchFieldProps: { placeholder: 'Search this list', value: query, onChangeText: setQuery },
  };
}
