import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  isPadded?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ isPadded, onPress, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  return onPress ? (
    <Touchable {...viewProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    card: {
      ...shadows.card,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
    padded: { padding: spacing.lg },
  });
