import type { PlanCategory } from '@/store/api/api.generated';
import type { IconName } from '@/theme';

/** In display order. */
export const PLAN_CATEGORIES: PlanCategory[] = [
  'restaurant',
  'event',
  'market',
  'beach',
  'kids',
  'activity',
];

export const CATEGORY_ICONS: Record<PlanCategory, IconName> = {
  restaurant: 'restaurant',
  event: 'ticket',
  market: 'basket',
  beach: 'sunny',
  kids: 'balloon',
  activity: 'bicycle',
};
