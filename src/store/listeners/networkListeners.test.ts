import { generatedApi } from '@/store/api/api.generated';
import type { AppStore } from '@/store/createStore';
import { appForegrounded } from '@/store/lifecycleActions';
import { connectivityReported, selectIsServerReachable } from '@/store/slices/networkSlice';
import { FakeApi } from '@test/fakes/FakeApi';
import { flushPromises, startStore } from '@test/support/testStore';

import { SERVER_RETRY_INTERVAL_MS } from './networkListeners';

const { countPlans } = generatedApi.endpoints;

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

it.each<[string, (store: AppStore) => unknown]>([
  ['on return to the foreground', (store) => store.dispatch(appForegrounded())],
  [
    'on reconnection',
    (store) => {
      store.dispatch(connectivityReported(false));
      store.dispatch(connectivityReported(true));
    },
  ],
  ['after the retry interval', () => jest.advanceTimersByTime(SERVER_RETRY_INTERVAL_MS)],
])('repeats a query that could not reach the server %s', async (_name, triggerRefetch) => {
  const api = new FakeApi();
  const store = await startStore({ api });
  await store.dispatch(countPlans.initiate({}));
  api.setData('GET /plans/count', { planCount: 7 });

  triggerRefetch(store);
  await flushPromises();

  expect(countPlans.select({})(store.getState()).data).toEqual({ planCount: 7 });
});

it('treats a query that gets a 500 as an outage, so cached content gets the Retry banner', async () => {
  const store = await startStore({
    api: new FakeApi().setError('GET /plans/count', 500, 'INTERNAL_ERROR'),
  });

  await store.dispatch(countPlans.initiate({}));

  expect(selectIsServerReachable(store.getState())).toBe(false);
});
