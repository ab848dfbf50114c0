import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

// 02:30 on this day does not exist in Madrid, and must still reach the form unchanged.
const PICKED_DATE = new Date('2027-03-28T02:30:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['date', '2027-01-15', '2027-03-28'],
  ['time', '10:00', '02:30'],
] as const)('in %s mode', (mode, value, expectedValue) => {
  const props = { mode, value, title: 'Start', onCancel: jest.fn() };

  it('confirms the picked value with Done on iOS', () => {
    const onConfirm = jest.fn();
    render(<NativeDatePicker {...props} onConfirm={onConfirm} />);

    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', CHANGE_EVENT, PICKED_DATE);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });

  it("confirms the value of Android's dialog", () => {
    const onConfirm = jest.fn();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(({ onValueChange }) => onValueChange?.(CHANGE_EVENT, PICKED_DATE));

    render(<NativeDatePicker {...props} onConfirm={onConfirm} />);

    expect(onConfirm).toHaveBeenCalledWith(expectedValue);
  });
});

describe('with limits', () => {
  it.each([
    ['a value before the minimum', '2027-01-01', '2027-02-01', '2027-02-01'],
    ['a value after the maximum', '2027-04-01', '2027-02-01', '2027-03-01'],
    ['a minimum after the maximum', '2027-03-05', '2027-03-05', '2027-03-01'],
  ])('confirms the nearest allowed day for %s', (_description, value, minimumDay, expectedDay) => {
    const onConfirm = jest.fn();
    render(
      <NativeDatePicker
        mode="date"
        title="End"
        value={value}
        minimumDay={minimumDay}
        maximumDay="2027-03-01"
        onConfirm={onConfirm}
        onCancel={jest.fn()}
      />,
    );

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith(expectedDay);
  });
});
