import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type ColorName, type IconName, useTheme } from '@/theme';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A color value, such as a category color. It takes precedence over `color`. */
  tintColor?: string;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. The control that contains it provides the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'text',
  tintColor,
  style,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tintColor ?? colors[color]}
      style={style}
    />
  );
}
