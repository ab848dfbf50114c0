import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, type PersistState } from 'redux-persist';

import { baseApi } from './api/baseApi';
import { accountPromptSlice } from './slices/accountPromptSlice';
import { collectionPickerSlice } from './slices/collectionPickerSlice';
import { DRAFTS_VERSION, draftsSlice } from './slices/draftsSlice';
import { filtersSlice } from './slices/filtersSlice';
import { locationSlice } from './slices/locationSlice';
import { networkSlice } from './slices/networkSlice';
import { planViewsSlice } from './slices/planViewsSlice';
import { remindersSlice } from './slices/remindersSlice';
import { sessionSlice } from './slices/sessionSlice';
import { settingsSlice } from './slices/settingsSlice';
import { unsentInputSlice } from './slices/unsentInputSlice';

/** Stores a slice under its own key, `persist:<name>`, which no cache version affects. */
function persistSlice<State>(
  slice: { name: string; reducer: Reducer<State> },
  options: { blacklist?: (keyof State & string)[]; version?: number } = {},
): Reducer<State & { _persist: PersistState }> {
  return persistReducer(
    // With a timeout, a slow read would rehydrate the initial state and overwrite the stored one.
    { key: slice.name, storage: AsyncStorage, timeout: 0, ...options },
    slice.reducer,
  );
}

export const rootReducer = combineReducers({
  [baseApi.reducerPath]: baseApi.reducer,
  accountPrompt: accountPromptSlice.reducer,
  collectionPicker: collectionPickerSlice.reducer,
  drafts: persistSlice(draftsSlice, { version: DRAFTS_VERSION }),
  filters: filtersSlice.reducer,
  location: locationSlice.reducer,
  network: persistSlice(networkSlice, { blacklist: ['isOnline', 'isServerReachable'] }),
  planViews: planViewsSlice.reducer,
  reminders: persistSlice(remindersSlice),
  session: persistSlice(sessionSlice),
  settings: persistSlice(settingsSlice, { blacklist: ['deviceLanguage'] }),
  unsentInput: unsentInputSlice.reducer,
});
