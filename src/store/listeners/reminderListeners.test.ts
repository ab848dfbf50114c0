import { createDatedPlan, createSavedPlanList } from '@test/factories/savedPlan';
import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { createFakeServices, type FakeServices } from '@test/support/fakeServices';
import { flushPromises, readStoredText, startStore } from '@test/support/testStore';

import type { AppStore } from '@/store/createStore';
import { appForegrounded } from '@/store/lifecycleActions';
import { signedOut } from '@/store/slices/sessionSlice';
import { DAY_MS } from '@/utils/dates/madridTime';

const plan = createDatedPlan(new Date(Date.now() + DAY_MS).toISOString());

let phone: FakeServices;
let store: AppStore;

beforeEach(async () => {
  phone = createFakeServices();
  phone.notificationAccess.permission = 'granted';
  const api = new FakeApi().setData('GET /me/saved-plans', createSavedPlanList({ plan }));
  store = await startStore({ api, phone, session: createSession() });
});

it('schedules again at launch the reminders that the system has deleted', async () => {
  await phone.notifier.cancelAll();

  await startStore({ phone });

  expect(phone.notifier.pendingNotifications).toMatchObject([{ title: plan.title }]);
});

it('does not schedule an unchanged reminder again on return to the foreground', async () => {
  store.dispatch(appForegrounded());
  await flushPromises();

  expect(phone.notifier.calls.filter(({ method }) => method === 'schedule')).toHaveLength(1);
});

it('erases the stored reminders at sign-out', async () => {
  store.dispatch(signedOut('requested'));
  await flushPromises();
  await store.dispose();

  expect(await readStoredText()).not.toContain(plan.title);
});
