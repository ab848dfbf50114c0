import { roundCoordinate } from '../geocoding/position';
import type { PlanContent } from '../plans/plan-content';
import type { SavePlanDraftDto } from './dto/save-plan-draft.dto';

export interface DraftOccurrence {
  id: string;
  startsAt: string;
  endsAt: string | null;
}

export const REQUIRED_FIELDS = [
  'title',
  'category',
  'body',
  'recommendation',
  'language',
  'address',
  'lat',
  'lon',
  'area',
  'priceMin',
] as const;
type RequiredField = (typeof REQUIRED_FIELDS)[number];

/** The content of a submitted revision. */
export interface SubmittedContent extends PlanContent {
  occurrences: DraftOccurrence[];
}

/** The content of any revision. It is stored as JSON, so changing a field needs a migration. */
export type PlanDraft = Omit<SubmittedContent, RequiredField> & {
  [Field in RequiredField]: PlanContent[Field] | null;
};

/** Absent fields and empty texts become null. */
export function toPlanDraft(input: SavePlanDraftDto, occurrences: DraftOccurrence[]): PlanDraft {
  return {
    title: input.title || null,
    category: input.category ?? null,
    language: input.language ?? null,
    body: input.body || null,
    recommendation: input.recommendation || null,
    venueName: input.venueName || null,
    websiteUrl: input.websiteUrl ?? null,
    address: input.address || null,
    area: input.area ?? null,
    lat: input.lat ? roundCoordinate(input.lat) : null,
    lon: input.lon ? roundCoordinate(input.lon) : null,
    priceMin: input.priceMin ?? null,
    priceMax: input.priceMax ?? null,
    photoKeys: [...new Set(input.photoKeys)],
    occurrences: occurrences.map(({ id, startsAt, endsAt }) => ({ id, startsAt, endsAt })),
    openingHours: (input.openingHours ?? []).map((row) => ({ ...row })),
  };
}

export function omitOccurrences<Content extends PlanDraft>(
  content: Content,
  ids: string[],
): Content {
  return { ...content, occurrences: content.occurrences.filter(({ id }) => !ids.includes(id)) };
}
