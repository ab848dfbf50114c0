import {
  createSignedInPhone,
  launchApp,
  setCurrentTime,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import { returnToForeground } from '@test/support/appState';
import type { FakeServices } from '@test/support/fakeServices';
import { openTab, pressButton, pressControl } from '@test/support/interactions';
import { createDraft, postAsReviewer } from '@test/support/publishingRequests';
import { quitApp } from '@test/support/quitApp';
import { signOutFromProfile } from '@test/support/signInSteps';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { MyPlanDto, PlanDetailDto, SignInResultDto } from '@/store/api/api.generated';
import { addDays, getMadridInstant } from '@/utils/dates/madridTime';

/** Saturday 13 February at 21:00 in Madrid, and two hours before. */
const START_TIME = '2027-02-13T20:00:00.000Z';
const REMINDER_TIME = '2027-02-13T18:00:00.000Z';

setUpServer();

function publishPlan(content: Record<string, unknown> = {}): Promise<PlanDetailDto> {
  return testApi.createPublishedPlan({
    title: 'Jazz',
    body: 'Two sets.',
    occurrences: [{ startsAt: START_TIME }],
    ...content,
  });
}

async function publishCreatorPlan(): Promise<{ plan: PlanDetailDto; session: SignInResultDto }> {
  const session = await testApi.createSession({ role: 'creator' });
  return { session, plan: await publishPlan({ creatorId: session.user.id }) };
}

/** Launches the app, with notifications allowed, for a member who has these collections. */
async function launchWithCollections(
  collections: Record<string, PlanDetailDto[]>,
): Promise<FakeServices> {
  const phone = await createSignedInPhone();
  phone.notificationAccess.permission = 'granted';
  for (const [name, plans] of Object.entries(collections))
    await testApi.createCollection(phone.session, name, plans);
  return launchApp(phone);
}

async function launchWithReminder(plan: PlanDetailDto): Promise<FakeServices> {
  const phone = await launchWithCollections({ Weekend: [plan] });
  await expectReminderTimes(phone, [REMINDER_TIME]);
  return phone;
}

function expectReminderTimes({ notifier }: FakeServices, expectedTimes: string[]): Promise<void> {
  return waitFor(() =>
    expect(notifier.pendingNotifications.map(({ at }) => at.toISOString())).toEqual(expectedTimes),
  );
}

async function saveJazzToWeekend(): Promise<void> {
  await pressButton('Save Jazz');
  await pressControl('checkbox', /Weekend/);
}

async function deleteWeekendCollection(): Promise<void> {
  await openTab('Collections');
  await pressButton(/^Weekend, \d/);
  await pressButton('Collection options');
  await pressButton('Delete collection');
  await pressButton('Delete');
  await screen.findByText('Collection deleted');
}

describe('scheduling', () => {
  it('check 5: schedules the reminder in 3 hours for a start in 5 hours', async () => {
    await publishPlan({ occurrences: [{ startsAt: '2027-02-09T16:00:00Z' }] });
    const phone = await launchWithCollections({ Weekend: [] });

    await saveJazzToWeekend();

    await expectReminderTimes(phone, ['2027-02-09T14:00:00.000Z']);
  });

  it('schedules two reminders for two plans with one title', async () => {
    const phone = await launchWithCollections({
      Weekend: [await publishPlan(), await publishPlan()],
    });

    await expectReminderTimes(phone, [REMINDER_TIME, REMINDER_TIME]);
  });

  it('keeps the reminders after an offline cold start', async () => {
    const phone = await launchWithReminder(await publishPlan());
    await quitApp();
    phone.networkMonitor.isOnline = false;

    await launchApp(phone);

    await screen.findByRole('button', { name: 'Plans, 1 upcoming' });
    await expectReminderTimes(phone, [REMINDER_TIME]);
  });
});

describe('70 saved daily occurrences', () => {
  const days = Array.from({ length: 70 }, (_, index) => addDays('2027-02-10', index));
  const reminderTimes = days.map((day) => getMadridInstant(day, '19:00').toISOString());
  let phone: FakeServices;

  beforeEach(async () => {
    const plan = await publishPlan({
      occurrences: days.map((day) => ({ startsAt: getMadridInstant(day, '21:00') })),
    });
    phone = await launchWithCollections({
      Weekend: plan.occurrences.map((occurrence) => ({ ...plan, occurrence })),
    });
    await expectReminderTimes(phone, reminderTimes.slice(0, 50));
  });

  it('keep the earliest 50 reminders scheduled as days pass', async () => {
    await quitApp();

    await setCurrentTime('2027-02-15T11:00:00Z');
    await launchApp(phone);

    await expectReminderTimes(phone, reminderTimes.slice(5, 55));
  });

  it('announce no reminder for the 51st date', async () => {
    await pressButton('Saved: Jazz');
    await screen.findByText(/We'll remind you/);

    await pressButton('Thu 1 Apr · 21:00');

    expect(screen.queryAllByText(/We'll remind you/).length).toBe(0);
  });
});

describe('notification permission', () => {
  async function saveWithPromptResult(promptResult: 'granted' | 'blocked'): Promise<FakeServices> {
    await publishPlan();
    const phone = await createSignedInPhone();
    phone.notificationAccess.promptResult = promptResult;
    await testApi.createCollection(phone.session, 'Weekend');
    await launchApp(phone);
    await saveJazzToWeekend();
    await waitFor(() => expect(phone.notificationAccess.promptCount).toBe(1));
    return phone;
  }

  it('announces the reminder once the first save is granted permission', async () => {
    await saveWithPromptResult('granted');

    expect(await screen.findByText("We'll remind you on Sat 13 Feb at 19:00")).toBeOnTheScreen();
  });

  it('saves without announcing a reminder when permission is denied', async () => {
    await saveWithPromptResult('blocked');

    expect(screen.getByRole('checkbox', { name: /Weekend/ })).toBeChecked();
    expect(screen.queryByText(/We'll remind you/)).toBeNull();
  });
});

describe('cancelling', () => {
  it('check 6: leaves 0 pending reminders when reminders are turned off', async () => {
    const phone = await launchWithReminder(await publishPlan());

    await openTab('Profile');
    await pressControl('switch', /Reminders/);

    await expectReminderTimes(phone, []);
  });

  it('schedules the reminders again when they are turned on', async () => {
    const phone = await launchWithReminder(await publishPlan());
    await openTab('Profile');
    await pressControl('switch', /Reminders/);
    await expectReminderTimes(phone, []);

    await pressControl('switch', /Reminders/);

    await expectReminderTimes(phone, [REMINDER_TIME]);
  });

  it("cancels a deleted collection's reminders", async () => {
    const phone = await launchWithReminder(await publishPlan());

    await deleteWeekendCollection();

    await expectReminderTimes(phone, []);
  });

  it('keeps the reminder of an occurrence that another collection holds', async () => {
    const plan = await publishPlan();
    const phone = await launchWithCollections({ Weekend: [plan], Music: [plan] });
    await expectReminderTimes(phone, [REMINDER_TIME]);

    await deleteWeekendCollection();

    await expectReminderTimes(phone, [REMINDER_TIME]);
  });

  it('cancels all reminders at an offline sign-out', async () => {
    const phone = await launchWithReminder(await publishPlan());
    await setOnline(phone, false);

    await signOutFromProfile();

    await expectReminderTimes(phone, []);
  });
});

describe('changes by the creator', () => {
  describe('an edit of the start from 21:00 to 19:00', () => {
    let phone: FakeServices;
    let submission: MyPlanDto;

    beforeEach(async () => {
      const { plan, session } = await publishCreatorPlan();
      const occurrences = [{ id: plan.occurrences[0].id, startsAt: '2027-02-13T18:00:00Z' }];
      await createDraft(session, { id: plan.id, occurrences });
      submission = await testApi.sendRequest('POST', `/me/plans/${plan.id}/submit`, { session });
      phone = await launchWithCollections({ Weekend: [plan] });
    });

    it('leaves the reminder at 19:00 while it is pending', async () => {
      await expectReminderTimes(phone, [REMINDER_TIME]);
    });

    it('moves the reminder to 17:00 once it is approved', async () => {
      await expectReminderTimes(phone, [REMINDER_TIME]);

      await postAsReviewer(`/review-queue/revisions/${submission.revisionId}/approve`);
      await returnToForeground();

      await expectReminderTimes(phone, ['2027-02-13T16:00:00.000Z']);
    });
  });

  it('marks a cancelled date and drops its reminder', async () => {
    const { plan, session } = await publishCreatorPlan();
    const phone = await launchWithReminder(plan);
    await pressButton('Plans, 1 upcoming');

    await testApi.sendRequest(
      'POST',
      `/me/plans/${plan.id}/occurrences/${plan.occurrences[0].id}/cancel`,
      { session },
    );
    await returnToForeground();

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    await expectReminderTimes(phone, []);
  });

  it('marks an archived plan and drops its reminder', async () => {
    const { plan, session } = await publishCreatorPlan();
    const phone = await launchWithReminder(plan);
    await pressButton('Plans, 1 upcoming');

    await testApi.sendRequest('DELETE', `/me/plans/${plan.id}`, { session });
    await returnToForeground();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    await expectReminderTimes(phone, []);
  });
});

describe('pressing a reminder', () => {
  it('opens the plan while the app runs', async () => {
    const phone = await launchWithReminder(await publishPlan());

    await act(async () =>
      phone.notificationAccess.pressNotification(phone.notifier.pendingNotifications[0].url),
    );

    expect(await screen.findByText('Two sets.')).toBeOnTheScreen();
  });

  it('opens the plan from a cold start', async () => {
    const phone = await launchWithReminder(await publishPlan());
    await quitApp();
    phone.notificationAccess.launchUrl = phone.notifier.pendingNotifications[0].url;

    await launchApp(phone);

    expect(await screen.findByText('Two sets.')).toBeOnTheScreen();
  });
});
