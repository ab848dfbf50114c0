import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Text } from './Text';

interface LargeHeaderProps {
  title: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab screen. */
export function LargeHeader({ title, trailing }: LargeHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
});
