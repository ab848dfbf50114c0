import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorName, type IconName, radii, sizes, type Theme, useStyles } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  'aria-selected'?: boolean;
  onPress: () => void;
  /** `floating` lies on a map or a large photo, and `overlay`, a smaller disc, on a card's photo. */
  variant?: 'outlined' | 'floating' | 'overlay' | 'plain';
  color?: ColorName;
  badgeCount?: number;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'outlined',
  color,
  badgeCount = 0,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      {...touchableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <View style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        {isLoading ? <Spinner /> : <Icon name={icon} color={color} />}
      </View>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    button: { width: sizes.touchTarget, height: sizes.touchTarget },
    disc: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    overlay: { margin: 3, backgroundColor: colors.surface },
    floating: { ...shadows.floating, backgroundColor: colors.surface },
  });
