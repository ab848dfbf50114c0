/**
 * A modal picker that is open while it is mounted. Values are wall-clock strings with no time zone:
 * `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode.
 */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: string;
  minimumDay?: string;
  maximumDay?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
