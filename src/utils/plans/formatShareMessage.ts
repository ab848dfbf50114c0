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
  language: Language,
): string {
  return [
    plan.title,
    ...formatScheduleLines(plan, occurrence, language),
    formatPriceLabel(plan, language),
    formatFullAddress(plan),
    buildPlaceUrl(plan),
    '',
    `Eixim: ${buildPlanDeepLink(plan.id, occurrence?.id)}`,
  ].join('\n');
}

function formatScheduleLines(
  plan: PlanDetailDto,
  occurrence: OccurrenceDto | null,
  language: Language,
): string[] {
  if (occurrence) {
    const { dayLabel, timeLabel } = formatOccurrenceSpan(occurrence, 'longWithYear', language);
    return [`${dayLabel} · ${timeLabel}`];
  }
  return groupWeeklyHours(plan.openingHours, language).map(
    ({ weekdaysLabel, hoursLabel }) => `${weekdaysLabel}: ${hoursLabel}`,
  );
}
