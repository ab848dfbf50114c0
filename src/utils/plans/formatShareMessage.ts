import type { Language } from '@/i18n/language';
import type { OccurrenceDto, PlanDetailDto } from '@/store/api/api.generated';
import { groupWeeklyHours } from '@/utils/hours/weeklyHours';
import { buildPlanDeepLink } from '@/utils/links/deepLinks';
import { buildPlaceUrl } from '@/utils/links/mapsLinks';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { formatFullAddress } from './formatFullAddress';
import { formatOccurrenceSpan } from './formatOccurrenceSpan';

/** Dates are absolute, because the recipient may read the message on another day. */
export function formatShareMessage(
  plan: PlanDetailDto,
  occurrence: OccurrenceDto | null,
  now: Date,
  language: Language,
): string {
  const scheduleLines = occurrence
    ? [formatOccurrenceSpan(occurrence, now, language)]
    : groupWeeklyHours(plan.openingHours, language).map(
        (row) => `${row.weekdaysLabel}: ${row.hoursLabel}`,
      );

  return [
    plan.title,
    ...scheduleLines,
    formatPriceLabel(plan, language),
    formatFullAddress(plan),
    buildPlaceUrl(plan),
    '',
    `Eixim: ${buildPlanDeepLink(plan.id, occurrence?.id)}`,
  ].join('\n');
}
