import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

/** Fields side by side. Each takes `fieldRowStyles.field` for an equal width. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={fieldRowStyles.row}>{children}</View>;
}

export const fieldRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});
