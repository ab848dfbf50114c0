import type { Translations } from '../en';

export const dates: Translations['dates'] = {
  today: 'hui',
  tomorrow: 'demà',
  onDay: 'el {{day}}',
  untilDay: 'fins al {{day}}',
  atTime_one: 'a la {{time}}',
  atTime_other: 'a les {{time}}',
  fromTime_one: 'des de la {{time}}',
  fromTime_other: 'des de les {{time}}',
  untilTime_one: 'fins a la {{time}}',
  untilTime_other: 'fins a les {{time}}',
};
