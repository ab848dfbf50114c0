import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, type IconName, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon } from './Icon';
import { Pill } from './Pill';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary', border: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  destructive: { foreground: 'onPrimary', background: 'critical', border: 'critical' },
  inverse: { foreground: 'onInverse', background: 'inverse', border: 'inverse' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  iconColor?: ColorName;
  /** Adds a shadow to a small button that lies on a map or photo. */
  isFloating?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-selected'?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconColor,
  isFloating,
  isLoading = false,
  disabled = false,
  style,
  ...ariaProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';
  const touchableProps = {
    ...ariaProps,
    'aria-label': ariaProps['aria-label'] ?? label,
    'aria-busy': isLoading,
    disabled: disabled || isLoading,
    onPress: () => onPress(),
  };
  const content = (
    <>
      {isLoading && <Spinner color={foreground} style={isSmall && styles.smallSpinner} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? 16 : 19} color={iconColor ?? foreground} />
      )}
      <Text
        variant={isSmall ? 'control' : 'button'}
        color={foreground}
        align="center"
        numberOfLines={isSmall ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (isSmall) {
    return (
      <Pill
        {...touchableProps}
        background={background}
        border={border}
        isFloating={isFloating}
        style={style}
      >
        {content}
      </Pill>
    );
  }

  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Touchable {...touchableProps} style={[styles.largeButton, colorStyle, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  largeButton: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
  // The native spinner is 20 points wide. Scaled to the icon's size, it keeps the button's width.
  smallSpinner: { width: 16, height: 16, transform: [{ scale: 0.8 }] },
});
