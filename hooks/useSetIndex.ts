import { lruMemoize } from '@reduxjs/toolkit';

import { catalogApi } from '@/redux/api/catalogApi';
import { unpackSetIndex } from '@/utils/setIndex';

const getIndexedSets = lruMemoize(unpackSetIndex);

/** The stored index of all sets. It is large, so it is read only while `isNeeded`. */
export function useSetIndex(isNeeded: boolean) {
  const { currentData, isError } = catalogApi.useGetSetIndexPagesQuery(undefined, {
    skip: !isNeeded,
  });
  return {
    sets: currentData && getIndexedSets(currentData),
    isLoading: isNeeded && !currentData && !isError,
  };
}
