import { EventEmitter, once } from 'node:events';
import { readFileSync } from 'node:fs';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { LIMITS } from '@/constants/contract.generated';
import { setOnline, setUpServer, type SignedInPhone } from '@test/support/acceptance';
import {
  createCreatorPhone,
  launchEditor,
  listServerPlans,
  saveDraft,
} from '@test/support/editorSteps';
import { enterText, openTab, pressButton } from '@test/support/interactions';
import { createDraft, createSubmission } from '@test/support/publishingRequests';
import { quitApp } from '@test/support/quitApp';
import { completeSignIn, revokeSession } from '@test/support/signInSteps';
import { flushPromises } from '@test/support/testStore';

const VALID_PHOTO = readFileSync('assets/illustrations/paella.webp');

setUpServer();

let phone: SignedInPhone;

beforeEach(async () => {
  phone = await createCreatorPhone();
});

async function startDraft(title: string, planId?: string): Promise<void> {
  await launchEditor(phone, planId);
  await enterText('Title', title);
}

async function addPhotos(...files: Buffer[]): Promise<void> {
  phone.photoPicker.selectedFiles = files;
  await pressButton('Add photos');
}

/** Waits until the server's draft has `photoCount` photos, and returns their keys. */
async function waitForPhotoKeys(photoCount: number): Promise<string[]> {
  return waitFor(async () => {
    const [plan] = await listServerPlans(phone);
    expect(plan?.photoKeys).toHaveLength(photoCount);
    return plan.photoKeys;
  });
}

describe('draft recovery', () => {
  it('offers an unsaved plan after the app is killed', async () => {
    await startDraft('Rooftop swing');
    await quitApp();

    await launchEditor(phone);
    await pressButton('Continue');

    expect(await screen.findByDisplayValue('Rooftop swing')).toBeOnTheScreen();
  });

  it('does not offer a plan whose changes are all saved', async () => {
    await startDraft('Rooftop swing');
    await saveDraft();
    await quitApp();

    await launchEditor(phone);

    expect(screen.queryByText('You have an unfinished plan')).toBeNull();
  });

  it('keeps a value that cannot be saved after Back', async () => {
    const { id } = await createDraft(phone.session);
    const longTitle = 'a'.repeat(LIMITS.titleLength + 1);
    await startDraft(longTitle, id);
    await pressButton('Save draft');
    await screen.findByText('Use 100 characters or fewer.');

    await pressButton('Back');
    await screen.findByText(/Draft kept on this phone/);
    await quitApp();
    await launchEditor(phone, id);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(longTitle);
  });

  it('saves a draft written offline once the connection returns', async () => {
    await startDraft('Rooftop swing');
    await setOnline(phone, false);
    await pressButton('Save draft');
    await screen.findByText("You're offline. Your draft is kept on this phone.");

    await setOnline(phone, true);
    await saveDraft();

    expect(await listServerPlans(phone)).toMatchObject([{ title: 'Rooftop swing' }]);
  });

  it('saves without a question after a save whose response was lost', async () => {
    await startDraft('First title', (await createDraft(phone.session)).id);
    const { response: interceptors } = phone.httpClient.interceptors;
    const interceptorId = interceptors.use((response) => {
      if (response.config.method === 'put') throw new AxiosError('Network Error');
      return response;
    });
    await pressButton('Save draft');
    await screen.findByText(/Your draft is kept on this phone/);
    interceptors.eject(interceptorId);
    await enterText('Title', 'Second title');

    await saveDraft();

    expect(await listServerPlans(phone)).toMatchObject([{ title: 'Second title' }]);
  });

  it('keeps changes made after reopening while an earlier save is still in progress', async () => {
    const saveGate = new EventEmitter();
    phone.httpClient.interceptors.response.use(async (response) => {
      const { method, url } = response.config;
      if (method === 'put' && url?.startsWith('/me/plans')) await once(saveGate, 'release');
      return response;
    });
    const { id } = await createDraft(phone.session);
    await startDraft('First title', id);
    await pressButton('Save draft');
    await waitFor(() => expect(saveGate.listenerCount('release')).toBe(1));
    await pressButton('Back');
    await openTab('Profile');
    await pressButton(/^New plan/);
    await pressButton('Continue');
    fireEvent.changeText(await screen.findByDisplayValue('First title'), 'Second title');

    saveGate.emit('release');
    await flushPromises();
    await quitApp();
    await launchEditor(phone, id);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second title');
  });

  it('reopens the draft after an expired session and a new sign-in', async () => {
    await startDraft('Rooftop swing', (await createDraft(phone.session)).id);
    await revokeSession(phone.session);
    await pressButton('Save draft');

    await pressButton('Sign in');
    await completeSignIn(phone.session.user.email);

    expect(await screen.findByDisplayValue('Rooftop swing')).toBeOnTheScreen();
  });
});

describe('a local draft that is older than the saved plan', () => {
  beforeEach(async () => {
    const { id } = await createDraft(phone.session);
    await startDraft('Older title', id);
    await quitApp();
    await createDraft(phone.session, { id, title: 'Newer title' });
    await launchEditor(phone, id);
  });

  it('is not saved without a question', async () => {
    await pressButton('Save draft');

    await screen.findByText('Replace the newer version?');
    expect(await listServerPlans(phone)).toMatchObject([{ title: 'Newer title' }]);
  });

  it('replaces the saved plan when the creator confirms', async () => {
    await pressButton('Save draft');
    await pressButton('Replace');

    await screen.findByText('Draft saved');
    expect(await listServerPlans(phone)).toMatchObject([{ title: 'Older title' }]);
  });

  it('can be replaced by the saved plan', async () => {
    await pressButton('Load latest');
    await pressButton('Discard');

    expect(await screen.findByDisplayValue('Newer title')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('saves the draft to the server after an upload', async () => {
    await startDraft('Rooftop swing');

    await addPhotos(VALID_PHOTO);

    await waitForPhotoKeys(1);
    expect(await listServerPlans(phone)).toMatchObject([{ title: 'Rooftop swing' }]);
  });

  it('does not withdraw a pending plan after an upload', async () => {
    await launchEditor(phone, (await createSubmission(phone.session)).id);

    await addPhotos(VALID_PHOTO);
    await screen.findByLabelText('Photo 1, Cover');
    await pressButton('Save draft');

    await screen.findByText('Withdraw it from review?');
    expect(await listServerPlans(phone)).toMatchObject([{ status: 'pending', photoKeys: [] }]);
  });

  it.each([
    ['a truncated image', VALID_PHOTO.subarray(0, VALID_PHOTO.length / 2), /can't read that photo/],
    ['a renamed text file', Buffer.from('Not an image'), /can't read that photo/],
    ['an oversized file', Buffer.alloc(LIMITS.photoBytes + 1), /is over 10 MB/],
  ])('explains the refusal of %s and keeps the draft', async (_description, file, message) => {
    await startDraft('Rooftop swing');

    await addPhotos(file);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Rooftop swing');
  });

  it('retries an upload that failed before the app was killed', async () => {
    await startDraft('Rooftop swing');
    await setOnline(phone, false);
    await addPhotos(VALID_PHOTO);
    await screen.findByText("Photo 1: You're offline");
    await setOnline(phone, true);
    await quitApp();
    await launchEditor(phone);
    await pressButton('Continue');

    await pressButton('Retry');

    expect(await screen.findByLabelText('Photo 1, Cover')).toBeOnTheScreen();
  });

  it('restores a removed photo with Undo', async () => {
    await startDraft('Rooftop swing');
    await addPhotos(VALID_PHOTO);
    await pressButton('Photo 1, Cover');
    await pressButton('Remove photo');
    await screen.findByText(/The first one is the cover/);

    await pressButton('Undo');

    expect(await screen.findByLabelText('Photo 1, Cover')).toBeOnTheScreen();
  });

  it('saves a new cover and omits a removed photo', async () => {
    await startDraft('Rooftop swing');
    await addPhotos(VALID_PHOTO, VALID_PHOTO, VALID_PHOTO);
    // The uploads run in sequence, so each one gets its own timeout.
    for (const label of ['Photo 1, Cover', 'Photo 2', 'Photo 3'])
      await screen.findByLabelText(label);
    const [firstKey, , thirdKey] = await waitForPhotoKeys(3);

    await pressButton('Photo 2');
    await pressButton('Remove photo');
    await pressButton('Photo 2');
    await pressButton('Make it the cover');
    await saveDraft();

    expect(await waitForPhotoKeys(2)).toEqual([thirdKey, firstKey]);
  });
});
