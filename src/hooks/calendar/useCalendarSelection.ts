import { useState } from 'react';

import { useToday } from '@/hooks/time/useNow';
import { addMonths, getFirstDay, getMonth } from '@/utils/calendar/monthGrid';

interface CalendarSelection {
  today: string;
  selectedDay: string;
  month: string;
  selectDay: (day: string) => void;
  selectToday: () => void;
  shiftMonth: (monthCount: number) => void;
}

export function useCalendarSelection(): CalendarSelection {
  const today = useToday();
  // Null follows the current day across midnight.
  const [pickedDay, setPickedDay] = useState<string | null>(null);
  const selectedDay = pickedDay ?? today;
  const month = getMonth(selectedDay);

  function shiftMonth(monthCount: number): void {
    const nextMonth = addMonths(month, monthCount);
    setPickedDay(nextMonth === getMonth(today) ? null : getFirstDay(nextMonth));
  }

  return {
    today,
    selectedDay,
    month,
    selectDay: setPickedDay,
    selectToday: () => setPickedDay(null),
    shiftMonth,
  };
}
