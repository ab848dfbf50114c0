export const dates = {
  today: 'today',
  tomorrow: 'tomorrow',
  onDay: 'on {{day}}',
  untilDay: 'until {{day}}',
  atTime_one: 'at {{time}}',
  atTime_other: 'at {{time}}',
  fromTime_one: 'from {{time}}',
  fromTime_other: 'from {{time}}',
  untilTime_one: 'until {{time}}',
  untilTime_other: 'until {{time}}',
};
