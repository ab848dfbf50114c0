import {
  createPhone,
  launchApp,
  setCurrentTime,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import { returnToForeground } from '@test/support/appState';
import { pressButton, pressControl } from '@test/support/interactions';
import { launchAtPlan } from '@test/support/launchAtPlan';
import { setUpPhoneTimeZone } from '@test/support/phoneTimeZone';
import { quitApp } from '@test/support/quitApp';
import { stallRequests } from '@test/support/stallRequests';
import { screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { Linking, Platform, Share } from 'react-native';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => undefined) }));

const TWO_SATURDAYS = [{ startsAt: '2027-02-13T17:00:00Z' }, { startsAt: '2027-02-20T17:30:00Z' }];
const TUESDAY_SPLIT_SHIFT = [
  { weekday: 2, opens: '10:00', closes: '14:00' },
  { weekday: 2, opens: '16:30', closes: '20:00' },
];

setUpServer();

describe('open status', () => {
  it('check 3: a plan open from 20:00 to 02:00 is open at 01:00 and closed at 03:00', async () => {
    await testApi.createPublishedPlan({
      title: 'Late bar',
      openingHours: [{ weekday: 2, opens: '20:00', closes: '02:00' }],
    });

    await setCurrentTime('2027-02-10T01:00:00+01:00');
    await launchApp();
    await pressButton(/^Late bar, Open · until 02:00/);
    expect(await screen.findAllByText('Open now · until 02:00')).not.toHaveLength(0);

    await setCurrentTime('2027-02-10T03:00:00+01:00');
    await returnToForeground();
    expect(await screen.findAllByText('Closed · Opens Tue 20:00')).not.toHaveLength(0);
    expect(screen.queryByText(/Open now/)).toBeNull();
  });

  it('is closed between two shifts, and lists both ranges', async () => {
    const venue = await testApi.createPublishedPlan({ openingHours: TUESDAY_SPLIT_SHIFT });
    await setCurrentTime('2027-02-09T14:00:00+01:00');

    await launchAtPlan(venue);

    expect(screen.getByText('Opens 16:30')).toBeOnTheScreen();
    expect(screen.getByText('10:00–14:00,')).toBeOnTheScreen();
    expect(screen.getByText('16:30–20:00')).toBeOnTheScreen();
  });

  it.each([
    ['2027-02-15T01:00:00+01:00', 'Open · until 02:00'],
    ['2027-02-15T02:00:00+01:00', 'Opens Sun 13:00'],
    ['2027-02-14T01:00:00+01:00', 'Opens 13:00'],
  ])('of Sunday hours that pass midnight is at %s "%s"', async (now, expectedLabel) => {
    const venue = await testApi.createPublishedPlan({
      openingHours: [
        { weekday: 0, opens: '13:00', closes: '16:00' },
        { weekday: 0, opens: '20:00', closes: '02:00' },
      ],
    });
    await setCurrentTime(now);

    await launchAtPlan(venue);

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it('has no badge in a list cached before closing time and opened offline after it', async () => {
    await testApi.createPublishedPlan({ title: 'Bakery', openingHours: TUESDAY_SPLIT_SHIFT });
    await setCurrentTime('2027-02-09T13:55:00+01:00');
    const phone = await launchApp();
    await screen.findAllByText('Open · until 14:00');
    await setOnline(phone, false);
    await quitApp();
    await setCurrentTime('2027-02-09T14:05:00+01:00');

    await launchApp(phone);

    expect(await screen.findByText('Bakery')).toBeOnTheScreen();
    expect(screen.queryByText(/^Open/)).toBeNull();
  });

  describe('with the phone in London', () => {
    setUpPhoneTimeZone('Europe/London');

    it.each([
      ['2027-07-14T18:30:00Z', 'Opens Wed 10:00', { weekday: 3, opens: '10:00', closes: '20:00' }],
      ['2027-03-28T07:50:00Z', 'Opens 10:00', { weekday: 0, opens: '10:00', closes: '14:00' }],
      [
        '2027-03-28T08:00:00Z',
        'Open · until 14:00',
        { weekday: 0, opens: '10:00', closes: '14:00' },
      ],
    ])('is at %s "%s"', async (now, expectedLabel, openingRow) => {
      const venue = await testApi.createPublishedPlan({ openingHours: [openingRow] });
      await setCurrentTime(now);

      await launchAtPlan(venue);

      expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
    });
  });
});

describe('loading', () => {
  it("shows the card's data before the detail request returns", async () => {
    const plan = await testApi.createPublishedPlan({
      title: 'Jazz night',
      occurrences: TWO_SATURDAYS,
    });
    const phone = await launchApp();
    stallRequests(phone, ({ url }) => url === `/plans/${plan.id}`);

    await pressButton(/^Jazz night/);

    expect(await screen.findByRole('heading', { name: 'Jazz night' })).toBeOnTheScreen();
    expect(screen.getByText('Sat 13 Feb · 18:00')).toBeOnTheScreen();
  });

  it('loads the rest on Retry after a failed request', async () => {
    const plan = await testApi.createPublishedPlan({ title: 'Jazz night' });
    const phone = await launchApp();
    await screen.findByText('Jazz night');
    phone.networkMonitor.isOnline = false;
    await pressButton(/^Jazz night/);
    await screen.findByRole('button', { name: 'Retry' });
    phone.networkMonitor.isOnline = true;

    await pressButton('Retry');

    expect(await screen.findByText(plan.body)).toBeOnTheScreen();
  });

  it('replaces a plan that was archived while open with "No longer available"', async () => {
    const session = await testApi.createSession({ role: 'creator' });
    const plan = await testApi.createPublishedPlan({ creatorId: session.user.id });
    await launchAtPlan(plan);
    await testApi.sendRequest('DELETE', `/me/plans/${plan.id}`, { session });

    await returnToForeground();

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByText(plan.body)).toBeNull();
  });

  it('drops the card of a plan that turns out to be archived', async () => {
    const session = await testApi.createSession({ role: 'creator' });
    const plan = await testApi.createPublishedPlan({ title: 'Jazz', creatorId: session.user.id });
    await launchApp();
    await screen.findByText('Jazz');
    await testApi.sendRequest('DELETE', `/me/plans/${plan.id}`, { session });

    await pressButton(/^Jazz/);
    await pressButton('Browse plans');

    expect(await screen.findByText('No plans yet')).toBeOnTheScreen();
  });

  it.each(['not-an-id', 'count', '..%2Fareas'])(
    'shows "No longer available" for a link with the id %s',
    async (planId) => {
      const phone = createPhone();
      phone.notificationAccess.launchUrl = `eixim://plans/${planId}`;

      await launchApp(phone);

      expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    },
  );
});

describe('dates', () => {
  it('preselects the occurrence that the link names', async () => {
    const plan = await testApi.createPublishedPlan({ occurrences: TWO_SATURDAYS });

    await launchAtPlan(plan, { occurrenceId: plan.occurrences[1].id });

    expect(screen.getByRole('radio', { name: 'Saturday 20 February, 18:30' })).toBeChecked();
  });

  it('explains that the linked occurrence is cancelled, and shows the next one', async () => {
    const session = await testApi.createSession({ role: 'creator' });
    const plan = await testApi.createPublishedPlan({
      creatorId: session.user.id,
      occurrences: TWO_SATURDAYS,
    });
    const occurrenceId = plan.occurrences[0].id;
    const cancelPath = `/me/plans/${plan.id}/occurrences/${occurrenceId}/cancel`;
    await testApi.sendRequest('POST', cancelPath, { session });

    await launchAtPlan(plan, { occurrenceId });

    expect(screen.getByText('The date you opened has been cancelled.')).toBeOnTheScreen();
    expect(screen.getByText('Sat 20 Feb · 18:30')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('expands a long body on Read more', async () => {
    const plan = await testApi.createPublishedPlan({ body: 'Jazz.'.repeat(1000) });
    await launchAtPlan(plan);

    await pressButton('Read more');

    expect(screen.getByText(plan.body).props.numberOfLines).toBeUndefined();
  });

  it('shares the selected date', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await launchAtPlan(await testApi.createPublishedPlan({ occurrences: TWO_SATURDAYS }));
    await pressControl('radio', /20 February/);

    await pressButton('Share');

    expect(share).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringContaining('20 February · 18:30') }),
      expect.anything(),
    );
  });

  it("opens Directions in the platform's maps app", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await launchAtPlan(await testApi.createPublishedPlan({ lat: 39.47, lon: -0.37 }));

    await pressButton('Directions');

    expect(openUrl).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=39.47,-0.37',
        android: 'https://www.google.com/maps/dir/?api=1&destination=39.47%2C-0.37',
      }),
    );
  });

  it('opens the website, which is labelled with its host', async () => {
    const websiteUrl = 'https://www.example.com/tickets?show=1';
    await launchAtPlan(await testApi.createPublishedPlan({ websiteUrl }));

    await pressControl('link', 'example.com');

    expect(WebBrowser.openBrowserAsync).toHaveBeenCalledWith(websiteUrl);
  });
});
