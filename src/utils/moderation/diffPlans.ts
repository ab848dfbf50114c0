import { getAreaName } from '@/constants/areas';
import { i18n } from '@/i18n/i18n';
import { type Language, LANGUAGE_NAMES } from '@/i18n/language';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { diffOccurrences, diffOpeningHours } from './diffSchedule';
import type { PlanChange } from './planChange';

function hasDifference({ type, before, after }: PlanChange): boolean {
  switch (type) {
    case 'position':
      return before.lat !== after.lat || before.lon !== after.lon;
    case 'photos':
      return (
        before.length !== after.length ||
        before.some(({ photoKey }, index) => photoKey !== after[index].photoKey)
      );
    default:
      return before !== after;
  }
}

/** Lists every public difference between two versions of a plan, with labels in `language`. */
export function diffPlans(
  livePlan: PlanDetailDto,
  proposedPlan: PlanDetailDto,
  now: Date,
  language: Language,
): PlanChange[] {
  const t = i18n.getFixedT(language);
  const labels = t('moderation.fields', { returnObjects: true });

  function compareField<Type extends PlanChange['type'], Value>(
    type: Type,
    label: string,
    getValue: (plan: PlanDetailDto) => Value,
  ): { type: Type; label: string; before: Value; after: Value } {
    return { type, label, before: getValue(livePlan), after: getValue(proposedPlan) };
  }

  const headlineFields = [
    compareField('value', labels.title, (plan) => plan.title),
    compareField('value', labels.category, (plan) => t(`plan.categories.${plan.category}`)),
    compareField('value', labels.price, (plan) => formatPriceLabel(plan, language)),
  ];
  const detailFields = [
    compareField('value', labels.venueName, (plan) => plan.venueName),
    compareField('value', labels.address, (plan) => plan.address),
    compareField('value', labels.area, (plan) => getAreaName(plan.area)),
    compareField('position', labels.position, (plan) => plan),
    compareField('value', labels.websiteUrl, (plan) => plan.websiteUrl),
    compareField('value', labels.language, (plan) => LANGUAGE_NAMES[plan.language]),
    compareField('text', labels.recommendation, (plan) => plan.recommendation),
    compareField('text', labels.body, (plan) => plan.body),
    compareField('photos', labels.photos, (plan) => plan.photos),
  ];

  return [
    ...headlineFields.filter(hasDifference),
    ...diffOccurrences(livePlan.occurrences, proposedPlan.occurrences, now, language),
    ...diffOpeningHours(livePlan.openingHours, proposedPlan.openingHours, language),
    ...detailFields.filter(hasDifference),
  ];
}
