import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing, useTheme } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<TouchableProps, 'children'> {
  background: ColorName;
  border: ColorName;
  isFloating?: boolean;
  children: ReactNode;
}

/** The shape of chips and small buttons: 38 points high, inside a full-size touch target. */
export function Pill({
  background,
  border,
  isFloating,
  children,
  style,
  ...touchableProps
}: PillProps): ReactElement {
  const { colors, shadows } = useTheme();
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };

  return (
    <Touchable style={[styles.touchTarget, style]} {...touchableProps}>
      <View style={[styles.pill, colorStyle, isFloating && shadows.card]}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
