import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStore, type AppStore } from '@/store/createStore';
import type { SignInResultDto } from '@/store/api/api.generated';
import { startSession } from '@/store/thunks/sessionThunks';
import { FakeApi } from '@test/fakes/FakeApi';

import { createFakeServices, type FakeServices } from './fakeServices';

interface TestStoreOptions {
  api?: FakeApi;
  /** Pass the same services again to restart the app on the same phone. */
  phone?: FakeServices;
  /** Signs in once the store has started. */
  session?: SignInResultDto;
}

let runningStore: AppStore | undefined;

async function stopStore(): Promise<void> {
  await flushPromises();
  await runningStore?.dispose();
  runningStore = undefined;
}

afterEach(stopStore);

/** Starts the store without any UI, after stopping the previous one. */
export async function startStore({
  api = new FakeApi(),
  phone = createFakeServices(),
  session,
}: TestStoreOptions = {}): Promise<AppStore> {
  await stopStore();
  api.interceptRequests(phone.httpClient);
  runningStore = createAppStore(phone);
  await runningStore.rehydration;
  if (session) await runningStore.dispatch(startSession(session));
  await flushPromises();
  return runningStore;
}

/** Resolves after all pending promise callbacks, which is all that the in-memory fakes need. */
export function flushPromises(): Promise<void> {
  return jest.requireActual('node:timers/promises').setImmediate();
}

/** Returns every key and value of AsyncStorage as one string. */
export async function readStoredText(): Promise<string> {
  await flushPromises();
  return String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
