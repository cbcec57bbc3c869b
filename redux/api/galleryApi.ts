import { CURSOR_PAGING } from '@/redux/api/catalogApi';
import { studshelfApi, type GalleryPage } from '@/redux/api/generated/studshelfApi';

export const galleryApi = studshelfApi
  .enhanceEndpoints({
    addTagTypes: ['Blocks'],
    endpoints: {
      // A MOC can be unpublished at any time, so its copy in memory ends with its last screen.
      getMocDetail: { providesTags: ['Blocks'], keepUnusedDataFor: 0 },
      listBlockedUsers: { providesTags: ['Blocks'] },
      blockUser: { invalidatesTags: ['Blocks'] },
      unblockUser: { invalidatesTags: ['Blocks'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listGalleryPages: build.infiniteQuery<GalleryPage, string, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: query, pageParam }) => ({
          url: '/gallery',
          params: { q: query || undefined, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Blocks'],
      }),
    }),
  });
