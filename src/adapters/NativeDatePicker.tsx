import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Language } from '@/i18n/language';
import { useLanguage } from '@/i18n/useLanguage';
import type { DatePickerProps } from '@/services/datePicker';
import { useTheme } from '@/theme';

import { PickerDialog } from './PickerDialog';

type PickerMode = DatePickerProps['mode'];

interface NativePickerOptions {
  mode: PickerMode;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

/** Locales with the 24-hour clock and weeks that start on Monday. */
const IOS_LOCALES: Record<Language, string> = { en: 'en-GB', es: 'es-ES', ca: 'ca-ES' };
const MONDAY = 1;

export function NativeDatePicker(props: DatePickerProps): ReactElement {
  const Picker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
  // The library throws when the minimum is after the maximum.
  const minimumDay = props.minimumDay && clampDay(props.minimumDay, undefined, props.maximumDay);
  // iOS displays the nearest allowed day for a value out of range, but does not report that change.
  const value = clampDay(props.value, minimumDay, props.maximumDay);

  return <Picker {...props} value={value} minimumDay={minimumDay} />;
}

function clampDay(day: string, minimumDay?: string, maximumDay?: string): string {
  if (minimumDay && day < minimumDay) return minimumDay;
  return maximumDay && day > maximumDay ? maximumDay : day;
}

function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...createPickerOptions(props),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => openDialog(), []);

  return null;
}

function IosDatePicker(props: DatePickerProps): ReactElement {
  const { mode, title, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const language = useLanguage();
  const [value, setValue] = useState(props.value);

  return (
    <PickerDialog title={title} onConfirm={() => onConfirm(value)} onCancel={onCancel}>
      <DateTimePicker
        {...createPickerOptions({ ...props, value })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={IOS_LOCALES[language]}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setValue(formatPickerValue(mode, date))}
      />
    </PickerDialog>
  );
}

/** The picker runs in UTC, which has no clock changes, so it can show every wall-clock value. */
function createPickerOptions({
  mode,
  value,
  minimumDay,
  maximumDay,
}: DatePickerProps): NativePickerOptions {
  return {
    mode,
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: minimumDay ? new Date(`${minimumDay}T12:00:00Z`) : undefined,
    maximumDate: maximumDay ? new Date(`${maximumDay}T12:00:00Z`) : undefined,
    timeZoneName: 'UTC',
  };
}

function formatPickerValue(mode: PickerMode, date: Date): string {
  const timestamp = date.toISOString();
  return mode === 'date' ? timestamp.slice(0, 10) : timestamp.slice(11, 16);
}
