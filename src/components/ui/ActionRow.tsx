import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { spacing } from '@/theme';

interface ActionRowProps {
  action: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Content with a button beside it. With large text, the button moves below the content. */
export function ActionRow({ action, style, children }: ActionRowProps): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, isLargeText && styles.stacked, style]}>
      <View style={styles.content}>{children}</View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  stacked: { flexDirection: 'column', alignItems: 'flex-end' },
  content: { width: '100%', flexShrink: 1 },
});
