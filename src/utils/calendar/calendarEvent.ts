import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { CITY_TIME_ZONE, type Instant } from '@/utils/dates/madridTime';
import { buildPlanDeepLink } from '@/utils/links/deepLinks';
import { formatFullAddress } from '@/utils/plans/formatFullAddress';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  location: string;
  notes: string;
  url: string;
}

/** An occurrence, or a visit to a venue, which has no id. */
export interface EventSpan {
  id?: string;
  startsAt: Instant;
  effectiveEndsAt: Instant;
}

type EventIdentity = Pick<CalendarEvent, 'title' | 'startsAt' | 'location'>;

export function buildCalendarEvent(
  plan: PlanDetailDto,
  span: EventSpan,
  language: Language,
): CalendarEvent {
  const t = i18n.getFixedT(language);
  const url = buildPlanDeepLink(plan.id, span.id);
  const priceLine = t('calendar.add.eventPrice', { price: formatPriceLabel(plan, language) });

  return {
    title: plan.title,
    startsAt: new Date(span.startsAt),
    endsAt: new Date(span.effectiveEndsAt),
    timeZone: CITY_TIME_ZONE,
    location: formatFullAddress(plan),
    // The notes repeat url, because Android events have no URL field.
    notes: [priceLine, plan.websiteUrl, url].filter(Boolean).join('\n'),
    url,
  };
}

export function isSameCalendarEvent(first: EventIdentity, second: EventIdentity): boolean {
  return (
    first.title === second.title &&
    first.location === second.location &&
    first.startsAt.getTime() === second.startsAt.getTime()
  );
}
