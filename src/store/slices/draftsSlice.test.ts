import AsyncStorage from '@react-native-async-storage/async-storage';

import { editorApi } from '@/store/api/editorApi';
import type { AppStore } from '@/store/createStore';
import { createPlanValues } from '@test/factories/planValues';
import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { startStore } from '@test/support/testStore';

import {
  DRAFTS_VERSION,
  localDraftStored,
  selectLocalDrafts,
  type LocalDraft,
} from './draftsSlice';
import { signedIn, signedOut } from './sessionSlice';

const session = createSession({ role: 'creator' });
const draft: LocalDraft = {
  planId: 'plan',
  userId: session.user.id,
  values: createPlanValues(),
  baseUpdatedAt: null,
  updatedAt: '2027-02-09T11:00:00.000Z',
};

let store: AppStore;

beforeEach(async () => {
  store = await startStore({ session, api: new FakeApi().setData('DELETE /me/plans/plan', {}) });
  store.dispatch(localDraftStored(draft));
});

it("hides a user's drafts from the next user of the phone", () => {
  store.dispatch(signedOut('requested'));
  store.dispatch(signedIn(createSession({ role: 'creator' }).user));

  expect(selectLocalDrafts(store.getState())).toEqual([]);
});

it.each(['requested', 'sessionExpired'] as const)('keeps drafts after signedOut(%s)', (reason) => {
  store.dispatch(signedOut(reason));
  store.dispatch(signedIn(session.user));

  expect(selectLocalDrafts(store.getState())).toEqual([draft]);
});

it('erases the drafts of a deleted account', () => {
  store.dispatch(signedOut('accountDeleted'));

  expect(store.getState().drafts.drafts).toEqual([]);
});

it('drops the draft of a deleted plan', async () => {
  await store.dispatch(editorApi.endpoints.deleteMyPlan.initiate({ id: draft.planId }));

  expect(selectLocalDrafts(store.getState())).toEqual([]);
});

it('stores drafts with their version under their own key', async () => {
  await store.dispose();

  const storedFields = JSON.parse((await AsyncStorage.getItem('persist:drafts')) ?? '');
  expect(JSON.parse(storedFields._persist).version).toBe(DRAFTS_VERSION);
  expect(JSON.parse(storedFields.drafts)).toEqual([draft]);
});
