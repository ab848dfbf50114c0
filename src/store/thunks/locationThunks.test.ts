import { createFakeServices, type FakeServices } from '@test/support/fakeServices';
import { waitFor } from '@testing-library/react-native';

import { type AppStore, createAppStore } from '@/store/createStore';
import { appForegrounded } from '@/store/lifecycleActions';
import { selectIsLocationDenied, selectUserPosition } from '@/store/slices/locationSlice';

import { type LocationResult, locateUser } from './locationThunks';

let locationProvider: FakeServices['locationProvider'];
let store: AppStore;

beforeEach(async () => {
  const services = createFakeServices();
  locationProvider = services.locationProvider;
  store = createAppStore(services);
  await store.rehydration;
});

afterEach(() => store.dispose());

function requestPosition(): Promise<LocationResult> {
  return store.dispatch(locateUser({ canPrompt: true }));
}

it('stores the position rounded to three decimals', async () => {
  locationProvider.position = { lat: 39.461_49, lon: -0.372_51 };

  await requestPosition();

  expect(selectUserPosition(store.getState())).toEqual({ lat: 39.461, lon: -0.373 });
});

it.each([
  ['denied', { promptResult: 'denied' }],
  ['denied', { permission: 'blocked' }],
  ['noFix', { position: null }],
  ['outsideCity', { position: { lat: 40.4168, lon: -3.7038 } }],
])('reports %s and stores no position for %j', async (status, providerState) => {
  Object.assign(locationProvider, providerState);

  expect(await requestPosition()).toEqual({ status });
  expect(selectUserPosition(store.getState())).toBeNull();
});

it('keeps the last position when a later request gets no fix', async () => {
  await requestPosition();
  locationProvider.position = null;

  await requestPosition();

  expect(selectUserPosition(store.getState())).toEqual({ lat: 39.47, lon: -0.376 });
});

it('shows no prompt at start or on foreground', () => {
  store.dispatch(appForegrounded());

  expect(locationProvider.promptCount).toBe(0);
});

it('clears the position on foreground after the permission was revoked', async () => {
  await requestPosition();
  locationProvider.permission = 'blocked';

  store.dispatch(appForegrounded());

  await waitFor(() => expect(selectIsLocationDenied(store.getState())).toBe(true));
  expect(selectUserPosition(store.getState())).toBeNull();
});
