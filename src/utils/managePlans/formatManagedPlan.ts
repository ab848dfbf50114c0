import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { MyPlanDto } from '@/store/api/api.generated';
import { formatDateTime } from '@/utils/dates/formatDates';
import { getMadridDay } from '@/utils/dates/madridTime';
import { hasEnded } from '@/utils/editor/draftOccurrences';
import { getNextDayHours } from '@/utils/hours/weeklyHours';
import { formatScheduleLabel } from '@/utils/plans/formatScheduleLabel';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import type { ManagedPlan } from './managedPlans';

interface ManagedPlanLabels {
  title: string;
  status: string;
  /** The schedule, or a note about changes that the server lacks. */
  detail: string;
  price: string | undefined;
}

function formatSchedule(
  { occurrences, openingHours }: MyPlanDto,
  now: Date,
  language: Language,
): string {
  const nextStarts = occurrences
    .filter((occurrence) => !hasEnded(occurrence, now))
    .map(({ startsAt }) => Date.parse(startsAt));
  if (nextStarts.length > 0) return formatDateTime(Math.min(...nextStarts), now, language);

  const dayHours = getNextDayHours(openingHours, getMadridDay(now));
  return formatScheduleLabel({ occurrence: null, openStatus: null, dayHours }, now, language);
}

export function formatManagedPlan(
  { title, status, serverPlan, hasLocalChanges }: ManagedPlan,
  now: Date,
  language: Language,
): ManagedPlanLabels {
  const t = i18n.getFixedT(language);
  const isLiveWithEdit = serverPlan?.isLive && status !== 'published' && status !== 'archived';
  const labels = {
    title: title ?? t('managePlans.untitled'),
    status: isLiveWithEdit
      ? t(`managePlans.editStatuses.${status}`)
      : t(`managePlans.statuses.${status}`),
  };
  if (!serverPlan) return { ...labels, detail: t('managePlans.localOnly'), price: undefined };
  if (hasLocalChanges)
    return { ...labels, detail: t('managePlans.localChanges'), price: undefined };

  const { priceMin, priceMax } = serverPlan;
  return {
    ...labels,
    detail: formatSchedule(serverPlan, now, language),
    price: priceMin === null ? undefined : formatPriceLabel({ priceMin, priceMax }, language),
  };
}
