import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';

/** Confirms whatever text replaces its value: `fireEvent.changeText(getByTestId('date-picker'), day)`. */
export function FakeDatePicker({ title, value, onConfirm }: DatePickerProps): ReactElement {
  return (
    <TextInput testID="date-picker" aria-label={title} value={value} onChangeText={onConfirm} />
  );
}
