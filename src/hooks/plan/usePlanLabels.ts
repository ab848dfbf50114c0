import { useTranslation } from 'react-i18next';

import { getAreaName } from '@/constants/areas';
import { useNow } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import type { PlanSummaryDto } from '@/store/api/api.generated';
import { formatDistance } from '@/utils/numbers/formatNumbers';
import { formatScheduleLabel } from '@/utils/plans/formatScheduleLabel';
import { getOccurrencePhase } from '@/utils/plans/occurrences';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

interface PlanLabels {
  schedule: string;
  hasEnded: boolean;
  price: string;
  area: string;
  distance: string | undefined;
  accessibilityLabel: string;
}

/** Formats the texts of a plan's card. scheduleLabel replaces the default schedule line. */
export function usePlanLabels(plan: PlanSummaryDto, scheduleLabel?: string): PlanLabels {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();

  const schedule = scheduleLabel ?? formatScheduleLabel(plan, now, language);
  const price = formatPriceLabel(plan, language);
  const category = t(`plan.categories.${plan.category}`);
  const distance =
    plan.distanceMeters === undefined ? undefined : formatDistance(plan.distanceMeters, language);

  return {
    schedule,
    hasEnded: plan.occurrence !== null && getOccurrencePhase(plan.occurrence, now) === 'ended',
    price,
    area: getAreaName(plan.area),
    distance,
    accessibilityLabel: [plan.title, schedule, price, category, plan.creator?.displayName, distance]
      .filter(Boolean)
      .join(', '),
  };
}
