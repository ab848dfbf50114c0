import type { StatCountsDto } from '@/store/api/api.generated';
import type { IconName } from '@/theme';

export type StatMetric = keyof StatCountsDto;

export const STAT_METRICS: readonly StatMetric[] = ['views', 'saves', 'calendarAdds'];

export const STAT_METRIC_ICONS: Record<StatMetric, IconName> = {
  views: 'eye-outline',
  saves: 'bookmark-outline',
  calendarAdds: 'calendar-outline',
};
