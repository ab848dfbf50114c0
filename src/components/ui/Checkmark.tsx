import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, type Theme, useStyles } from '@/theme';

import { Icon } from './Icon';

interface CheckmarkProps {
  isChecked: boolean;
}

/** A decorative check. The row that contains it provides the role and the checked state. */
export function Checkmark({ isChecked }: CheckmarkProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.circle, isChecked ? styles.checked : styles.unchecked]}>
      {isChecked && <Icon name="checkmark-sharp" size={16} color="onPrimary" />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    checked: { backgroundColor: colors.primary },
    unchecked: { borderWidth: 2, borderColor: colors.controlBorder },
  });
