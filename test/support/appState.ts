import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(status: AppStateStatus) => void>();

/** Makes React Native's AppState mock keep its listeners, so that tests can emit changes. */
export function installAppStateEmitter(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => listeners.forEach((listener) => listener(status)));
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}
