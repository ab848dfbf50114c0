import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { spacing } from '@/theme';

/** Fields side by side, or stacked with large text. Each takes `fieldRowStyles.field`. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();

  return (
    <View style={[fieldRowStyles.row, isLargeText && fieldRowStyles.wrapped]}>{children}</View>
  );
}

export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  field: { width: '100%', flexShrink: 1 },
});
