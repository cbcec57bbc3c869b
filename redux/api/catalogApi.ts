import {
  studshelfApi,
  type AppearancePage,
  type CatalogPage,
  type SearchCatalogApiArg,
  type SetIndexPage,
} from '@/redux/api/generated/studshelfApi';

export type CatalogSearchParams = Omit<SearchCatalogApiArg, 'cursor'>;

type Cursor = string | null;

export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: { nextCursor: Cursor }) => nextCursor,
};

export const catalogApi = studshelfApi.injectEndpoints({
  endpoints: (build) => ({
    searchCatalogPages: build.infiniteQuery<CatalogPage, CatalogSearchParams, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: '/catalog',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
    }),

    listAppearancePages: build.infiniteQuery<AppearancePage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: itemId, pageParam }) => ({
        url: `/catalog/${encodeURIComponent(itemId)}/appearances`,
        params: { cursor: pageParam ?? undefined },
      }),
    }),

    /** Reads the stored pages, unless the query is forced or nothing is stored. */
    getSetIndexPages: build.query<SetIndexPage[], void>({
      async queryFn(_argument, _api, _options, baseQuery) {
        const pages: SetIndexPage[] = [];
        let cursor: string | undefined;
        do {
          const result = await baseQuery({ url: '/catalog/set-index', params: { cursor } });
          if (result.error) {
            return { error: result.error };
          }
          const page = result.data as SetIndexPage;
          pages.push(page);
          cursor = page.nextCursor ?? undefined;
        } while (cursor !== undefined);
        return { data: pages };
      },
    }),
  }),
});
