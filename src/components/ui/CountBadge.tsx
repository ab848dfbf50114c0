import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, type Theme, useStyles } from '@/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
}

/** A count on its parent's top right corner. The parent's accessible name must include it. */
export function CountBadge({ count }: CountBadgeProps): ReactElement | null {
  const styles = useStyles(createStyles);
  if (count === 0) return null;

  return (
    <View aria-hidden style={styles.badge}>
      <Text weight="extraBold" color="onPrimary" allowFontScaling={false} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -2,
      right: -2,
      minWidth: 18,
      height: 18,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.primary,
      pointerEvents: 'none',
    },
    count: { fontSize: 11, lineHeight: 14 },
  });
