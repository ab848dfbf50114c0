import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';

interface ListGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of `ListRow`s. */
export function ListGroup({ children, style }: ListGroupProps): ReactElement {
  return <Card style={[styles.group, style]}>{children}</Card>;
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
