import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    listPlans: build.query<ListPlansApiResponse, ListPlansApiArg>({
      query: (queryArg) => ({
        url: `/plans`,
        params: {
          datePreset: queryArg.datePreset,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          category: queryArg.category,
          pricePreset: queryArg.pricePreset,
          maxPrice: queryArg.maxPrice,
          openNow: queryArg.openNow,
          area: queryArg.area,
          origin: queryArg.origin,
          bbox: queryArg.bbox,
          searchQuery: queryArg.searchQuery,
          creatorId: queryArg.creatorId,
          planId: queryArg.planId,
          limit: queryArg.limit,
          cursor: queryArg.cursor,
          sort: queryArg.sort,
        },
      }),
    }),
    countPlans: build.query<CountPlansApiResponse, CountPlansApiArg>({
      query: (queryArg) => ({
        url: `/plans/count`,
        params: {
          datePreset: queryArg.datePreset,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          category: queryArg.category,
          pricePreset: queryArg.pricePreset,
          maxPrice: queryArg.maxPrice,
          openNow: queryArg.openNow,
          area: queryArg.area,
          origin: queryArg.origin,
          bbox: queryArg.bbox,
          searchQuery: queryArg.searchQuery,
          creatorId: queryArg.creatorId,
          planId: queryArg.planId,
        },
      }),
    }),
    listPlanPins: build.query<ListPlanPinsApiResponse, ListPlanPinsApiArg>({
      query: (queryArg) => ({
        url: `/plans/pins`,
        params: {
          datePreset: queryArg.datePreset,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          category: queryArg.category,
          pricePreset: queryArg.pricePreset,
          maxPrice: queryArg.maxPrice,
          openNow: queryArg.openNow,
          area: queryArg.area,
          origin: queryArg.origin,
          bbox: queryArg.bbox,
          searchQuery: queryArg.searchQuery,
          creatorId: queryArg.creatorId,
          planId: queryArg.planId,
        },
      }),
    }),
    getPlanCalendar: build.query<GetPlanCalendarApiResponse, GetPlanCalendarApiArg>({
      query: (queryArg) => ({
        url: `/plans/calendar`,
        params: {
          month: queryArg.month,
        },
      }),
    }),
    getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    listAreas: build.query<ListAreasApiResponse, ListAreasApiArg>({
      query: (queryArg) => ({
        url: `/areas`,
        params: {
          datePreset: queryArg.datePreset,
          startDate: queryArg.startDate,
          endDate: queryArg.endDate,
          category: queryArg.category,
          pricePreset: queryArg.pricePreset,
          maxPrice: queryArg.maxPrice,
          openNow: queryArg.openNow,
          area: queryArg.area,
          origin: queryArg.origin,
          bbox: queryArg.bbox,
          searchQuery: queryArg.searchQuery,
          creatorId: queryArg.creatorId,
          planId: queryArg.planId,
        },
      }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/code`,
        method: 'POST',
        body: queryArg.requestSignInCodeDto,
      }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/verify`,
        method: 'POST',
        body: queryArg.verifySignInCodeDto,
      }),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: (queryArg) => ({
        url: `/auth/refresh`,
        method: 'POST',
        body: queryArg.refreshTokenDto,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: (queryArg) => ({
        url: `/auth/sign-out`,
        method: 'POST',
        body: queryArg.refreshTokenDto,
      }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PATCH',
        body: queryArg.updateUserDto,
      }),
    }),
    deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    registerDeviceToken: build.mutation<RegisterDeviceTokenApiResponse, RegisterDeviceTokenApiArg>({
      query: (queryArg) => ({
        url: `/me/device-tokens/${encodeURIComponent(String(queryArg.token))}`,
        method: 'PUT',
        body: queryArg.deviceTokenDto,
      }),
    }),
    deleteDeviceToken: build.mutation<DeleteDeviceTokenApiResponse, DeleteDeviceTokenApiArg>({
      query: (queryArg) => ({
        url: `/me/device-tokens/${encodeURIComponent(String(queryArg.token))}`,
        method: 'DELETE',
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/media`,
        method: 'POST',
        body: queryArg.uploadPhotoDto,
      }),
    }),
    getPhotoVariant: build.query<GetPhotoVariantApiResponse, GetPhotoVariantApiArg>({
      query: (queryArg) => ({
        url: `/media/${encodeURIComponent(String(queryArg.photoKey))}/${encodeURIComponent(String(queryArg.width))}.webp`,
      }),
    }),
    recordPlanEvent: build.mutation<RecordPlanEventApiResponse, RecordPlanEventApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/stats`,
        method: 'POST',
        body: queryArg.planEventDto,
      }),
    }),
    getMyStats: build.query<GetMyStatsApiResponse, GetMyStatsApiArg>({
      query: () => ({ url: `/me/stats` }),
    }),
    listCollections: build.query<ListCollectionsApiResponse, ListCollectionsApiArg>({
      query: () => ({ url: `/collections` }),
    }),
    createCollection: build.mutation<CreateCollectionApiResponse, CreateCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections`,
        method: 'POST',
        body: queryArg.collectionNameDto,
      }),
    }),
    renameCollection: build.mutation<RenameCollectionApiResponse, RenameCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.collectionNameDto,
      }),
    }),
    deleteCollection: build.mutation<DeleteCollectionApiResponse, DeleteCollectionApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listSavedPlans: build.query<ListSavedPlansApiResponse, ListSavedPlansApiArg>({
      query: () => ({ url: `/me/saved-plans` }),
    }),
    savePlanToDefaultCollection: build.mutation<
      SavePlanToDefaultCollectionApiResponse,
      SavePlanToDefaultCollectionApiArg
    >({
      query: (queryArg) => ({
        url: `/me/saved-plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'PUT',
        body: queryArg.savePlanDto,
      }),
    }),
    savePlan: build.mutation<SavePlanApiResponse, SavePlanApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}/plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'PUT',
        body: queryArg.savePlanDto,
      }),
    }),
    removeSavedPlan: build.mutation<RemoveSavedPlanApiResponse, RemoveSavedPlanApiArg>({
      query: (queryArg) => ({
        url: `/collections/${encodeURIComponent(String(queryArg.id))}/plans/${encodeURIComponent(String(queryArg.planId))}`,
        method: 'DELETE',
        params: {
          occurrenceId: queryArg.occurrenceId,
        },
      }),
    }),
    getCreator: build.query<GetCreatorApiResponse, GetCreatorApiArg>({
      query: (queryArg) => ({
        url: `/creators/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    updateMyCreator: build.mutation<UpdateMyCreatorApiResponse, UpdateMyCreatorApiArg>({
      query: (queryArg) => ({
        url: `/me/creator`,
        method: 'PATCH',
        body: queryArg.updateCreatorDto,
      }),
    }),
    listFollows: build.query<ListFollowsApiResponse, ListFollowsApiArg>({
      query: () => ({ url: `/me/follows` }),
    }),
    followCreator: build.mutation<FollowCreatorApiResponse, FollowCreatorApiArg>({
      query: (queryArg) => ({
        url: `/creators/${encodeURIComponent(String(queryArg.id))}/follow`,
        method: 'PUT',
      }),
    }),
    unfollowCreator: build.mutation<UnfollowCreatorApiResponse, UnfollowCreatorApiArg>({
      query: (queryArg) => ({
        url: `/creators/${encodeURIComponent(String(queryArg.id))}/follow`,
        method: 'DELETE',
      }),
    }),
    listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
      query: () => ({ url: `/me/blocks` }),
    }),
    blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
      query: (queryArg) => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PUT',
      }),
    }),
    unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
      query: (queryArg) => ({
        url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'DELETE',
      }),
    }),
    reportReview: build.mutation<ReportReviewApiResponse, ReportReviewApiArg>({
      query: (queryArg) => ({
        url: `/reviews/${encodeURIComponent(String(queryArg.id))}/reports`,
        method: 'POST',
        body: queryArg.reportReviewDto,
      }),
    }),
    resolveReport: build.mutation<ResolveReportApiResponse, ResolveReportApiArg>({
      query: (queryArg) => ({
        url: `/review-queue/reports/${encodeURIComponent(String(queryArg.id))}/resolve`,
        method: 'POST',
        body: queryArg.resolveReportDto,
      }),
    }),
    listPlanReviews: build.query<ListPlanReviewsApiResponse, ListPlanReviewsApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/reviews`,
        params: {
          limit: queryArg.limit,
          cursor: queryArg.cursor,
        },
      }),
    }),
    listMyReviews: build.query<ListMyReviewsApiResponse, ListMyReviewsApiArg>({
      query: () => ({ url: `/me/reviews` }),
    }),
    getMyReview: build.query<GetMyReviewApiResponse, GetMyReviewApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/reviews/me`,
      }),
    }),
    writeMyReview: build.mutation<WriteMyReviewApiResponse, WriteMyReviewApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/reviews/me`,
        method: 'PUT',
        body: queryArg.writeReviewDto,
      }),
    }),
    deleteMyReview: build.mutation<DeleteMyReviewApiResponse, DeleteMyReviewApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/reviews/me`,
        method: 'DELETE',
      }),
    }),
    listMyPlans: build.query<ListMyPlansApiResponse, ListMyPlansApiArg>({
      query: () => ({ url: `/me/plans` }),
    }),
    createMyPlan: build.mutation<CreateMyPlanApiResponse, CreateMyPlanApiArg>({
      query: (queryArg) => ({
        url: `/me/plans`,
        method: 'POST',
        body: queryArg.savePlanDraftDto,
      }),
    }),
    getMyPlan: build.query<GetMyPlanApiResponse, GetMyPlanApiArg>({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}`,
      }),
    }),
    saveMyPlan: build.mutation<SaveMyPlanApiResponse, SaveMyPlanApiArg>({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.savePlanDraftDto,
      }),
    }),
    deleteMyPlan: build.mutation<DeleteMyPlanApiResponse, DeleteMyPlanApiArg>({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    submitMyPlan: build.mutation<SubmitMyPlanApiResponse, SubmitMyPlanApiArg>({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}/submit`,
        method: 'POST',
      }),
    }),
    discardMyPlanRevision: build.mutation<
      DiscardMyPlanRevisionApiResponse,
      DiscardMyPlanRevisionApiArg
    >({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}/revision`,
        method: 'DELETE',
      }),
    }),
    cancelOccurrence: build.mutation<CancelOccurrenceApiResponse, CancelOccurrenceApiArg>({
      query: (queryArg) => ({
        url: `/me/plans/${encodeURIComponent(String(queryArg.id))}/occurrences/${encodeURIComponent(String(queryArg.occurrenceId))}/cancel`,
        method: 'POST',
      }),
    }),
    createApplication: build.mutation<CreateApplicationApiResponse, CreateApplicationApiArg>({
      query: (queryArg) => ({
        url: `/applications`,
        method: 'POST',
        body: queryArg.createApplicationDto,
      }),
    }),
    getMyApplication: build.query<GetMyApplicationApiResponse, GetMyApplicationApiArg>({
      query: () => ({ url: `/me/application` }),
    }),
    getReviewQueue: build.query<GetReviewQueueApiResponse, GetReviewQueueApiArg>({
      query: () => ({ url: `/review-queue` }),
    }),
    approveRevision: build.mutation<ApproveRevisionApiResponse, ApproveRevisionApiArg>({
      query: (queryArg) => ({
        url: `/review-queue/revisions/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: 'POST',
      }),
    }),
    rejectRevision: build.mutation<RejectRevisionApiResponse, RejectRevisionApiArg>({
      query: (queryArg) => ({
        url: `/review-queue/revisions/${encodeURIComponent(String(queryArg.id))}/reject`,
        method: 'POST',
        body: queryArg.moderationReasonDto,
      }),
    }),
    approveApplication: build.mutation<ApproveApplicationApiResponse, ApproveApplicationApiArg>({
      query: (queryArg) => ({
        url: `/review-queue/applications/${encodeURIComponent(String(queryArg.id))}/approve`,
        method: 'POST',
      }),
    }),
    rejectApplication: build.mutation<RejectApplicationApiResponse, RejectApplicationApiArg>({
      query: (queryArg) => ({
        url: `/review-queue/applications/${encodeURIComponent(String(queryArg.id))}/reject`,
        method: 'POST',
        body: queryArg.moderationReasonDto,
      }),
    }),
    archivePlan: build.mutation<ArchivePlanApiResponse, ArchivePlanApiArg>({
      query: (queryArg) => ({
        url: `/plans/${encodeURIComponent(String(queryArg.id))}/archive`,
        method: 'POST',
        body: queryArg.moderationReasonDto,
      }),
    }),
    geocodeAddress: build.query<GeocodeAddressApiResponse, GeocodeAddressApiArg>({
      query: (queryArg) => ({
        url: `/geocode`,
        method: 'POST',
        body: queryArg.geocodeQueryDto,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type ListPlansApiResponse = /** status 200  */ PlanPageDto;
export type ListPlansApiArg = {
  /** Cannot be combined with `startDate` or `endDate` */
  datePreset?: DatePreset;
  /** Included. With only `endDate`, it is today */
  startDate?: string;
  /** Included */
  endDate?: string;
  category?: PlanCategory[];
  pricePreset?: PricePreset;
  /** Keeps plans whose `priceMin` is at most this */
  maxPrice?: number;
  /** If true, keeps only the venues that are open */
  openNow?: boolean;
  area?: AreaId;
  /** `lat,lon`. Keeps plans within 2 km, and sorts a list by distance */
  origin?: string;
  /** `west,south,east,north` */
  bbox?: string;
  /** Each word must start a word of the plan, its area or its creator’s name */
  searchQuery?: string;
  creatorId?: string;
  planId?: string[];
  /** Defaults to 20. */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** `datedFirst` lists every dated plan, ended ones included, before the venues. For future days it prefers an occurrence that starts on them to one that continues into them. `origin` overrides it */
  sort?: PlanSort;
};
export type CountPlansApiResponse = /** status 200  */ PlanCountDto;
export type CountPlansApiArg = {
  /** Cannot be combined with `startDate` or `endDate` */
  datePreset?: DatePreset;
  /** Included. With only `endDate`, it is today */
  startDate?: string;
  /** Included */
  endDate?: string;
  category?: PlanCategory[];
  pricePreset?: PricePreset;
  /** Keeps plans whose `priceMin` is at most this */
  maxPrice?: number;
  /** If true, keeps only the venues that are open */
  openNow?: boolean;
  area?: AreaId;
  /** `lat,lon`. Keeps plans within 2 km, and sorts a list by distance */
  origin?: string;
  /** `west,south,east,north` */
  bbox?: string;
  /** Each word must start a word of the plan, its area or its creator’s name */
  searchQuery?: string;
  creatorId?: string;
  planId?: string[];
};
export type ListPlanPinsApiResponse = /** status 200  */ PlanPinListDto;
export type ListPlanPinsApiArg = {
  /** Cannot be combined with `startDate` or `endDate` */
  datePreset?: DatePreset;
  /** Included. With only `endDate`, it is today */
  startDate?: string;
  /** Included */
  endDate?: string;
  category?: PlanCategory[];
  pricePreset?: PricePreset;
  /** Keeps plans whose `priceMin` is at most this */
  maxPrice?: number;
  /** If true, keeps only the venues that are open */
  openNow?: boolean;
  area?: AreaId;
  /** `lat,lon`. Keeps plans within 2 km, and sorts a list by distance */
  origin?: string;
  /** `west,south,east,north` */
  bbox?: string;
  /** Each word must start a word of the plan, its area or its creator’s name */
  searchQuery?: string;
  creatorId?: string;
  planId?: string[];
};
export type GetPlanCalendarApiResponse = /** status 200  */ PlanCalendarDto;
export type GetPlanCalendarApiArg = {
  /** YYYY-MM */
  month: string;
};
export type GetPlanApiResponse = /** status 200  */ PlanDetailDto;
export type GetPlanApiArg = {
  id: string;
};
export type ListAreasApiResponse =
  /** status 200 All 19 areas. The `area` filter is ignored */ AreaListDto;
export type ListAreasApiArg = {
  /** Cannot be combined with `startDate` or `endDate` */
  datePreset?: DatePreset;
  /** Included. With only `endDate`, it is today */
  startDate?: string;
  /** Included */
  endDate?: string;
  category?: PlanCategory[];
  pricePreset?: PricePreset;
  /** Keeps plans whose `priceMin` is at most this */
  maxPrice?: number;
  /** If true, keeps only the venues that are open */
  openNow?: boolean;
  area?: AreaId;
  /** `lat,lon`. Keeps plans within 2 km, and sorts a list by distance */
  origin?: string;
  /** `west,south,east,north` */
  bbox?: string;
  /** Each word must start a word of the plan, its area or its creator’s name */
  searchQuery?: string;
  creatorId?: string;
  planId?: string[];
};
export type RequestSignInCodeApiResponse = /** status 200  */ SignInCodeSentDto;
export type RequestSignInCodeApiArg = {
  requestSignInCodeDto: RequestSignInCodeDto;
};
export type VerifySignInCodeApiResponse = /** status 200  */ SignInResultDto;
export type VerifySignInCodeApiArg = {
  verifySignInCodeDto: VerifySignInCodeDto;
};
export type RefreshTokensApiResponse = /** status 200  */ TokensDto;
export type RefreshTokensApiArg = {
  refreshTokenDto: RefreshTokenDto;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshTokenDto: RefreshTokenDto;
};
export type GetMeApiResponse = /** status 200  */ UserDto;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200  */ UserDto;
export type UpdateMeApiArg = {
  updateUserDto: UpdateUserDto;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = void;
export type RegisterDeviceTokenApiResponse = unknown;
export type RegisterDeviceTokenApiArg = {
  token: string;
  deviceTokenDto: DeviceTokenDto;
};
export type DeleteDeviceTokenApiResponse = unknown;
export type DeleteDeviceTokenApiArg = {
  token: string;
};
export type UploadPhotoApiResponse = /** status 201  */ PhotoDto;
export type UploadPhotoApiArg = {
  uploadPhotoDto: UploadPhotoDto;
};
export type GetPhotoVariantApiResponse = /** status 200  */ Blob;
export type GetPhotoVariantApiArg = {
  photoKey: string;
  width: number;
};
export type RecordPlanEventApiResponse = unknown;
export type RecordPlanEventApiArg = {
  id: string;
  planEventDto: PlanEventDto;
};
export type GetMyStatsApiResponse = /** status 200  */ CreatorStatsDto;
export type GetMyStatsApiArg = void;
export type ListCollectionsApiResponse = /** status 200  */ CollectionListDto;
export type ListCollectionsApiArg = void;
export type CreateCollectionApiResponse = /** status 201  */ CollectionDto;
export type CreateCollectionApiArg = {
  collectionNameDto: CollectionNameDto;
};
export type RenameCollectionApiResponse = /** status 200  */ CollectionDto;
export type RenameCollectionApiArg = {
  id: string;
  collectionNameDto: CollectionNameDto;
};
export type DeleteCollectionApiResponse = unknown;
export type DeleteCollectionApiArg = {
  id: string;
};
export type ListSavedPlansApiResponse = /** status 200  */ SavedPlanListDto;
export type ListSavedPlansApiArg = void;
export type SavePlanToDefaultCollectionApiResponse = /** status 200  */ SavedPlanDto;
export type SavePlanToDefaultCollectionApiArg = {
  planId: string;
  savePlanDto: SavePlanDto;
};
export type SavePlanApiResponse = /** status 200  */ SavedPlanDto;
export type SavePlanApiArg = {
  id: string;
  planId: string;
  savePlanDto: SavePlanDto;
};
export type RemoveSavedPlanApiResponse = unknown;
export type RemoveSavedPlanApiArg = {
  id: string;
  planId: string;
  /** Absent selects the "Any date" row. */
  occurrenceId?: string;
};
export type GetCreatorApiResponse = /** status 200  */ CreatorDto;
export type GetCreatorApiArg = {
  id: string;
};
export type UpdateMyCreatorApiResponse = /** status 200  */ CreatorDto;
export type UpdateMyCreatorApiArg = {
  updateCreatorDto: UpdateCreatorDto;
};
export type ListFollowsApiResponse = /** status 200  */ CreatorListDto;
export type ListFollowsApiArg = void;
export type FollowCreatorApiResponse = unknown;
export type FollowCreatorApiArg = {
  id: string;
};
export type UnfollowCreatorApiResponse = unknown;
export type UnfollowCreatorApiArg = {
  id: string;
};
export type ListBlocksApiResponse = /** status 200  */ AuthorListDto;
export type ListBlocksApiArg = void;
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type ReportReviewApiResponse = /** status 201  */ CreatedReportDto;
export type ReportReviewApiArg = {
  id: string;
  reportReviewDto: ReportReviewDto;
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
  id: string;
  resolveReportDto: ResolveReportDto;
};
export type ListPlanReviewsApiResponse = /** status 200  */ ReviewPageDto;
export type ListPlanReviewsApiArg = {
  id: string;
  /** Defaults to 20. */
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
};
export type ListMyReviewsApiResponse =
  /** status 200 All of the user's reviews, as one page. */ ReviewPageDto;
export type ListMyReviewsApiArg = void;
export type GetMyReviewApiResponse = /** status 200  */ ReviewDto;
export type GetMyReviewApiArg = {
  id: string;
};
export type WriteMyReviewApiResponse = /** status 200  */ ReviewDto;
export type WriteMyReviewApiArg = {
  id: string;
  writeReviewDto: WriteReviewDto;
};
export type DeleteMyReviewApiResponse = unknown;
export type DeleteMyReviewApiArg = {
  id: string;
};
export type ListMyPlansApiResponse = /** status 200  */ MyPlanListDto;
export type ListMyPlansApiArg = void;
export type CreateMyPlanApiResponse = /** status 201  */ MyPlanDto;
export type CreateMyPlanApiArg = {
  savePlanDraftDto: SavePlanDraftDto;
};
export type GetMyPlanApiResponse = /** status 200  */ MyPlanDto;
export type GetMyPlanApiArg = {
  id: string;
};
export type SaveMyPlanApiResponse = /** status 200  */ MyPlanDto;
export type SaveMyPlanApiArg = {
  id: string;
  savePlanDraftDto: SavePlanDraftDto;
};
export type DeleteMyPlanApiResponse = unknown;
export type DeleteMyPlanApiArg = {
  id: string;
};
export type SubmitMyPlanApiResponse = /** status 200  */ MyPlanDto;
export type SubmitMyPlanApiArg = {
  id: string;
};
export type DiscardMyPlanRevisionApiResponse = unknown;
export type DiscardMyPlanRevisionApiArg = {
  id: string;
};
export type CancelOccurrenceApiResponse = unknown;
export type CancelOccurrenceApiArg = {
  id: string;
  occurrenceId: string;
};
export type CreateApplicationApiResponse = /** status 201  */ ApplicationDto;
export type CreateApplicationApiArg = {
  createApplicationDto: CreateApplicationDto;
};
export type GetMyApplicationApiResponse =
  /** status 200 The latest one; 404 if there is none */ ApplicationDto;
export type GetMyApplicationApiArg = void;
export type GetReviewQueueApiResponse = /** status 200  */ ReviewQueueDto;
export type GetReviewQueueApiArg = void;
export type ApproveRevisionApiResponse = unknown;
export type ApproveRevisionApiArg = {
  id: string;
};
export type RejectRevisionApiResponse = unknown;
export type RejectRevisionApiArg = {
  id: string;
  moderationReasonDto: ModerationReasonDto;
};
export type ApproveApplicationApiResponse = unknown;
export type ApproveApplicationApiArg = {
  id: string;
};
export type RejectApplicationApiResponse = unknown;
export type RejectApplicationApiArg = {
  id: string;
  moderationReasonDto: ModerationReasonDto;
};
export type ArchivePlanApiResponse = unknown;
export type ArchivePlanApiArg = {
  id: string;
  moderationReasonDto: ModerationReasonDto;
};
export type GeocodeAddressApiResponse = /** status 200  */ GeocodeResultListDto;
export type GeocodeAddressApiArg = {
  geocodeQueryDto: GeocodeQueryDto;
};
export type ErrorCode =
  | 'VALIDATION_FAILED'
  | 'MALFORMED_REQUEST'
  | 'PHOTO_UNREADABLE'
  | 'PHOTO_TOO_MANY_PIXELS'
  | 'COLLECTION_LIMIT_REACHED'
  | 'SAVED_PLAN_LIMIT_REACHED'
  | 'DISPLAY_NAME_REQUIRED'
  | 'CANNOT_FOLLOW_SELF'
  | 'CANNOT_BLOCK_SELF'
  | 'CANNOT_REPORT_OWN_REVIEW'
  | 'UNAUTHENTICATED'
  | 'INVALID_SIGN_IN_CODE'
  | 'INVALID_REFRESH_TOKEN'
  | 'FORBIDDEN'
  | 'CANNOT_REVIEW_OWN_PLAN'
  | 'NOT_FOUND'
  | 'COLLECTION_NAME_TAKEN'
  | 'APPLICATION_ALREADY_PENDING'
  | 'ALREADY_DECIDED'
  | 'REVISION_WITHDRAWN'
  | 'PAYLOAD_TOO_LARGE'
  | 'PHOTO_TOO_LARGE'
  | 'TOO_MANY_REQUESTS'
  | 'TOO_MANY_SIGN_IN_ATTEMPTS'
  | 'INTERNAL_ERROR'
  | 'SERVICE_UNAVAILABLE'
  | 'MAIL_UNAVAILABLE';
export type FieldErrorCode =
  | 'REQUIRED'
  | 'INVALID'
  | 'INVALID_CHARACTERS'
  | 'INVALID_LINK'
  | 'INVALID_EMAIL'
  | 'TOO_SHORT'
  | 'TOO_LONG'
  | 'TOO_SMALL'
  | 'TOO_LARGE'
  | 'TOO_MANY'
  | 'TOO_MANY_DECIMALS'
  | 'DUPLICATE'
  | 'NOT_FOUND'
  | 'INVALID_RANGE'
  | 'IN_THE_PAST'
  | 'TOO_FAR_AHEAD'
  | 'OUTSIDE_CITY'
  | 'MUTUALLY_EXCLUSIVE';
export type FieldErrorDto = {
  /** A dotted path, such as `occurrences.2.startsAt`. */
  field: string;
  code: FieldErrorCode;
  message: string;
  /** The limit that the value exceeds. */
  limit?: number;
};
export type ErrorDto = {
  statusCode: number;
  code: ErrorCode;
  /** Technical English, not for display. */
  message: string;
  fieldErrors?: FieldErrorDto[];
  /** With status 429: the value of the Retry-After header. */
  retryAfterSeconds?: number;
};
export type PlanCategory = 'restaurant' | 'event' | 'market' | 'beach' | 'kids' | 'activity';
export type Language = 'es' | 'en' | 'ca';
export type AreaId =
  | 'ciutat-vella'
  | 'l-eixample'
  | 'extramurs'
  | 'campanar'
  | 'la-saidia'
  | 'el-pla-del-real'
  | 'l-olivereta'
  | 'patraix'
  | 'jesus'
  | 'quatre-carreres'
  | 'poblats-maritims'
  | 'camins-al-grau'
  | 'algiros'
  | 'benimaclet'
  | 'rascanya'
  | 'benicalap'
  | 'pobles-del-nord'
  | 'pobles-de-l-oest'
  | 'pobles-del-sud';
export type PhotoDto = {
  photoKey: string;
  /** Width of the largest variant, in pixels */
  width: number;
  /** Height of the largest variant, in pixels */
  height: number;
  /** Base64 ThumbHash placeholder */
  thumbhash: string;
  /** The largest variant, a file named `<width>.webp` */
  url: string;
  /** The widths of all variants, ascending. Their files are in the directory of `url` */
  variantWidths: number[];
};
export type PlanCreatorDto = {
  id: string;
  displayName: string;
};
export type OccurrenceDto = {
  id: string;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or two hours after `startsAt`. The end is excluded */
  effectiveEndsAt: string;
};
export type OpenStatusDto = {
  isOpen: boolean;
  /** The instant at which `isOpen` next changes; null if the venue never closes */
  changesAt: string | null;
};
export type TimeRangeDto = {
  opens: string;
  /** `closes <= opens` means that the range ends on the next day */
  closes: string;
};
export type DayHoursDto = {
  day: string;
  /** The ranges that start on `day`, in order */
  ranges: TimeRangeDto[];
};
export type PlanSummaryDto = {
  id: string;
  lat: number;
  lon: number;
  category: PlanCategory;
  /** Euros */
  priceMin: number;
  /** Euros */
  priceMax: number | null;
  title: string;
  language: Language;
  area: AreaId;
  venueName: string | null;
  coverPhoto: PhotoDto | null;
  /** Null only in a saved plan whose creator has deleted their account */
  creator: PlanCreatorDto | null;
  /** The first matching occurrence that has not ended, or else the last match. Null for a venue */
  occurrence: OccurrenceDto | null;
  /** Null for a dated plan */
  openStatus: OpenStatusDto | null;
  /** A venue's hours on the first matching day of the date filter */
  dayHours: DayHoursDto | null;
  /** Null without reviews */
  ratingAverage: number | null;
  reviewCount: number;
  /** Present if the request has `origin` */
  distanceMeters?: number;
};
export type PlanPageDto = {
  items: PlanSummaryDto[];
  /** Absent on the last page */
  nextCursor?: string;
};
export type DatePreset = 'today' | 'weekend';
export type PricePreset = 'free' | 'under15';
export type PlanSort = 'default' | 'datedFirst';
export type PlanCountDto = {
  planCount: number;
};
export type PlanPinDto = {
  id: string;
  lat: number;
  lon: number;
  category: PlanCategory;
  /** Euros */
  priceMin: number;
  /** Euros */
  priceMax: number | null;
};
export type PlanPinListDto = {
  items: PlanPinDto[];
};
export type CalendarDayDto = {
  day: string;
  /** Dated plans that overlap the day */
  planCount: number;
  /** The most frequent first */
  categories: PlanCategory[];
};
export type PlanCalendarDto = {
  /** Only the days that have a dated plan */
  items: CalendarDayDto[];
};
export type OccurrenceDetailDto = {
  id: string;
  startsAt: string;
  endsAt: string | null;
  /** `endsAt`, or two hours after `startsAt`. The end is excluded */
  effectiveEndsAt: string;
  /** The first day that it overlaps */
  firstDay: string;
  /** The last day that it overlaps */
  lastDay: string;
  isCancelled: boolean;
};
export type OpeningHoursDto = {
  opens: string;
  /** `closes <= opens` means that the range ends on the next day */
  closes: string;
  /** 0 is Sunday */
  weekday: number;
};
export type PlanDetailDto = {
  id: string;
  lat: number;
  lon: number;
  category: PlanCategory;
  /** Euros */
  priceMin: number;
  /** Euros */
  priceMax: number | null;
  title: string;
  language: Language;
  area: AreaId;
  venueName: string | null;
  coverPhoto: PhotoDto | null;
  /** Null only in a saved plan whose creator has deleted their account */
  creator: PlanCreatorDto | null;
  /** The first matching occurrence that has not ended, or else the last match. Null for a venue */
  occurrence: OccurrenceDto | null;
  /** Null for a dated plan */
  openStatus: OpenStatusDto | null;
  /** A venue's hours on the first matching day of the date filter */
  dayHours: DayHoursDto | null;
  /** Null without reviews */
  ratingAverage: number | null;
  reviewCount: number;
  /** Present if the request has `origin` */
  distanceMeters?: number;
  body: string;
  /** The creator's signed tip */
  recommendation: string;
  address: string;
  websiteUrl: string | null;
  photos: PhotoDto[];
  /** Every uncancelled occurrence, past ones included, ordered by start */
  occurrences: OccurrenceDetailDto[];
  /** Ordered by `weekday`, then `opens` */
  openingHours: OpeningHoursDto[];
  creatorFollowerCount: number;
  /** False only in a saved plan that has been archived */
  isAvailable: boolean;
};
export type BoundingBoxDto = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type AreaDto = {
  id: AreaId;
  name: string;
  /** The best-known neighbourhoods */
  neighbourhoods: string[];
  /** Plans that match the filters */
  planCount: number;
  /** The bounding box of the matching plans; null if there are none */
  bounds: BoundingBoxDto | null;
};
export type AreaListDto = {
  items: AreaDto[];
};
export type SignInCodeSentDto = {
  /** The wait before another code can be requested. */
  resendAfterSeconds: number;
};
export type RequestSignInCodeDto = {
  /** Trimmed and lower-cased. */
  email: string;
  /** The language of the mail, and of the account if it is new. */
  locale?: Language;
};
export type UserRole = 'member' | 'creator' | 'reviewer';
export type UserDto = {
  id: string;
  email: string;
  displayName: string | null;
  role: UserRole;
  locale: Language;
  remindersOn: boolean;
  createdAt: string;
};
export type SignInResultDto = {
  /** A JWT for the Authorization header. */
  accessToken: string;
  /** Opaque. Every refresh replaces it. */
  refreshToken: string;
  user: UserDto;
};
export type VerifySignInCodeDto = {
  /** Trimmed and lower-cased. */
  email: string;
  /** Spaces and hyphens are ignored. */
  code: string;
};
export type TokensDto = {
  /** A JWT for the Authorization header. */
  accessToken: string;
  /** Opaque. Every refresh replaces it. */
  refreshToken: string;
};
export type RefreshTokenDto = {
  refreshToken: string;
};
export type UpdateUserDto = {
  displayName?: string;
  locale?: Language;
  remindersOn?: boolean;
};
export type DeviceTokenDto = {
  /** For example `ios` or `android`. */
  platform: string;
};
export type UploadPhotoDto = {
  /** A JPEG, PNG or WebP image */
  file: Blob;
};
export type PlanEvent = 'view' | 'calendarAdd';
export type PlanEventDto = {
  event: PlanEvent;
};
export type StatCountsDto = {
  views: number;
  saves: number;
  calendarAdds: number;
};
export type DayStatsDto = {
  views: number;
  saves: number;
  calendarAdds: number;
  day: string;
};
export type PlanStatsDto = {
  views: number;
  saves: number;
  calendarAdds: number;
  planId: string;
  title: string;
  category: PlanCategory;
  coverPhoto: PhotoDto | null;
  /** False for an archived plan. */
  isAvailable: boolean;
};
export type CreatorStatsDto = {
  totals: StatCountsDto;
  /** The last 30 days, zero-filled, ending today. */
  days: DayStatsDto[];
  /** Published plans, and archived ones with activity in the period; most viewed first. */
  plans: PlanStatsDto[];
};
export type CollectionDto = {
  id: string;
  name: string;
  /** True for the collection that "Add to app plans" saves into. */
  isDefault: boolean;
  /** The number of distinct plans. */
  planCount: number;
  createdAt: string;
};
export type CollectionListDto = {
  /** Newest first. */
  items: CollectionDto[];
};
export type CollectionNameDto = {
  name: string;
};
export type SavedPlanDto = {
  collectionId: string;
  planId: string;
  occurrenceId: string | null;
  reminderId: string | null;
  savedAt: string;
};
export type SavedPlanListDto = {
  /** Newest first. */
  items: SavedPlanDto[];
  /** Each saved plan once, archived ones included, with its saved cancelled occurrences. */
  plans: PlanDetailDto[];
};
export type SavePlanDto = {
  /** Absent or null means "Any date". */
  occurrenceId?: string | null;
  /** Absent keeps the stored value, and null clears it. */
  reminderId?: string | null;
};
export type CreatorDto = {
  /** The creator's user id. */
  id: string;
  displayName: string;
  bio: string;
  socialLinks: string[];
  areaFocus: string;
  followerCount: number;
  /** Published plans that have not ended. */
  planCount: number;
};
export type UpdateCreatorDto = {
  bio?: string;
  socialLinks?: string[];
};
export type CreatorListDto = {
  items: CreatorDto[];
};
export type AuthorDto = {
  id: string;
  displayName: string;
};
export type AuthorListDto = {
  items: AuthorDto[];
};
export type CreatedReportDto = {
  id: string;
};
export type ReportReviewDto = {
  reason: string;
};
export type ReportAction = 'remove' | 'dismiss';
export type ResolveReportDto = {
  /** `remove` deletes the review and all its reports; `dismiss` closes this report. */
  action: ReportAction;
};
export type ReviewDto = {
  id: string;
  planId: string;
  author: AuthorDto;
  rating: number;
  /** Empty for a rating without text. */
  text: string;
  createdAt: string;
  updatedAt: string;
};
export type ReviewPageDto = {
  /** Newest first. */
  items: ReviewDto[];
  nextCursor?: string;
};
export type WriteReviewDto = {
  rating: number;
  text?: string;
};
export type PlanStatus = 'draft' | 'pending' | 'published' | 'rejected' | 'archived';
export type DraftOccurrenceDto = {
  id: string;
  startsAt: string;
  endsAt: string | null;
};
export type MyPlanDto = {
  id: string;
  status: PlanStatus;
  /** A version is public; status may be that of an edit */
  isLive: boolean;
  /** Taken down; status may be that of a resubmission */
  isArchived: boolean;
  revisionId: string | null;
  rejectReason: string | null;
  /** Set if a reviewer archived the plan */
  archiveReason: string | null;
  updatedAt: string;
  title: string | null;
  category: PlanCategory | null;
  language: Language | null;
  body: string | null;
  recommendation: string | null;
  photoKeys: string[];
  /** In the order of photoKeys */
  photos: PhotoDto[];
  venueName: string | null;
  address: string | null;
  lat: number | null;
  lon: number | null;
  area: AreaId | null;
  priceMin: number | null;
  priceMax: number | null;
  websiteUrl: string | null;
  /** Uncancelled, past ones included */
  occurrences: DraftOccurrenceDto[];
  openingHours: OpeningHoursDto[];
  /** The uncancelled public occurrences */
  liveOccurrences: OccurrenceDetailDto[];
};
export type MyPlanListDto = {
  /** Most recently updated first */
  items: MyPlanDto[];
};
export type OccurrenceInputDto = {
  /** Keep it when moving a date; omit it for a new one */
  id?: string;
  startsAt: string;
  endsAt?: string | null;
};
export type SavePlanDraftDto = {
  title?: string | null;
  category?: PlanCategory | null;
  language?: Language | null;
  body?: string | null;
  recommendation?: string | null;
  /** The first is the cover */
  photoKeys?: string[];
  venueName?: string | null;
  address?: string | null;
  lat?: number | null;
  lon?: number | null;
  area?: AreaId | null;
  priceMin?: number | null;
  priceMax?: number | null;
  websiteUrl?: string | null;
  occurrences?: OccurrenceInputDto[];
  openingHours?: OpeningHoursDto[];
};
export type ApplicationStatus = 'pending' | 'approved' | 'rejected';
export type ApplicationDto = {
  /** Becomes the display name on approval, or at once if the user has none */
  name: string;
  links: string[];
  pitch: string;
  areaFocus: string;
  id: string;
  status: ApplicationStatus;
  /** Set if the status is rejected */
  reason: string | null;
  createdAt: string;
};
export type CreateApplicationDto = {
  /** Becomes the display name on approval, or at once if the user has none */
  name: string;
  links: string[];
  pitch: string;
  areaFocus: string;
};
export type PendingRevisionDto = {
  /** The id to approve or reject */
  id: string;
  planId: string;
  submittedAt: string;
  /** What the public would see after approval */
  proposedPlan: PlanDetailDto;
  /** The last approved version, even if archived. Null for a new plan */
  livePlan: PlanDetailDto | null;
  /** Set if a reviewer archived the plan */
  archiveReason: string | null;
};
export type ReviewReportDto = {
  id: string;
  reason: string;
  createdAt: string;
  review: ReviewDto;
  planTitle: string;
};
export type ReviewQueueDto = {
  /** Soonest start first, then venues */
  revisions: PendingRevisionDto[];
  /** Oldest first */
  applications: ApplicationDto[];
  reports: ReviewReportDto[];
};
export type ModerationReasonDto = {
  /** Shown to the author */
  reason: string;
};
export type GeocodePrecision = 'address' | 'nearestNumber' | 'street' | 'place';
export type GeocodeResultDto = {
  label: string;
  lat: number;
  lon: number;
  area: AreaId;
  precision: GeocodePrecision;
};
export type GeocodeResultListDto = {
  /** Best first; empty for an unknown street */
  items: GeocodeResultDto[];
};
export type GeocodeQueryDto = {
  query: string;
};
