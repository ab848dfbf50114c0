import {
  createPhone,
  createSignedInPhone,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import { pickValue, pressButton, pressControl } from '@test/support/interactions';
import { launchAtPlan } from '@test/support/launchAtPlan';
import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';
import { completeSignIn } from '@test/support/signInSteps';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

setUpServer();

async function addToPhoneCalendar(): Promise<void> {
  await pressButton('Add to calendar');
  await pressButton('Phone calendar');
}

describe.each(PHONE_TIME_ZONES)('with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it('exports for a visitor 12 June 21:00 with no end as two hours in Madrid', async () => {
    const plan = await testApi.createPublishedPlan({
      title: 'Open-air cinema',
      address: 'Passeig de l’Albereda, 30',
      priceMin: 0,
      occurrences: [{ startsAt: '2027-06-12T19:00:00Z' }],
    });
    const url = `eixim://plans/${plan.id}?occurrenceId=${plan.occurrences[0].id}`;
    const phone = await launchAtPlan(plan);

    await addToPhoneCalendar();

    await screen.findByText('Added to your calendar');
    expect(phone.deviceCalendar.events).toEqual([
      {
        title: 'Open-air cinema',
        startsAt: new Date('2027-06-12T19:00:00Z'),
        endsAt: new Date('2027-06-12T21:00:00Z'),
        timeZone: 'Europe/Madrid',
        location: 'Passeig de l’Albereda, 30, València',
        notes: `Price: Free\n${url}`,
        url,
      },
    ]);
  });
});

describe('the phone calendar', () => {
  it('asks for permission at the first export, not before', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    await pressButton('Add to calendar');
    const promptCountBeforeExport = phone.deviceCalendar.promptCount;

    await pressButton('Phone calendar');

    await screen.findByText('Added to your calendar');
    expect([promptCountBeforeExport, phone.deviceCalendar.promptCount]).toEqual([0, 1]);
  });

  it('holds one event after the same date is added twice', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    await addToPhoneCalendar();
    await screen.findByText('Added to your calendar');

    await addToPhoneCalendar();

    expect(await screen.findByText(/already in your calendar/)).toBeOnTheScreen();
    expect(phone.deviceCalendar.events).toHaveLength(1);
  });

  it('holds one event after a double tap', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    await pressButton('Add to calendar');
    const button = await screen.findByRole('button', { name: 'Phone calendar' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText('Added to your calendar');
    expect(phone.deviceCalendar.events).toHaveLength(1);
  });

  it('accepts an event offline', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    await setOnline(phone, false);

    await addToPhoneCalendar();

    expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  });

  it("counts in the creator's statistics", async () => {
    const session = await testApi.createSession({ role: 'creator' });
    await launchAtPlan(await testApi.createPublishedPlan({ creatorId: session.user.id }));

    await addToPhoneCalendar();

    await waitFor(async () => {
      const stats = await testApi.sendRequest('GET', '/me/stats', { session });
      expect(stats).toMatchObject({ totals: { calendarAdds: 1 } });
    });
  });
});

describe('when the phone calendar is unusable', () => {
  it('check 9: a denied permission offers app plans instead', async () => {
    const phone = await createSignedInPhone();
    phone.deviceCalendar.promptResult = 'denied';
    await launchAtPlan(await testApi.createPublishedPlan(), { phone });

    await addToPhoneCalendar();
    await pressButton('Add to app plans only');

    expect(await screen.findByText('Added to your plans')).toBeOnTheScreen();
    expect(phone.deviceCalendar.events).toEqual([]);
  });

  it('offers the system settings if permission cannot be requested again', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    const phone = createPhone();
    phone.deviceCalendar.permission = 'blocked';
    await launchAtPlan(await testApi.createPublishedPlan(), { phone });
    await pressButton('Add to calendar');

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('offers app plans if no calendar is writable', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    phone.deviceCalendar.hasWritableCalendar = false;

    await addToPhoneCalendar();

    expect(await screen.findByText(/has no calendar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to app plans only' })).toBeOnTheScreen();
  });

  it('adds the event on Retry after a failed write', async () => {
    const phone = await launchAtPlan(await testApi.createPublishedPlan());
    jest.spyOn(phone.deviceCalendar, 'addEvent').mockRejectedValueOnce(new Error('Write failed'));
    await addToPhoneCalendar();

    await pressButton('Retry');

    expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
  });
});

describe('app plans', () => {
  it('resumes after sign-in, and puts the selected date in My upcoming with a reminder', async () => {
    const plan = await testApi.createPublishedPlan({
      title: 'Pottery class',
      occurrences: [{ startsAt: '2027-02-13T17:00:00Z' }, { startsAt: '2027-02-20T17:30:00Z' }],
    });
    const phone = await launchAtPlan(plan);
    await pressControl('radio', /20 February/);

    await pressButton('Add to calendar');
    await pressButton('App plans');
    await completeSignIn('marta@example.com');
    await pressButton('View');

    expect(await screen.findByRole('button', { name: /^Pottery class, 18:30/ })).toBeOnTheScreen();
    await waitFor(() =>
      expect(phone.notifier.pendingNotifications).toMatchObject([
        { at: new Date('2027-02-20T15:30:00Z') },
      ]),
    );
  });
});

describe('a venue', () => {
  async function openVisitForm(): ReturnType<typeof launchAtPlan> {
    const openingHours = [{ weekday: 6, opens: '09:00', closes: '14:00' }];
    const phone = await launchAtPlan(await testApi.createPublishedPlan({ openingHours }));
    await pressButton('Add to calendar');
    return phone;
  }

  it('is not offered app plans', async () => {
    await openVisitForm();

    expect(await screen.findByText('When are you going?')).toBeOnTheScreen();
    expect(screen.queryByText('App plans')).toBeNull();
  });

  it('is added at its next opening by default', async () => {
    const phone = await openVisitForm();

    await pressButton('Add to phone calendar');

    await screen.findByText('Added to your calendar');
    expect(phone.deviceCalendar.events[0].startsAt).toEqual(new Date('2027-02-13T09:00+01:00'));
  });

  it('is added at the picked day and time', async () => {
    const phone = await openVisitForm();
    await pickValue(/^Day/, '2027-04-03');
    await pickValue(/^Time/, '11:30');

    await pressButton('Add to phone calendar');

    await screen.findByText('Added to your calendar');
    expect(phone.deviceCalendar.events[0].startsAt).toEqual(new Date('2027-04-03T11:30+02:00'));
  });

  it('cannot be added at a time that has passed', async () => {
    await openVisitForm();

    await pickValue(/^Day/, '2027-02-09');

    expect(screen.getByText(/That time has passed/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to phone calendar' })).toBeDisabled();
  });
});
