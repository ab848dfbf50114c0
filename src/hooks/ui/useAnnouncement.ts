import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Makes screen readers speak `message` when it appears or changes. `aria-live` does not do that:
 * iOS has no live regions, and `Text` ignores the prop on Android too.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
