import { generatedApi } from '@/store/api/api.generated';
import { appForegrounded } from '@/store/lifecycleActions';
import { connectivityReported } from '@/store/slices/networkSlice';
import { selectCurrentUser, userUpdated } from '@/store/slices/sessionSlice';
import { languageSelected } from '@/store/slices/settingsSlice';
import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { flushPromises, startStore } from '@test/support/testStore';

it('refreshes the role on return to the foreground', async () => {
  const session = createSession({ role: 'member' });
  const api = new FakeApi().setData('GET /me', session.user);
  const store = await startStore({ api, session });
  api.setData('GET /me', { ...session.user, role: 'creator' });

  store.dispatch(appForegrounded());
  await flushPromises();

  expect(selectCurrentUser(store.getState())?.role).toBe('creator');
});

it('refreshes the role after a 403', async () => {
  const session = createSession({ role: 'reviewer' });
  const api = new FakeApi().setData('GET /me', session.user);
  const store = await startStore({ api, session });
  api.setData('GET /me', { ...session.user, role: 'member' });
  api.setError('GET /review-queue', 403, 'FORBIDDEN');

  await store.dispatch(generatedApi.endpoints.getReviewQueue.initiate());
  await flushPromises();

  expect(selectCurrentUser(store.getState())?.role).toBe('member');
});

it('keeps a setting that changed while the user was being fetched', async () => {
  const session = createSession({ remindersOn: true });
  const api = new FakeApi();
  const resolveUser = api.deferResponse('GET /me');
  const store = await startStore({ api, session });

  store.dispatch(userUpdated({ id: session.user.id, remindersOn: false }));
  resolveUser(session.user);
  await flushPromises();

  expect(selectCurrentUser(store.getState())?.remindersOn).toBe(false);
});

it('sends a language chosen offline to the account on reconnection', async () => {
  const session = createSession({ locale: 'en' });
  const api = new FakeApi().setData('GET /me', session.user);
  const store = await startStore({ api, session });
  store.dispatch(connectivityReported(false));
  store.dispatch(languageSelected('ca'));
  await flushPromises();

  store.dispatch(connectivityReported(true));
  await flushPromises();

  expect(api.getRequests('PATCH /me').map(({ data }) => JSON.parse(data))).toEqual([
    { locale: 'ca' },
  ]);
});
