import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusiveTask } from '@/hooks/ui/useExclusiveTask';
import { useLanguage } from '@/i18n/useLanguage';
import type { AddEventResult, DeviceCalendar } from '@/services/deviceCalendar';
import { playLightHaptic } from '@/services/haptics';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/services/toast';
import type { PlanDetailDto } from '@/store/api/api.generated';
import { useAppDispatch } from '@/store/hooks';
import { reportPlanEvent } from '@/store/thunks/planEventThunks';
import {
  buildCalendarEvent,
  type CalendarEvent,
  type EventSpan,
} from '@/utils/calendar/calendarEvent';

export type ExportFailure = 'denied' | 'blocked' | 'noWritableCalendar' | 'writeFailed';

interface CalendarExport {
  failure: ExportFailure | null;
  isExporting: boolean;
  exportEvent: (span: EventSpan) => Promise<void>;
}

async function addEventWithPermission(
  deviceCalendar: DeviceCalendar,
  event: CalendarEvent,
): Promise<AddEventResult | ExportFailure> {
  try {
    const permission = await deviceCalendar.requestPermission();
    if (permission === 'granted') {
      return await deviceCalendar.addEvent(event);
    }
    return permission === 'blocked' ? 'blocked' : 'denied';
  } catch {
    return 'writeFailed';
  }
}

export function useCalendarExport(plan: PlanDetailDto, onExported: () => void): CalendarExport {
  const { t } = useTranslation();
  const language = useLanguage();
  const { deviceCalendar } = useServices();
  const dispatch = useAppDispatch();
  const runExclusively = useExclusiveTask();
  const [failure, setFailure] = useState<ExportFailure | null>(null);
  const [isExporting, setIsExporting] = useState(false);

  useEffect(() => {
    void deviceCalendar.getPermission().then((permission) => {
      if (permission === 'blocked') {
        setFailure('blocked');
      }
    });
  }, [deviceCalendar]);

  async function exportEvent(span: EventSpan): Promise<void> {
    setIsExporting(true);
    const event = buildCalendarEvent(plan, span, language);
    const result = await addEventWithPermission(deviceCalendar, event);
    setIsExporting(false);

    if (result !== 'added' && result !== 'alreadyAdded') {
      setFailure(result);
      return;
    }
    if (result === 'added') {
      playLightHaptic();
      dispatch(reportPlanEvent(plan.id, 'calendarAdd'));
    }
    showToast({ message: t(`calendar.add.${result}`), tone: 'success' });
    onExported();
  }

  return { failure, isExporting, exportEvent: (span) => runExclusively(() => exportEvent(span)) };
}
