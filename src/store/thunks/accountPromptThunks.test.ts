import { accountPromptClosed, selectAccountPrompt } from '@/store/slices/accountPromptSlice';
import { userUpdated } from '@/store/slices/sessionSlice';
import { createSession } from '@test/factories/session';
import { startStore } from '@test/support/testStore';

import { runAfterPrompt } from './accountPromptThunks';
import { startSession } from './sessionThunks';

const SIGN_IN_PROMPT = { type: 'signIn', reason: 'save' } as const;

it("runs a member's action without a prompt", async () => {
  const store = await startStore({ session: createSession() });
  const action = jest.fn();

  store.dispatch(runAfterPrompt(SIGN_IN_PROMPT, action));

  expect(action).toHaveBeenCalledTimes(1);
  expect(selectAccountPrompt(store.getState())).toBeNull();
});

it("resumes a visitor's double-tapped action once", async () => {
  const store = await startStore();
  const session = createSession();
  const action = jest.fn();
  store.dispatch(runAfterPrompt(SIGN_IN_PROMPT, action));
  store.dispatch(runAfterPrompt(SIGN_IN_PROMPT, action));

  await store.dispatch(startSession(session));
  store.dispatch(accountPromptClosed());
  store.dispatch(accountPromptClosed());

  expect(action).toHaveBeenCalledTimes(1);
  expect(action).toHaveBeenCalledWith(session.user);
});

it('drops the action of a dismissed prompt, even if the user signs in later', async () => {
  const store = await startStore();
  const action = jest.fn();
  store.dispatch(runAfterPrompt(SIGN_IN_PROMPT, action));

  store.dispatch(accountPromptClosed());
  await store.dispatch(startSession(createSession()));
  store.dispatch(accountPromptClosed());

  expect(action).not.toHaveBeenCalled();
});

it('resumes an action with the display name that was asked for', async () => {
  const session = createSession({ displayName: null });
  const store = await startStore({ session });
  const action = jest.fn();
  store.dispatch(runAfterPrompt({ type: 'displayName' }, action));

  store.dispatch(userUpdated({ id: session.user.id, displayName: 'Marta' }));
  store.dispatch(accountPromptClosed());

  expect(action).toHaveBeenCalledWith({ ...session.user, displayName: 'Marta' });
});
