import type { ReactElement, ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
// React Native's own ScrollView loses its gesture to an enclosing bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '@/theme';

interface ChipRowProps {
  /** Extends the row over its parent's screen margin, so that chips scroll to the edge. */
  isFullBleed?: boolean;
  children: ReactNode;
  ref?: Ref<ScrollView>;
  style?: StyleProp<ViewStyle>;
}

export function ChipRow({ isFullBleed, children, ref, style }: ChipRowProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isFullBleed && styles.fullBleed, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  fullBleed: { marginHorizontal: -spacing.screen },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.screen },
});
