import { appForegrounded } from '@/store/lifecycleActions';
import { connectivityReported } from '@/store/slices/networkSlice';
import { selectCurrentUser, signedOut } from '@/store/slices/sessionSlice';
import { selectInstallationId } from '@/store/slices/settingsSlice';
import { startSession } from '@/store/thunks/sessionThunks';
import { createSession, createTokens } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { createFakeServices } from '@test/support/fakeServices';
import { flushPromises, readStoredText, startStore } from '@test/support/testStore';

describe('launch', () => {
  it('restores the session without a network', async () => {
    const phone = createFakeServices();
    const session = createSession();
    await startStore({ phone, session });

    const store = await startStore({ phone });

    expect(selectCurrentUser(store.getState())).toEqual(session.user);
  });

  it('deletes the tokens that a previous installation left in the keychain', async () => {
    const phone = createFakeServices();
    phone.tokenStorage.tokens = createTokens();

    await startStore({ phone });

    expect(phone.tokenStorage.tokens).toBeNull();
  });

  it('signs out a user restored from a backup without their tokens', async () => {
    await startStore({ session: createSession() });
    const api = new FakeApi().setError('GET /me', 401, 'UNAUTHENTICATED');

    const store = await startStore({ api, phone: createFakeServices() });

    expect(selectCurrentUser(store.getState())).toBeNull();
  });

  it('keeps the session while the keychain is locked', async () => {
    const phone = createFakeServices();
    await startStore({ phone, session: createSession() });
    phone.tokenStorage.readTokens = () => Promise.reject(new Error('The keychain is locked'));
    const api = new FakeApi().setError('GET /me', 401, 'UNAUTHENTICATED');

    const store = await startStore({ api, phone });

    expect(selectCurrentUser(store.getState())).not.toBeNull();
  });

  it('keeps the installation id', async () => {
    const firstId = selectInstallationId((await startStore()).getState());

    const store = await startStore();

    expect(selectInstallationId(store.getState())).toBe(firstId);
  });
});

describe('sign-in', () => {
  it('writes no token to AsyncStorage', async () => {
    const session = createSession();
    const store = await startStore({ session });

    await store.dispose();

    const storedText = await readStoredText();
    expect(storedText).toContain(session.user.id);
    expect(storedText).not.toContain(session.refreshToken);
  });

  it('registers the installation id as the device token', async () => {
    const api = new FakeApi();
    const store = await startStore({ api });
    const route = `PUT /me/device-tokens/${selectInstallationId(store.getState())}`;
    api.setData(route, '');

    await store.dispatch(startSession(createSession()));
    await flushPromises();

    expect(api.getRequests(route).map(({ data }) => JSON.parse(data))).toEqual([
      { platform: 'ios' },
    ]);
  });

  it('repeats a failed registration in the foreground', async () => {
    const api = new FakeApi();
    const store = await startStore({ api, session: createSession() });

    store.dispatch(appForegrounded());
    await flushPromises();

    const route = `PUT /me/device-tokens/${selectInstallationId(store.getState())}`;
    expect(api.getRequests(route)).toHaveLength(2);
  });
});

describe('sign-out while offline', () => {
  it('deletes the tokens at once', async () => {
    const phone = createFakeServices();
    const store = await startStore({ phone, session: createSession() });
    store.dispatch(connectivityReported(false));

    store.dispatch(signedOut('requested'));
    await flushPromises();

    expect(phone.tokenStorage.tokens).toBeNull();
  });

  it('revokes the session on reconnection', async () => {
    const api = new FakeApi().setData('POST /auth/sign-out', '');
    const session = createSession();
    const store = await startStore({ api, session });
    store.dispatch(connectivityReported(false));
    store.dispatch(signedOut('requested'));
    await flushPromises();

    store.dispatch(connectivityReported(true));
    await flushPromises();

    const bodies = api.getRequests('POST /auth/sign-out').map(({ data }) => JSON.parse(data));
    expect(bodies).toEqual([{ refreshToken: session.refreshToken }]);
  });
});
