import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radii, spacing, useStyles, type Theme } from '@/theme';

interface PickerDialogProps {
  title: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The modal frame for a date picker that has no dialog of its own. */
export function PickerDialog({
  title,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<PickerDialogProps>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text variant="heading" role="heading" align="center">
            {title}
          </Text>
          <View style={styles.picker}>{children}</View>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('common.cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <Button label={t('common.done')} onPress={onConfirm} style={styles.action} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.backdrop,
    },
    // The inline iOS calendar is 320 points wide, so the dialog has no horizontal padding.
    dialog: {
      width: '100%',
      maxWidth: 352,
      gap: spacing.md,
      paddingTop: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    picker: { alignItems: 'center' },
    actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
    action: { flex: 1 },
  });
