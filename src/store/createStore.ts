import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import type { AppServices } from '@/services/appServices';
import { ResponseCache } from '@/services/responseCache';
import { TokenManager } from '@/services/tokenManager';

import { baseApi } from './api/baseApi';
import { appStarted } from './lifecycleActions';
import { addCacheListeners } from './listeners/cacheListeners';
import { addCollectionListeners } from './listeners/collectionListeners';
import { addCurrentUserListeners } from './listeners/currentUserListeners';
import { addDraftListeners } from './listeners/draftListeners';
import { addLanguageListeners } from './listeners/languageListeners';
import { addLocationListeners } from './listeners/locationListeners';
import { addNetworkListeners } from './listeners/networkListeners';
import { addSearchListeners } from './listeners/searchListeners';
import { addReminderListeners } from './listeners/reminderListeners';
import { addSessionListeners } from './listeners/sessionListeners';
import { rootReducer } from './rootReducer';
import type { StoreServices } from './storeServices';
import type { AppDispatch, RootState } from './storeTypes';

export interface AppStore extends Store<RootState> {
  dispatch: AppDispatch;
  /** Resolves once the persisted slices are loaded and `appStarted` has been dispatched. */
  rehydration: Promise<void>;
  /** Stops the store's listeners, requests and timers, and writes the pending changes. */
  dispose: () => Promise<void>;
}

const LISTENER_REGISTRATIONS = [
  addSessionListeners,
  addCurrentUserListeners,
  addCacheListeners,
  addLanguageListeners,
  addLocationListeners,
  addNetworkListeners,
  addCollectionListeners,
  addReminderListeners,
  addSearchListeners,
  addDraftListeners,
];

export function createAppStore(services: AppServices): AppStore {
  const extra: StoreServices = {
    ...services,
    responseCache: new ResponseCache(),
    tokenManager: new TokenManager(services.tokenStorage, services.httpClient),
  };

  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, StoreServices>({
    extra,
  });
  for (const addListeners of LISTENER_REGISTRATIONS)
    addListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse the whole state, thousands of pins included, per action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });

  const persistor = persistStore(store);
  const rehydration = new Promise<void>((resolve) => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) resolve();
    });
  }).then(() => {
    store.dispatch(appStarted());
  });

  async function disposeStore(): Promise<void> {
    listenerMiddleware.clearListeners();
    store.dispatch(baseApi.util.resetApiState());
    await persistor.flush();
  }

  return { ...store, rehydration, dispose: disposeStore };
}
