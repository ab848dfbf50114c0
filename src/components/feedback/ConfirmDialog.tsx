import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { ConfirmOptions } from '@/hooks/ui/useConfirm';
import { radii, spacing, type Theme, useStyles } from '@/theme';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={() => onAnswer(false)}
    >
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={() => onAnswer(false)}
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.group}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </ScrollView>
          <View style={styles.group}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => onAnswer(true)}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="secondary"
              onPress={() => onAnswer(false)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    backdrop: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.screen,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      ...shadows.floating,
      width: '100%',
      maxWidth: 340,
      maxHeight: '85%',
      gap: spacing.xl,
      padding: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    group: { gap: spacing.sm },
  });
