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
  /** `datedFirst` lists every dated plan, ended ones included, before the venues */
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
export type UploadPhotoApiResponse = /** status 201  */ PhotoDto;
export type UploadPhotoApiArg = {
  uploadPhotoDto: UploadPhotoDto;
};
export type GetPhotoVariantApiResponse = /** status 200  */ Blob;
export type GetPhotoVariantApiArg = {
  photoKey: string;
  width: number;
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
export type PhotoVariantDto = {
  /** Width in pixels */
  width: number;
  url: string;
};
export type PhotoDto = {
  photoKey: string;
  /** Width of the largest variant, in pixels */
  width: number;
  /** Height of the largest variant, in pixels */
  height: number;
  /** Base64 ThumbHash placeholder */
  thumbhash: string;
  /** WebP files, in ascending width */
  variants: PhotoVariantDto[];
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
export type UploadPhotoDto = {
  /** A JPEG, PNG or WebP image */
  file: Blob;
};
