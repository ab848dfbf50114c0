import { Linking } from 'react-native';

import type { NotificationAccess } from './notifier';

/** Reports each deep link and pressed reminder while the app runs. Returns the unsubscribe function. */
export function subscribeToLinks(
  notificationAccess: NotificationAccess,
  listener: (url: string) => void,
): () => void {
  const linkSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
  const unsubscribeFromPresses = notificationAccess.subscribeToPresses(listener);
  return () => {
    linkSubscription.remove();
    unsubscribeFromPresses();
  };
}
