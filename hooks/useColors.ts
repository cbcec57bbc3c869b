import { useMemo } from 'react';

import { useListColorsQuery, type Color } from '@/redux/api/generated/studshelfApi';

/** The catalog's colors, from storage when offline. `colors` is empty until they have loaded. */
export function useColors() {
  const { data, isError, refetch } = useListColorsQuery();

  return useMemo(() => {
    const colors = data?.items ?? [];
    const colorById = new Map<number | null, Color>(colors.map((color) => [color.id, color]));
    const findColor = (colorId: number | null) => colorById.get(colorId);
    return { colors, findColor, isError, refetch };
  }, [data, isError, refetch]);
}
