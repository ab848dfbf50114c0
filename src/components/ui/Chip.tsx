import type { ReactElement } from 'react';

import { Button, type ButtonProps } from './Button';

interface ChipProps extends Omit<ButtonProps, 'variant' | 'size' | 'aria-selected'> {
  isSelected?: boolean;
}

export function Chip({ isSelected = false, ...buttonProps }: ChipProps): ReactElement {
  return (
    <Button
      {...buttonProps}
      size="small"
      variant={isSelected ? 'inverse' : 'secondary'}
      aria-selected={isSelected}
    />
  );
}
