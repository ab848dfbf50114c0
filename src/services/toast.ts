import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

/** Shows a toast in `ToastHost`, replacing the current one. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'app',
    props: options,
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}
