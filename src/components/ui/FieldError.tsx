import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="critical" style={styles.icon} />
      <Text role="alert" variant="label" color="critical" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { marginTop: 1 },
  message: { flexShrink: 1 },
});
