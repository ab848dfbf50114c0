import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme';
import { LINE_HEIGHT_RATIO } from '@/utils/clustering/markerSize';

interface MarkerTextProps {
  children: string;
  /** Already multiplied by the font scale: Android's own scaling is not linear, so it is off. */
  fontSize: number;
  weight: 'semiBold' | 'bold';
  color: ColorName;
}

export function MarkerText({ fontSize, ...textProps }: MarkerTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      numberOfLines={1}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO, userSelect: 'none' }}
    />
  );
}
