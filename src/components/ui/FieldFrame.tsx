import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Theme, useStyles } from '@/theme';

import { FieldError } from './FieldError';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no `error`. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldFrameProps extends Omit<FieldProps, 'label'> {
  isFocused?: boolean;
  children: ReactNode;
}

/** The border of a form field, with its error or hint below. */
export function FieldFrame({
  error,
  hint,
  isFocused,
  children,
  style,
}: FieldFrameProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.field, style]}>
      <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {children}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      minHeight: sizes.field,
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.input,
      backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.critical },
    hint: { paddingHorizontal: spacing.xs },
  });
