import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';
import type { PlanPinDto } from '@/store/api/api.generated';
import { formatPriceLabel } from '@/utils/price/formatPriceLabel';

import { listCategoryCounts, type PinGroup } from './pinGroup';

/** What a screen reader says for a pin: "Event, 12 €". */
export function formatPinLabel(pin: PlanPinDto, language: Language): string {
  const t = i18n.getFixedT(language);
  return `${t(`plan.categories.${pin.category}`)}, ${formatPriceLabel(pin, language)}`;
}

/** What a screen reader says for a cluster: "3 plans: 2 events, 1 market. Free–9 €". */
export function formatClusterLabel(cluster: PinGroup, language: Language): string {
  const t = i18n.getFixedT(language);
  const total = t('map.planCount', { count: cluster.pins.length });
  const counts = listCategoryCounts(cluster).map(({ category, count }) =>
    t(`map.categoryCounts.${category}`, { count }),
  );
  return `${total}: ${counts.join(', ')}. ${formatPriceLabel(cluster, language)}`;
}
