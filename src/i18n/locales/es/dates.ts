import type { Translations } from '../en';

export const dates: Translations['dates'] = {
  today: 'hoy',
  tomorrow: 'mañana',
  onDay: 'el {{day}}',
  untilDay: 'hasta el {{day}}',
  atTime_one: 'a la {{time}}',
  atTime_other: 'a las {{time}}',
  fromTime_one: 'desde la {{time}}',
  fromTime_other: 'desde las {{time}}',
  untilTime_one: 'hasta la {{time}}',
  untilTime_other: 'hasta las {{time}}',
};
