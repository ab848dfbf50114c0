import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { ToastOptions } from '@/services/toast';
import { radii, spacing, type Theme, useStyles } from '@/theme';

/** Clears the tab bar with its raised button, and the footer of a screen or sheet. */
const BOTTOM_OFFSET = 92;
const TONE_ICONS = {
  success: 'checkmark-circle',
  error: 'alert-circle',
  info: 'information-circle',
} as const;

function ToastMessage({ message, tone = 'info', action }: ToastOptions): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={tone === 'error' ? 'primaryOnInverse' : 'onInverse'} />
      <Text role="alert" variant="control" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color="primaryOnInverse"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Renders the toasts of `showToast`. Mount it after the sheets' provider, so that it is on top. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <Toast
      type="app"
      config={toastConfig}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : 220 }}
    />
  );
}

const createStyles = ({ colors, shadows }: Theme) =>
  StyleSheet.create({
    toast: {
      ...shadows.floating,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      marginHorizontal: spacing.screen,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
      backgroundColor: colors.inverse,
    },
    message: { flex: 1, paddingVertical: spacing.lg },
  });
