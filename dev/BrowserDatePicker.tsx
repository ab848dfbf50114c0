import { useState, type ReactElement } from 'react';

import { PickerDialog } from '@/adapters/PickerDialog';
import type { DatePickerProps } from '@/services/datePicker';
import { radii, spacing, typography, useTheme } from '@/theme';

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [value, setValue] = useState(props.value);

  return (
    <PickerDialog
      title={props.title}
      onConfirm={() => props.onConfirm(value || props.value)}
      onCancel={props.onCancel}
    >
      <input
        data-testid="date-picker"
        aria-label={props.title}
        type={props.mode}
        value={value}
        min={props.minimumDay}
        max={props.maximumDay}
        onChange={(event) => setValue(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.controlBorder}`,
          borderRadius: radii.input,
          fontFamily: typography.heading.fontFamily,
          fontSize: typography.heading.fontSize,
          color: colors.text,
          background: colors.surface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </PickerDialog>
  );
}
