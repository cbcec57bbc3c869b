import { baseApi as api } from "@/redux/api/baseApi";
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: (queryArg) => ({
        url: `/auth/signup`,
        method: "POST",
        body: queryArg.signUpRequest,
      }),
    }),
    signIn: build.mutation<SignInApiResponse, SignInApiArg>({
      query: (queryArg) => ({
        url: `/auth/signin`,
        method: "POST",
        body: queryArg.signInRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/signout`, method: "POST" }),
    }),
    getCurrentUser: build.query<
      GetCurrentUserApiResponse,
      GetCurrentUserApiArg
    >({
      query: () => ({ url: `/me` }),
    }),
    updateCurrentUser: build.mutation<
      UpdateCurrentUserApiResponse,
      UpdateCurrentUserApiArg
    >({
      query: (queryArg) => ({
        url: `/me`,
        method: "PATCH",
        body: queryArg.updateUserRequest,
      }),
    }),
    deleteCurrentUser: build.mutation<
      DeleteCurrentUserApiResponse,
      DeleteCurrentUserApiArg
    >({
      query: () => ({ url: `/me`, method: "DELETE" }),
    }),
    changePassword: build.mutation<
      ChangePasswordApiResponse,
      ChangePasswordApiArg
    >({
      query: (queryArg) => ({
        url: `/me/password`,
        method: "PUT",
        body: queryArg.changePasswordRequest,
      }),
    }),
    requestPasswordReset: build.mutation<
      RequestPasswordResetApiResponse,
      RequestPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset`,
        method: "POST",
        body: queryArg.passwordResetRequest,
      }),
    }),
    confirmPasswordReset: build.mutation<
      ConfirmPasswordResetApiResponse,
      ConfirmPasswordResetApiArg
    >({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: "POST",
        body: queryArg.passwordResetConfirmation,
      }),
    }),
    searchCatalog: build.query<SearchCatalogApiResponse, SearchCatalogApiArg>({
      query: (queryArg) => ({
        url: `/catalog`,
        params: {
          cursor: queryArg.cursor,
          q: queryArg.q,
          type: queryArg["type"],
          theme: queryArg.theme,
          year: queryArg.year,
          sort: queryArg.sort,
        },
      }),
    }),
    getCatalogFacets: build.query<
      GetCatalogFacetsApiResponse,
      GetCatalogFacetsApiArg
    >({
      query: () => ({ url: `/catalog/facets` }),
    }),
    listColors: build.query<ListColorsApiResponse, ListColorsApiArg>({
      query: () => ({ url: `/colors` }),
    }),
    getSetIndex: build.query<GetSetIndexApiResponse, GetSetIndexApiArg>({
      query: (queryArg) => ({
        url: `/catalog/set-index`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    getBagCode: build.query<GetBagCodeApiResponse, GetBagCodeApiArg>({
      query: (queryArg) => ({
        url: `/catalog/bag/${encodeURIComponent(String(queryArg.code))}`,
        params: {
          currency: queryArg.currency,
        },
      }),
    }),
    listBagCodes: build.query<ListBagCodesApiResponse, ListBagCodesApiArg>({
      query: (queryArg) => ({
        url: `/catalog/bag-codes`,
        params: {
          currency: queryArg.currency,
        },
      }),
    }),
    getCatalogItem: build.query<
      GetCatalogItemApiResponse,
      GetCatalogItemApiArg
    >({
      query: (queryArg) => ({
        url: `/catalog/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          currency: queryArg.currency,
        },
      }),
    }),
    listItemAppearances: build.query<
      ListItemAppearancesApiResponse,
      ListItemAppearancesApiArg
    >({
      query: (queryArg) => ({
        url: `/catalog/${encodeURIComponent(String(queryArg.id))}/appearances`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    listCurrencies: build.query<
      ListCurrenciesApiResponse,
      ListCurrenciesApiArg
    >({
      query: () => ({ url: `/currencies` }),
    }),
    getValueHistory: build.query<
      GetValueHistoryApiResponse,
      GetValueHistoryApiArg
    >({
      query: (queryArg) => ({
        url: `/catalog/${encodeURIComponent(String(queryArg.id))}/value-history`,
        params: {
          currency: queryArg.currency,
        },
      }),
    }),
    getValuation: build.query<GetValuationApiResponse, GetValuationApiArg>({
      query: (queryArg) => ({
        url: `/me/valuation`,
        params: {
          currency: queryArg.currency,
        },
      }),
    }),
    pullCopies: build.query<PullCopiesApiResponse, PullCopiesApiArg>({
      query: (queryArg) => ({
        url: `/copies`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    pushCopies: build.mutation<PushCopiesApiResponse, PushCopiesApiArg>({
      query: (queryArg) => ({
        url: `/copies`,
        method: "PUT",
        body: queryArg.pushCopiesRequest,
      }),
    }),
    pullWishlist: build.query<PullWishlistApiResponse, PullWishlistApiArg>({
      query: (queryArg) => ({
        url: `/wishlist`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    pushWishlist: build.mutation<PushWishlistApiResponse, PushWishlistApiArg>({
      query: (queryArg) => ({
        url: `/wishlist`,
        method: "PUT",
        body: queryArg.pushWishlistRequest,
      }),
    }),
    pullMocs: build.query<PullMocsApiResponse, PullMocsApiArg>({
      query: (queryArg) => ({
        url: `/mocs`,
        params: {
          cursor: queryArg.cursor,
        },
      }),
    }),
    pushMocs: build.mutation<PushMocsApiResponse, PushMocsApiArg>({
      query: (queryArg) => ({
        url: `/mocs`,
        method: "PUT",
        body: queryArg.pushMocsRequest,
      }),
    }),
    getPartCoverage: build.query<
      GetPartCoverageApiResponse,
      GetPartCoverageApiArg
    >({
      query: (queryArg) => ({
        url: `/me/part-coverage`,
        params: {
          mocId: queryArg.mocId,
          setId: queryArg.setId,
          colorMatch: queryArg.colorMatch,
        },
      }),
    }),
    uploadMediaFile: build.mutation<
      UploadMediaFileApiResponse,
      UploadMediaFileApiArg
    >({
      query: (queryArg) => ({
        url: `/media`,
        method: "POST",
        body: queryArg.uploadRequest,
      }),
    }),
    getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    deleteMediaFile: build.mutation<
      DeleteMediaFileApiResponse,
      DeleteMediaFileApiArg
    >({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.key))}`,
        method: "DELETE",
      }),
    }),
    getGalleryPage: build.query<
      GetGalleryPageApiResponse,
      GetGalleryPageApiArg
    >({
      query: (queryArg) => ({
        url: `/gallery`,
        params: {
          q: queryArg.q,
          cursor: queryArg.cursor,
        },
      }),
    }),
    getMocDetail: build.query<GetMocDetailApiResponse, GetMocDetailApiArg>({
      query: (queryArg) => ({
        url: `/mocs/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    reportMoc: build.mutation<ReportMocApiResponse, ReportMocApiArg>({
      query: (queryArg) => ({
        url: `/mocs/${encodeURIComponent(String(queryArg.id))}/abuse-reports`,
        method: "POST",
        body: queryArg.abuseReportRequest,
      }),
    }),
    listBlockedUsers: build.query<
      ListBlockedUsersApiResponse,
      ListBlockedUsersApiArg
    >({
      query: () => ({ url: `/me/blocked-users` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/me/blocked-users/${encodeURIComponent(String(queryArg.userId))}`,
        method: "PUT",
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/me/blocked-users/${encodeURIComponent(String(queryArg.userId))}`,
        method: "DELETE",
      }),
    }),
    acceptCommunityRules: build.mutation<
      AcceptCommunityRulesApiResponse,
      AcceptCommunityRulesApiArg
    >({
      query: () => ({ url: `/me/rules-acceptance`, method: "PUT" }),
    }),
    previewCollectionImport: build.mutation<
      PreviewCollectionImportApiResponse,
      PreviewCollectionImportApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/collection`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    previewPartsImport: build.mutation<
      PreviewPartsImportApiResponse,
      PreviewPartsImportApiArg
    >({
      query: (queryArg) => ({
        url: `/imports/parts`,
        method: "POST",
        body: queryArg.body,
      }),
    }),
    exportCollection: build.query<
      ExportCollectionApiResponse,
      ExportCollectionApiArg
    >({
      query: () => ({ url: `/exports/collection.csv` }),
    }),
    exportParts: build.mutation<ExportPartsApiResponse, ExportPartsApiArg>({
      query: (queryArg) => ({
        url: `/exports/parts`,
        method: "POST",
        body: queryArg.partsExportRequest,
        params: {
          format: queryArg.format,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as studshelfApi };
export type GetHealthApiResponse = /** status 200 The database is reachable */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type SignUpApiResponse =
  /** status 201 The new account and its first session */ AuthResponse;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignInApiResponse = /** status 200 A new session */ AuthResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 The user */ User;
export type GetCurrentUserApiArg = void;
export type UpdateCurrentUserApiResponse =
  /** status 200 The updated user */ User;
export type UpdateCurrentUserApiArg = {
  updateUserRequest: UpdateUserRequest;
};
export type DeleteCurrentUserApiResponse = unknown;
export type DeleteCurrentUserApiArg = void;
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest;
};
export type RequestPasswordResetApiResponse = unknown;
export type RequestPasswordResetApiArg = {
  passwordResetRequest: PasswordResetRequest;
};
export type ConfirmPasswordResetApiResponse =
  /** status 200 A new session; all others have ended */ AuthResponse;
export type ConfirmPasswordResetApiArg = {
  passwordResetConfirmation: PasswordResetConfirmation;
};
export type SearchCatalogApiResponse =
  /** status 200 A page of matching items */ CatalogPage;
export type SearchCatalogApiArg = {
  cursor?: string;
  q?: string;
  type?: ItemType;
  theme?: string;
  year?: string;
  sort?: CatalogSort;
};
export type GetCatalogFacetsApiResponse =
  /** status 200 Themes with item counts, and the year span */ CatalogFacets;
export type GetCatalogFacetsApiArg = void;
export type ListColorsApiResponse = /** status 200 All colors */ ColorList;
export type ListColorsApiArg = void;
export type GetSetIndexApiResponse =
  /** status 200 A page of the index of all sets */ SetIndexPage;
export type GetSetIndexApiArg = {
  cursor?: string;
};
export type GetBagCodeApiResponse =
  /** status 200 The item that has exactly this code */ BagCodeEntry;
export type GetBagCodeApiArg = {
  code: string;
  currency?: DisplayCurrency;
};
export type ListBagCodesApiResponse =
  /** status 200 Every code, by series and box number */ BagCodeTable;
export type ListBagCodesApiArg = {
  currency?: DisplayCurrency;
};
export type GetCatalogItemApiResponse =
  /** status 200 The item with its contents and value ranges */ CatalogItem;
export type GetCatalogItemApiArg = {
  id: string;
  currency?: DisplayCurrency;
};
export type ListItemAppearancesApiResponse =
  /** status 200 Sets, newest first, and then minifigs */ AppearancePage;
export type ListItemAppearancesApiArg = {
  id: string;
  cursor?: string;
};
export type ListCurrenciesApiResponse =
  /** status 200 The currencies that have rates */ CurrencyList;
export type ListCurrenciesApiArg = void;
export type GetValueHistoryApiResponse =
  /** status 200 The ranges at the last 12 month ends, oldest first */ ValueHistory;
export type GetValueHistoryApiArg = {
  id: string;
  currency?: DisplayCurrency;
};
export type GetValuationApiResponse =
  /** status 200 The ranges of the user's items, and converted prices */ Valuation;
export type GetValuationApiArg = {
  currency?: DisplayCurrency;
};
export type PullCopiesApiResponse =
  /** status 200 The changes since the cursor */ PullCopiesResponse;
export type PullCopiesApiArg = {
  cursor?: string;
};
export type PushCopiesApiResponse =
  /** status 200 One result for each record */ PushCopiesResponse;
export type PushCopiesApiArg = {
  pushCopiesRequest: PushCopiesRequest;
};
export type PullWishlistApiResponse =
  /** status 200 The changes since the cursor */ PullWishlistResponse;
export type PullWishlistApiArg = {
  cursor?: string;
};
export type PushWishlistApiResponse =
  /** status 200 One result for each record */ PushWishlistResponse;
export type PushWishlistApiArg = {
  pushWishlistRequest: PushWishlistRequest;
};
export type PullMocsApiResponse =
  /** status 200 The changes since the cursor */ PullMocsResponse;
export type PullMocsApiArg = {
  cursor?: string;
};
export type PushMocsApiResponse =
  /** status 200 One result for each record */ PushMocsResponse;
export type PushMocsApiArg = {
  pushMocsRequest: PushMocsRequest;
};
export type GetPartCoverageApiResponse =
  /** status 200 How many of the parts the user owns */ PartCoverage;
export type GetPartCoverageApiArg = {
  mocId?: string;
  setId?: string;
  colorMatch?: "exact" | "any";
};
export type UploadMediaFileApiResponse =
  /** status 201 The file is stored, now or earlier */ UploadResponse;
export type UploadMediaFileApiArg = {
  uploadRequest: UploadRequest;
};
export type GetMediaFileApiResponse =
  /** status 200 The file. A PDF has no thumbnail */ Blob;
export type GetMediaFileApiArg = {
  key: string;
  size?: "full" | "thumbnail";
};
export type DeleteMediaFileApiResponse = unknown;
export type DeleteMediaFileApiArg = {
  key: string;
};
export type GetGalleryPageApiResponse =
  /** status 200 Public MOCs, newest first */ GalleryPage;
export type GetGalleryPageApiArg = {
  q?: string;
  cursor?: string;
};
export type GetMocDetailApiResponse =
  /** status 200 A public MOC, or one of the viewer's own */ MocDetail;
export type GetMocDetailApiArg = {
  id: string;
};
export type ReportMocApiResponse = unknown;
export type ReportMocApiArg = {
  id: string;
  abuseReportRequest: AbuseReportRequest;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Most recently blocked first */ BlockedUserList;
export type ListBlockedUsersApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type AcceptCommunityRulesApiResponse =
  /** status 200 The updated user */ User;
export type AcceptCommunityRulesApiArg = void;
export type PreviewCollectionImportApiResponse =
  /** status 200 What the file lists. Nothing is stored */ ImportPreview;
export type PreviewCollectionImportApiArg = {
  body: {
    worksheet?: string;
    dateOrder?: "day_first" | "month_first";
    decimalSeparator?: "." | ",";
    currency?: string;
    newCondition?: "opened" | "sealed";
    priceBasis?: "per_item" | "total";
    listedPrice?: "asking" | "paid";
    numbering?: "rebrickable" | "bricklink";
    file: Blob;
  };
};
export type PreviewPartsImportApiResponse =
  /** status 200 What the file lists. Nothing is stored */ ImportPreview;
export type PreviewPartsImportApiArg = {
  body: {
    worksheet?: string;
    dateOrder?: "day_first" | "month_first";
    decimalSeparator?: "." | ",";
    currency?: string;
    newCondition?: "opened" | "sealed";
    priceBasis?: "per_item" | "total";
    listedPrice?: "asking" | "paid";
    numbering?: "rebrickable" | "bricklink";
    file: Blob;
  };
};
export type ExportCollectionApiResponse =
  /** status 200 Every field of every copy */ string;
export type ExportCollectionApiArg = void;
export type ExportPartsApiResponse =
  /** status 200 The parts list in the numbers of the chosen site */ string;
export type ExportPartsApiArg = {
  format: PartsExportFormat;
  partsExportRequest: PartsExportRequest;
};
export type ErrorCode =
  | "invalid_request"
  | "invalid_cursor"
  | "invalid_reset_code"
  | "objectionable_text"
  | "file_unreadable"
  | "clock_skew"
  | "unknown_item"
  | "unknown_color"
  | "unauthenticated"
  | "invalid_credentials"
  | "account_deleted"
  | "forbidden"
  | "password_incorrect"
  | "account_suspended"
  | "not_found"
  | "email_taken"
  | "id_conflict"
  | "sync_epoch_changed"
  | "photo_required"
  | "rules_not_accepted"
  | "moc_taken_down"
  | "file_limit_reached"
  | "record_limit_reached"
  | "storage_limit_reached"
  | "gone"
  | "body_too_large"
  | "file_too_large"
  | "image_too_large"
  | "too_many_rows"
  | "unsupported_media_type"
  | "rate_limited"
  | "internal_error"
  | "service_unavailable"
  | "mail_unavailable"
  | "storage_full";
export type ErrorResponse = {
  error: {
    code: ErrorCode;
    message: string;
    requestId: string;
    fields?: {
      [key: string]: string;
    };
  };
};
export type User = {
  id: string;
  email: string;
  displayName: string;
  displayCurrency:
    | (
        | "USD"
        | "EUR"
        | "GBP"
        | "CAD"
        | "AUD"
        | "NZD"
        | "CHF"
        | "SEK"
        | "DKK"
        | "NOK"
        | "PLN"
        | "JPY"
        | null
      )
    | null;
  rulesAcceptedAt: string | null;
  createdAt: string;
};
export type AuthResponse = {
  token: string;
  user: User;
};
export type SignUpRequest = {
  email: string;
  password: string;
  displayName: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type DisplayCurrency =
  | "USD"
  | "EUR"
  | "GBP"
  | "CAD"
  | "AUD"
  | "NZD"
  | "CHF"
  | "SEK"
  | "DKK"
  | "NOK"
  | "PLN"
  | "JPY";
export type UpdateUserRequest = {
  displayName?: string;
  displayCurrency?: DisplayCurrency;
};
export type ChangePasswordRequest = {
  currentPassword: string;
  newPassword: string;
};
export type PasswordResetRequest = {
  email: string;
};
export type PasswordResetConfirmation = {
  email: string;
  code: string;
  newPassword: string;
};
export type ItemType = "set" | "minifig" | "part";
export type ItemSummary = {
  id: string;
  type: ItemType;
  number: string;
  name: string;
  theme: string | null;
  year: number | null;
  pieces: number | null;
  imageUrl: string | null;
};
export type CatalogPage = {
  items: ItemSummary[];
  nextCursor: string | null;
  totalCount: number;
};
export type CatalogSort = "relevance" | "newest" | "oldest" | "pieces" | "name";
export type ThemeFacet = {
  name: string;
  itemCount: number;
};
export type CatalogFacets = {
  themes: ThemeFacet[];
  minYear: number | null;
  maxYear: number | null;
};
export type Color = {
  id: number;
  name: string;
  /** Six hexadecimal digits, without "#" */
  rgb: string;
  isTransparent: boolean;
};
export type ColorList = {
  items: Color[];
};
export type SetIndexPage = {
  ids: string[];
  numbers: string[];
  names: string[];
  themes: (string | null)[];
  years: (number | null)[];
  pieceCounts: (number | null)[];
  nextCursor: string | null;
};
export type Series = {
  number: string;
  name: string;
};
export type Grade = "used" | "new_sealed";
export type ValueRange = {
  grade: Grade;
  /** 10th percentile; null below 5 samples */
  low: string | null;
  /** 90th percentile; null below 5 samples */
  high: string | null;
  /** low with four decimals */
  unitLow: string | null;
  /** high with four decimals */
  unitHigh: string | null;
  sampleSize: number;
  windowDays: number;
  sources: string[];
  currency: DisplayCurrency;
  /** Null before the first computation */
  computedAt: string | null;
};
export type BagCodeEntry = {
  code: string;
  item: ItemSummary;
  boxedSet: {
    id: string;
    type: ItemType;
    number: string;
    name: string;
    theme: string | null;
    year: number | null;
    pieces: number | null;
    imageUrl: string | null;
  } | null;
  series: Series;
  isConfirmed: boolean;
  valueRanges: ValueRange[];
};
export type BagCodeTable = {
  items: BagCodeEntry[];
};
export type ColorVariant = {
  colorId: number;
  imageUrl: string | null;
};
export type ContentRow = {
  item: ItemSummary;
  colorId: number | null;
  quantity: number;
  isSpare: boolean;
  imageUrl: string | null;
};
export type Appearance = {
  item: ItemSummary;
  quantity: number;
};
export type AppearancePage = {
  items: Appearance[];
  nextCursor: string | null;
  totalCount: number;
};
export type CatalogItem = {
  id: string;
  type: ItemType;
  number: string;
  name: string;
  theme: string | null;
  year: number | null;
  pieces: number | null;
  imageUrl: string | null;
  bagCodes: string[];
  series: {
    number: string;
    name: string;
  } | null;
  /** A collectable figure's boxed sets, or a boxed set's figure */
  counterparts: ItemSummary[];
  /** The colors that a part is known in, most common first */
  colorVariants: ColorVariant[];
  contents: ContentRow[];
  appearances: AppearancePage;
  valueRanges: ValueRange[];
};
export type CurrencyList = {
  /** The currencies that prices can be converted from */
  currencies: string[];
  displayCurrencies: DisplayCurrency[];
};
export type GradeRange = {
  grade: Grade;
  /** 10th percentile; null below 5 samples */
  low: string | null;
  /** 90th percentile; null below 5 samples */
  high: string | null;
  /** low with four decimals */
  unitLow: string | null;
  /** high with four decimals */
  unitHigh: string | null;
  sampleSize: number;
  windowDays: number;
  sources: string[];
};
export type MonthEndRanges = {
  date: string;
  valueRanges: GradeRange[];
};
export type ValueHistory = {
  currency: DisplayCurrency;
  months: MonthEndRanges[];
};
export type ItemValuation = {
  itemId: string;
  valueRanges: GradeRange[];
};
export type ConvertedPrice = {
  amount: string;
  currency: string;
  /** A price without a date is converted at the latest rate */
  date: string | null;
  convertedAmount: string;
};
export type Valuation = {
  currency: DisplayCurrency;
  /** Null before the first computation */
  computedAt: string | null;
  /** Owned and wishlist items that have sales */
  items: ItemValuation[];
  /** Each distinct purchase or sale price in another currency that has a rate */
  convertedPrices: ConvertedPrice[];
};
export type MissingPart = {
  itemId: string;
  colorId: number | null;
  quantity: number;
};
export type MediaFile = {
  id: string;
  storageKey: string;
  kind: "image" | "pdf";
  sizeBytes: number;
  width: number | null;
  height: number | null;
};
export type Copy = {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: null | null;
  itemId: string;
  colorId: number | null;
  quantity: number;
  sealed: boolean;
  boxCondition: ("none" | "poor" | "fair" | "good" | "mint" | null) | null;
  instructionsPresent: boolean | null;
  completeness: "complete" | "incomplete" | "unknown";
  missingPartsNote: string | null;
  missingParts: MissingPart[];
  wearGrade: number | null;
  yellowing: boolean | null;
  stickersApplied: boolean | null;
  isKeptBuilt: boolean;
  purchasePrice: string | null;
  purchaseCurrency: string | null;
  purchaseDate: string | null;
  location: string | null;
  notes: string;
  soldAt: string | null;
  salePrice: string | null;
  saleCurrency: string | null;
  isSaleShared: boolean;
  photoIds: string[];
  item: ItemSummary;
  missingPartItems: ItemSummary[];
  photos: MediaFile[];
};
export type Tombstone = {
  id: string;
  updatedAt: string;
  deletedAt: string;
};
export type PullCopiesResponse = {
  records: (Copy | Tombstone)[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
};
export type RecordError = {
  code: ErrorCode;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type PushCopiesResponse = {
  results: {
    id: string;
    status: "applied" | "superseded" | "rejected";
    record?: Copy | Tombstone;
    error?: RecordError;
  }[];
  serverTime: string;
};
export type CopyInput = {
  id: string;
  updatedAt: string;
  deletedAt?: string | null;
  createdAt?: string;
  itemId?: string;
  colorId?: number | null;
  quantity?: number;
  sealed?: boolean;
  boxCondition?: ("none" | "poor" | "fair" | "good" | "mint" | null) | null;
  instructionsPresent?: boolean | null;
  completeness?: "complete" | "incomplete" | "unknown";
  missingPartsNote?: string | null;
  missingParts?: MissingPart[];
  wearGrade?: number | null;
  yellowing?: boolean | null;
  stickersApplied?: boolean | null;
  isKeptBuilt?: boolean;
  purchasePrice?: string | null;
  purchaseCurrency?: string | null;
  purchaseDate?: string | null;
  location?: string | null;
  notes?: string;
  soldAt?: string | null;
  salePrice?: string | null;
  saleCurrency?: string | null;
  isSaleShared?: boolean;
  photoIds?: string[];
};
export type PushCopiesRequest = {
  records: CopyInput[];
};
export type WishlistEntry = {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: null | null;
  itemId: string;
  notes: string;
  item: ItemSummary;
};
export type PullWishlistResponse = {
  records: (WishlistEntry | Tombstone)[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
};
export type PushWishlistResponse = {
  results: {
    id: string;
    status: "applied" | "superseded" | "rejected";
    record?: WishlistEntry | Tombstone;
    error?: RecordError;
  }[];
  serverTime: string;
};
export type WishlistEntryInput = {
  id: string;
  updatedAt: string;
  deletedAt?: string | null;
  createdAt?: string;
  itemId?: string;
  notes?: string;
};
export type PushWishlistRequest = {
  records: WishlistEntryInput[];
};
export type MocPart = {
  partItemId: string;
  colorId: number;
  quantity: number;
  item: ItemSummary;
};
export type Moc = {
  id: string;
  createdAt: string;
  updatedAt: string;
  deletedAt: null | null;
  title: string;
  description: string;
  visibility: "private" | "published";
  visibilityUpdatedAt: string;
  parts: MocPart[];
  photoIds: string[];
  instructionIds: string[];
  publishedAt: string | null;
  takenDownAt: string | null;
  photos: MediaFile[];
  instructions: MediaFile[];
};
export type PullMocsResponse = {
  records: (Moc | Tombstone)[];
  cursor: string;
  hasMore: boolean;
  serverTime: string;
};
export type PushMocsResponse = {
  results: {
    id: string;
    status: "applied" | "superseded" | "rejected";
    record?: Moc | Tombstone;
    error?: RecordError;
  }[];
  serverTime: string;
};
export type MocPartInput = {
  partItemId: string;
  colorId: number;
  quantity: number;
};
export type MocInput = {
  id: string;
  updatedAt: string;
  deletedAt?: string | null;
  createdAt?: string;
  title?: string;
  description?: string;
  visibility?: "private" | "published";
  visibilityUpdatedAt?: string;
  parts?: MocPartInput[];
  photoIds?: string[];
  instructionIds?: string[];
};
export type PushMocsRequest = {
  records: MocInput[];
};
export type PartCoverageRow = {
  item: ItemSummary;
  colorId: number;
  requiredQuantity: number;
  /** At most requiredQuantity */
  ownedQuantity: number;
  missingQuantity: number;
};
export type PartCoverage = {
  requiredQuantity: number;
  ownedQuantity: number;
  parts: PartCoverageRow[];
};
export type UploadResponse = {
  storageKey: string;
};
export type UploadRequest = {
  id: string;
  ownerType: "copy" | "moc";
  ownerId: string;
  mediaRole: "photo" | "instruction";
  file: Blob;
};
export type Builder = {
  id: string;
  displayName: string;
};
export type GalleryItem = {
  id: string;
  title: string;
  builder: Builder;
  partCount: number;
  publishedAt: string;
  coverPhoto: MediaFile;
};
export type GalleryPage = {
  items: GalleryItem[];
  nextCursor: string | null;
};
export type MocDetail = {
  id: string;
  title: string;
  description: string;
  visibility: "private" | "published";
  publishedAt: string | null;
  takenDownAt: string | null;
  builder: Builder;
  isBuilderBlocked: boolean;
  shareUrl: string | null;
  partCount: number;
  parts: MocPart[];
  photos: MediaFile[];
  instructions: MediaFile[];
};
export type AbuseReportRequest = {
  reason: "inappropriate" | "copyright" | "spam" | "other";
  details?: string;
};
export type BlockedUser = {
  id: string;
  displayName: string;
  blockedAt: string;
};
export type BlockedUserList = {
  items: BlockedUser[];
};
export type ImportFormat =
  | "studshelf_csv"
  | "brickset_sets"
  | "brickset_minifigs"
  | "brickeconomy"
  | "rebrickable_sets"
  | "rebrickable_parts"
  | "studio_parts"
  | "bricklink_xml"
  | "brickstore"
  | "ldraw"
  | "spreadsheet"
  | "number_list";
export type ImportRow = {
  sealed?: boolean;
  boxCondition?: ("none" | "poor" | "fair" | "good" | "mint" | null) | null;
  instructionsPresent?: boolean | null;
  completeness?: "complete" | "incomplete" | "unknown";
  missingPartsNote?: string | null;
  missingParts?: MissingPart[];
  wearGrade?: number | null;
  yellowing?: boolean | null;
  stickersApplied?: boolean | null;
  isKeptBuilt?: boolean;
  purchasePrice?: string | null;
  purchaseCurrency?: string | null;
  purchaseDate?: string | null;
  location?: string | null;
  notes?: string;
  soldAt?: string | null;
  salePrice?: string | null;
  saleCurrency?: string | null;
  isSaleShared?: boolean;
  createdAt?: string;
  lineNumber: number;
  colorId: number | null;
  isWishlist: boolean;
  item: ItemSummary;
  quantity: number;
};
export type ImportRowErrorCode =
  | "unknown_item"
  | "ambiguous_item"
  | "missing_number"
  | "unsupported_item_type"
  | "unknown_color"
  | "extra_cells"
  | "invalid_quantity"
  | "zero_quantity"
  | "spare_part"
  | "invalid_price"
  | "invalid_date"
  | "text_too_long"
  | "missing_sale_date";
export type ImportRowError = {
  sealed?: boolean;
  boxCondition?: ("none" | "poor" | "fair" | "good" | "mint" | null) | null;
  instructionsPresent?: boolean | null;
  completeness?: "complete" | "incomplete" | "unknown";
  missingPartsNote?: string | null;
  missingParts?: MissingPart[];
  wearGrade?: number | null;
  yellowing?: boolean | null;
  stickersApplied?: boolean | null;
  isKeptBuilt?: boolean;
  purchasePrice?: string | null;
  purchaseCurrency?: string | null;
  purchaseDate?: string | null;
  location?: string | null;
  notes?: string;
  soldAt?: string | null;
  salePrice?: string | null;
  saleCurrency?: string | null;
  isSaleShared?: boolean;
  createdAt?: string;
  lineNumber: number;
  colorId: number | null;
  isWishlist: boolean;
  code: ImportRowErrorCode;
  /** The row as a CSV line below headerText */
  rawText: string;
  number: string;
  name: string;
  /** The types that fit the row */
  itemTypes: ItemType[];
  quantity: number | null;
  suggestions: ItemSummary[];
};
export type ImportQuestion = {
  /** To answer, send the file again with one of the options in this field */
  field:
    | "worksheet"
    | "dateOrder"
    | "decimalSeparator"
    | "currency"
    | "newCondition"
    | "priceBasis"
    | "listedPrice"
    | "numbering";
  options: string[];
  /** The answer or the default. While null, rows lack the values in question */
  selectedOption: string | null;
  lineNumber: number | null;
  exampleText: string | null;
};
export type ImportPreview = {
  format: ImportFormat;
  rows: ImportRow[];
  rowErrors: ImportRowError[];
  questions: ImportQuestion[];
  headerText: string;
  unusedColumns: string[];
  /** Rows that list nothing: totals, and items that are neither owned nor wanted */
  ignoredRowCount: number;
  /** How many copies one account can hold */
  maxCopyCount: number;
};
export type PartsExportFormat = "bricklink-xml" | "rebrickable-csv";
export type ExportedPart = {
  /** A part, or a minifig or set that is missing */
  partItemId: string;
  colorId: number | null;
  quantity: number;
};
export type PartsExportRequest = {
  parts: ExportedPart[];
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdateCurrentUserMutation,
  useDeleteCurrentUserMutation,
  useChangePasswordMutation,
  useRequestPasswordResetMutation,
  useConfirmPasswordResetMutation,
  useSearchCatalogQuery,
  useLazySearchCatalogQuery,
  useGetCatalogFacetsQuery,
  useLazyGetCatalogFacetsQuery,
  useListColorsQuery,
  useLazyListColorsQuery,
  useGetSetIndexQuery,
  useLazyGetSetIndexQuery,
  useGetBagCodeQuery,
  useLazyGetBagCodeQuery,
  useListBagCodesQuery,
  useLazyListBagCodesQuery,
  useGetCatalogItemQuery,
  useLazyGetCatalogItemQuery,
  useListItemAppearancesQuery,
  useLazyListItemAppearancesQuery,
  useListCurrenciesQuery,
  useLazyListCurrenciesQuery,
  useGetValueHistoryQuery,
  useLazyGetValueHistoryQuery,
  useGetValuationQuery,
  useLazyGetValuationQuery,
  usePullCopiesQuery,
  useLazyPullCopiesQuery,
  usePushCopiesMutation,
  usePullWishlistQuery,
  useLazyPullWishlistQuery,
  usePushWishlistMutation,
  usePullMocsQuery,
  useLazyPullMocsQuery,
  usePushMocsMutation,
  useGetPartCoverageQuery,
  useLazyGetPartCoverageQuery,
  useUploadMediaFileMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useDeleteMediaFileMutation,
  useGetGalleryPageQuery,
  useLazyGetGalleryPageQuery,
  useGetMocDetailQuery,
  useLazyGetMocDetailQuery,
  useReportMocMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useAcceptCommunityRulesMutation,
  usePreviewCollectionImportMutation,
  usePreviewPartsImportMutation,
  useExportCollectionQuery,
  useLazyExportCollectionQuery,
  useExportPartsMutation,
} = injectedRtkApi;
