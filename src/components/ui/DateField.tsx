import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { useToday } from '@/hooks/time/useNow';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/ServicesContext';
import { formatDay } from '@/utils/dates/formatDates';

import type { FieldProps } from './FieldFrame';
import { PressableField } from './PressableField';

const DEFAULT_TIME = '12:00';

interface DateFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
  value: string | null;
  onChange: (value: string) => void;
  minDay?: string;
  maxDay?: string;
  placeholder?: string;
  onClear?: () => void;
}

export function DateField({
  mode,
  value,
  onChange,
  minDay,
  maxDay,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const language = useLanguage();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const defaultValue = mode === 'time' ? DEFAULT_TIME : (minDay ?? today);

  function formatValue(): string | null {
    if (!value) return null;
    if (mode === 'time') return value;
    const isCurrentYear = value.slice(0, 4) === today.slice(0, 4);
    return formatDay(value, isCurrentYear ? 'short' : 'shortWithYear', language);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(pickedValue: string): void {
    setIsPickerOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PressableField {...fieldProps} valueLabel={formatValue()} onPress={openPicker} />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          title={fieldProps.label}
          value={value || defaultValue}
          minimumDay={minDay}
          maximumDay={maxDay}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
