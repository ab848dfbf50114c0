import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, type IconName, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The single action that a banner or a state view offers. */
export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends LabeledAction {
  color?: ColorName;
  icon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'link';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  icon,
  style,
  ...touchableProps
}: TextButtonProps): ReactElement {
  return (
    <Touchable {...touchableProps} onPress={() => onPress()} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="control" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
