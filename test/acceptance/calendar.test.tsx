import {
  createPhone,
  createSignedInPhone,
  launchApp,
  setCurrentTime,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import { openTab, pressButton } from '@test/support/interactions';
import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';
import { quitApp } from '@test/support/quitApp';
import { recordRequests } from '@test/support/recordRequests';
import { completeSignIn, signOutFromProfile } from '@test/support/signInSteps';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { PlanDetailDto } from '@/store/api/api.generated';

const MARCH_RUN = [{ startsAt: '2027-03-15T07:00:00Z', endsAt: '2027-03-19T22:00:00Z' }];

setUpServer();

/** Publishes a plan at 18:00 on each of the given days of February. */
function createFebruaryPlan(title: string, ...days: number[]): Promise<PlanDetailDto> {
  const occurrences = days.map((day) => ({ startsAt: `2027-02-${day}T17:00:00Z` }));
  return testApi.createPublishedPlan({ title, occurrences });
}

function listDottedDays(): number[] {
  return within(screen.getByTestId('month-grid'))
    .getAllByRole('button')
    .filter((cell) => within(cell).queryAllByTestId('calendar-dot').length > 0)
    .map((cell) => Number(within(cell).getByText(/\d/).children[0]));
}

function selectMyPlans(): void {
  fireEvent.press(screen.getByText('My plans'));
}

describe.each(PHONE_TIME_ZONES)('with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it('marks only the 12th for a plan that ends at midnight, and lists it in Madrid time', async () => {
    await testApi.createPublishedPlan({
      occurrences: [{ startsAt: '2027-02-12T19:00:00Z', endsAt: '2027-02-12T23:00:00Z' }],
    });
    await launchApp();
    await openTab('Calendar');

    await pressButton('Friday 12 February, 1 plan');

    expect(await screen.findByText('20:00–00:00')).toBeOnTheScreen();
    expect(listDottedDays()).toEqual([12]);
  });
});

describe('a run from 15 to 19 March, on 17 March', () => {
  beforeEach(async () => {
    await testApi.createPublishedPlan({ title: 'Falles', occurrences: MARCH_RUN });
    await setCurrentTime('2027-03-17T11:00:00Z');
    await launchApp();
  });

  it('has dots on all five days', async () => {
    await openTab('Calendar');

    await waitFor(() => expect(listDottedDays()).toEqual([15, 16, 17, 18, 19]));
  });

  it.each(['Today', 'Weekend'])('is on now under %s', async (chipLabel) => {
    fireEvent.press(screen.getByText(chipLabel));

    expect(await screen.findByText('On now · until Fri 19 Mar')).toBeOnTheScreen();
  });
});

describe('All', () => {
  it("lists a day's dated plans, then the venues that open on it", async () => {
    await testApi.createPublishedPlan({
      title: 'Plan at a venue',
      openingHours: [{ weekday: 6, opens: '09:00', closes: '14:00' }],
    });
    await createFebruaryPlan('Plan on the 13th', 13);
    await createFebruaryPlan('Plan on the 20th', 20);
    await launchApp();
    await openTab('Calendar');

    await pressButton(/^Saturday 13 February/);

    const rows = await screen.findAllByRole('button', { name: /^Plan / });
    expect(rows).toHaveLength(2);
    expect(rows[0]).toHaveAccessibleName(/^Plan on the 13th, 18:00, 10\s€/);
    expect(rows[1]).toHaveAccessibleName(/^Plan at a venue, 09:00–14:00, 10\s€/);
  });

  it("opens a plan with the selected day's date preselected", async () => {
    await createFebruaryPlan('Pottery class', 13, 20);
    await launchApp();
    await openTab('Calendar');
    await pressButton(/^Saturday 20 February/);

    await pressButton(/^Pottery class/);

    expect(await screen.findByRole('radio', { name: /20 February/ })).toBeChecked();
  });

  it("shows a nightly plan at that day's time, not at the end of the night before", async () => {
    await testApi.createPublishedPlan({
      title: 'Late jazz',
      occurrences: [
        { startsAt: '2027-02-12T21:30:00Z', endsAt: '2027-02-12T23:30:00Z' },
        { startsAt: '2027-02-13T22:00:00Z', endsAt: '2027-02-14T00:00:00Z' },
      ],
    });
    await launchApp();
    await openTab('Calendar');

    await pressButton(/^Saturday 13 February/);

    expect(await screen.findByText('23:00–01:00')).toBeOnTheScreen();
  });

  it('requests each month once, one month ahead', async () => {
    const phone = createPhone();
    const requests = recordRequests(phone);
    await launchApp(phone);
    await openTab('Calendar');

    await pressButton('Next month');
    await pressButton('Monday 1 March, 0 plans');
    await pressButton('Previous month');
    await pressButton('Monday 1 February, 0 plans');

    const monthRequests = requests.filter(({ url }) => url === '/plans/calendar');
    expect(monthRequests.map(({ params }) => params.month)).toEqual([
      '2027-02',
      '2027-03',
      '2027-04',
    ]);
  });

  it('returns to today from another month', async () => {
    await launchApp();
    await openTab('Calendar');
    await pressButton('Next month');

    await pressButton('Today');

    expect(
      await screen.findByRole('button', { name: 'Tuesday 9 February, today, 0 plans' }),
    ).toBeSelected();
  });
});

describe('My plans', () => {
  async function launchWithSavedPlan(): ReturnType<typeof launchApp> {
    await createFebruaryPlan('Unsaved plan', 11);
    const savedPlan = await createFebruaryPlan('Saved plan', 13, 20);
    const phone = await createSignedInPhone();
    await testApi.createCollection(phone.session, 'Weekend', [savedPlan]);
    await launchApp(phone);
    await openTab('Calendar');
    await waitFor(() => expect(listDottedDays()).toEqual([11, 13, 20]));
    return phone;
  }

  it('check 7: only the days that have saved plans show a dot', async () => {
    await launchWithSavedPlan();

    selectMyPlans();

    await waitFor(() => expect(listDottedDays()).toEqual([13]));
  });

  it('lists a saved plan after a restart offline', async () => {
    const phone = await launchWithSavedPlan();
    await setOnline(phone, false);
    await quitApp();
    await launchApp(phone);
    await openTab('Calendar');

    selectMyPlans();
    await pressButton('Saturday 13 February, 1 plan');

    expect(await screen.findByText('Saved plan')).toBeOnTheScreen();
  });

  it('asks a visitor to sign in, then switches', async () => {
    await launchApp();
    await openTab('Calendar');

    selectMyPlans();
    await completeSignIn('marta@example.com');

    expect(await screen.findByText('Nothing saved for this day')).toBeOnTheScreen();
  });

  it('switches back to All on sign-out', async () => {
    await launchWithSavedPlan();
    selectMyPlans();

    await signOutFromProfile();
    await openTab('Calendar');

    await waitFor(() => expect(listDottedDays()).toEqual([11, 13, 20]));
  });
});
