import { AppState, type NativeEventSubscription } from 'react-native';

import { MINUTE_MS } from '@/utils/dates/madridTime';

const listeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

/** Returns the start of the current minute in epoch milliseconds. */
export function getCurrentMinute(): number {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/**
 * Calls listener at the start of every minute, and on app state changes because timers are
 * suspended in the background. All listeners share one timer.
 */
export function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    scheduleNextTick();
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
  }
  listeners.add(listener);

  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearTimeout(tickTimer);
      appStateSubscription?.remove();
    }
  };
}

function scheduleNextTick(): void {
  clearTimeout(tickTimer);
  tickTimer = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners(): void {
  scheduleNextTick();
  listeners.forEach((listener) => listener());
}
