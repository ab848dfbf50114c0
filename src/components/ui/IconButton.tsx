import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, type IconName, radii, sizes, type Theme, useStyles } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  'aria-selected'?: boolean;
  onPress: () => void;
  variant?: 'outlined' | 'floating' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'outlined',
  color,
  badgeCount = 0,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      {...touchableProps}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    floating: { ...shadows.floating, backgroundColor: colors.surface },
  });
