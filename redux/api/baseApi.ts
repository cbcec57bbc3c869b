import { createApi } from '@reduxjs/toolkit/query/react';

import { offlineBaseQuery } from '@/redux/api/offlineBaseQuery';

/** The generated client injects its endpoints into this API. */
export const baseApi = createApi({
  baseQuery: offlineBaseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
