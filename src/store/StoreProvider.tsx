import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';

import { useServices } from '@/services/ServicesContext';
import { createAppStore, type AppStore } from '@/store/createStore';
import { appForegrounded } from '@/store/lifecycleActions';
import { connectivityReported } from '@/store/slices/networkSlice';

interface StoreProviderProps {
  children: ReactNode;
}

/** Owns the store and feeds it system events. Renders nothing until the store is rehydrated. */
export function StoreProvider({ children }: StoreProviderProps): ReactNode {
  const services = useServices();
  const [rehydratedStore, setRehydratedStore] = useState<AppStore | null>(null);

  useEffect(() => {
    const store = createAppStore(services);
    void store.rehydration.then(() => setRehydratedStore(store));

    const unsubscribeFromNetwork = services.networkMonitor.subscribe((isOnline) => {
      store.dispatch(connectivityReported(isOnline));
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') store.dispatch(appForegrounded());
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      void store.dispose();
    };
  }, [services]);

  return rehydratedStore && <Provider store={rehydratedStore}>{children}</Provider>;
}
