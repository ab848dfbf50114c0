import { connectivityReported, selectIsServerReachable } from '@/store/slices/networkSlice';
import { selectCurrentUser, signedOut } from '@/store/slices/sessionSlice';
import { startSession } from '@/store/thunks/sessionThunks';
import { createSession, createTokens } from '@test/factories/session';
import { createErrorResponse, FakeApi, type FakeResponse } from '@test/fakes/FakeApi';
import { createFakeServices } from '@test/support/fakeServices';
import { flushPromises, startStore } from '@test/support/testStore';

import { generatedApi } from './api.generated';

const { countPlans, createCollection, listBlocks, verifySignInCode } = generatedApi.endpoints;
const NEW_COLLECTION = { collectionNameDto: { name: 'Weekend' } };

function createExpiredSession(): ReturnType<typeof createSession> {
  return createSession({}, createTokens({ expiresInSeconds: -1 }));
}

describe('requests', () => {
  it('repeats the key of an array parameter', async () => {
    const api = new FakeApi();
    const phone = createFakeServices();
    const store = await startStore({ api, phone });

    await store.dispatch(countPlans.initiate({ category: ['beach', 'kids'] }));

    const [request] = api.getRequests('GET /plans/count');
    expect(phone.httpClient.getUri(request)).toContain('?category=beach&category=kids');
  });

  it("sends no token with a member's public request", async () => {
    const api = new FakeApi();
    const store = await startStore({ api, session: createSession() });

    await store.dispatch(countPlans.initiate({}));

    expect(api.getRequests('GET /plans/count')[0].headers.Authorization).toBeUndefined();
  });

  it('blocks a write while offline without sending it', async () => {
    const api = new FakeApi().setData('POST /collections', {});
    const store = await startStore({ api, session: createSession() });
    store.dispatch(connectivityReported(false));

    const { error } = await store.dispatch(createCollection.initiate(NEW_COLLECTION));

    expect(error).toMatchObject({ code: 'OFFLINE' });
    expect(api.getRequests('POST /collections')).toHaveLength(0);
  });

  it.each<[string, FakeResponse]>([
    ['a 503', createErrorResponse(503, 'SERVICE_UNAVAILABLE')],
    ["a proxy's error page", { status: 502, data: '<html>Bad Gateway</html>' }],
    ["a captive portal's page", { status: 200, data: '<html>Hotel Wi-Fi</html>' }],
  ])('treats %s as an unreachable server', async (_name, response) => {
    const store = await startStore({
      api: new FakeApi().setHandler('GET /plans/count', () => response),
    });

    const { data } = await store.dispatch(countPlans.initiate({}));

    expect(data).toBeUndefined();
    expect(selectIsServerReachable(store.getState())).toBe(false);
  });
});

describe('token refresh', () => {
  it('repeats a request whose seemingly valid token the API refuses', async () => {
    const newTokens = createTokens();
    const api = new FakeApi()
      .setData('POST /auth/refresh', newTokens)
      .setHandler('GET /me/blocks', ({ headers }) =>
        headers.Authorization === `Bearer ${newTokens.accessToken}`
          ? { status: 200, data: { items: [] } }
          : createErrorResponse(401, 'UNAUTHENTICATED'),
      );
    const store = await startStore({ api, session: createSession() });

    const { data } = await store.dispatch(listBlocks.initiate());

    expect(data).toEqual({ items: [] });
  });

  it('stores the rotated tokens', async () => {
    const newTokens = createTokens();
    const api = new FakeApi().setData('POST /auth/refresh', newTokens);
    const phone = createFakeServices();

    await startStore({ api, phone, session: createExpiredSession() });

    expect(phone.tokenStorage.tokens).toEqual(newTokens);
  });

  it.each<[string, FakeResponse | null]>([
    ['a dropped connection', null],
    ['a 429', createErrorResponse(429, 'TOO_MANY_REQUESTS')],
    ['a 500', createErrorResponse(500, 'INTERNAL_ERROR')],
    ['a 503', createErrorResponse(503, 'SERVICE_UNAVAILABLE')],
    ["a proxy's 401 page", { status: 401, data: '<html>Log in</html>' }],
    ["a captive portal's page", { status: 200, data: '<html>Hotel Wi-Fi</html>' }],
  ])('keeps the session when the refresh meets %s', async (_name, response) => {
    const api = new FakeApi();
    if (response) api.setHandler('POST /auth/refresh', () => response);
    const phone = createFakeServices();
    const session = createExpiredSession();

    const store = await startStore({ api, phone, session });

    expect(selectCurrentUser(store.getState())).toEqual(session.user);
    expect(phone.tokenStorage.tokens?.refreshToken).toBe(session.refreshToken);
  });

  it('refreshes again after a failed refresh', async () => {
    const api = new FakeApi().setData('GET /me/blocks', { items: [] });
    const store = await startStore({ api, session: createExpiredSession() });
    api.setData('POST /auth/refresh', createTokens());

    const { data } = await store.dispatch(listBlocks.initiate());

    expect(data).toEqual({ items: [] });
  });

  it('signs out when the API refuses the refresh token', async () => {
    const api = new FakeApi().setError('POST /auth/refresh', 401, 'INVALID_REFRESH_TOKEN');
    const phone = createFakeServices();

    const store = await startStore({ api, phone, session: createExpiredSession() });

    expect(selectCurrentUser(store.getState())).toBeNull();
    expect(phone.tokenStorage.tokens).toBeNull();
  });

  it('does not refresh after a wrong sign-in code', async () => {
    const api = new FakeApi().setError('POST /auth/verify', 401, 'INVALID_SIGN_IN_CODE');
    const store = await startStore({ api });
    const verifySignInCodeDto = { email: 'marta@example.com', code: '000000' };

    await store.dispatch(verifySignInCode.initiate({ verifySignInCodeDto }));

    expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
    expect(api.getRequests('POST /auth/refresh')).toHaveLength(0);
  });
});

describe('a response that arrives after sign-out', () => {
  it('does not store its tokens', async () => {
    const api = new FakeApi();
    const resolveRefresh = api.deferResponse('POST /auth/refresh');
    const phone = createFakeServices();
    const store = await startStore({ api, phone, session: createExpiredSession() });

    store.dispatch(signedOut('requested'));
    resolveRefresh(createTokens());
    await flushPromises();

    expect(phone.tokenStorage.tokens).toBeNull();
  });

  it("is not delivered in the next user's session", async () => {
    const api = new FakeApi();
    const resolveCreation = api.deferResponse('POST /collections');
    const store = await startStore({ api, session: createSession() });
    const creation = store.dispatch(createCollection.initiate(NEW_COLLECTION));
    await flushPromises();

    store.dispatch(signedOut('requested'));
    await store.dispatch(startSession(createSession()));
    resolveCreation({ name: 'Weekend' });

    expect((await creation).data).toBeUndefined();
    expect(JSON.stringify(store.getState())).not.toContain('Weekend');
  });
});
