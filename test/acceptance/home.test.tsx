import { createPhone, launchApp, setOnline, setUpServer, testApi } from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { recordRequests } from '@test/support/recordRequests';
import { pressButton } from '@test/support/interactions';
import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';
import type { AxiosRequestConfig } from 'axios';
import { RefreshControl } from 'react-native';

import * as planLabels from '@/hooks/plan/usePlanLabels';

const TUESDAY_DAYTIME = [{ weekday: 2, opens: '10:00', closes: '16:00' }];
const TUESDAY_NIGHT = [{ weekday: 2, opens: '20:00', closes: '02:00' }];

setUpServer();

function typeSearchText(text: string): void {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(screen.getByRole('searchbox'), text.slice(0, length));
  }
}

describe('the list', () => {
  it('shows the first cards when only the first request is answered', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz night' });
    const phone = createPhone();
    let requestCount = 0;
    phone.httpClient.interceptors.request.use((request) => {
      requestCount += 1;
      return requestCount === 1 ? request : new Promise(() => undefined);
    });

    await launchApp(phone);

    expect(await screen.findByText('Jazz night')).toBeOnTheScreen();
  });

  it('shows a new plan after a pull to refresh', async () => {
    await launchApp();
    await screen.findByText('No plans yet');
    await testApi.createPublishedPlan({ title: 'Jazz night' });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('Jazz night')).toBeOnTheScreen();
  });

  it('loads on Retry after a failed request', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz night' });
    const phone = createPhone();
    const { interceptors } = phone.httpClient;
    const interceptorId = interceptors.request.use((request) => ({ ...request, url: '/missing' }));
    await launchApp(phone);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    interceptors.request.eject(interceptorId);

    fireEvent.press(retryButton);

    expect(await screen.findByText('Jazz night')).toBeOnTheScreen();
  });

  it('stays readable offline, under a banner', async () => {
    await testApi.createPublishedPlan({ title: 'Jazz night' });
    const phone = await launchApp();
    await screen.findByText('Jazz night');

    await setOnline(phone, false);

    expect(await screen.findByText(/offline/)).toBeOnTheScreen();
    expect(screen.getByText('Jazz night')).toBeOnTheScreen();
  });

  it.each([
    ['Today', 'Concert on Tuesday'],
    ['Weekend', 'Concert on Saturday'],
  ])('shows only the plans of %s', async (chipName, expectedTitle) => {
    await testApi.createPublishedPlan({
      title: 'Concert on Tuesday',
      occurrences: [{ startsAt: '2027-02-09T19:00:00Z' }],
    });
    await testApi.createPublishedPlan({
      title: 'Concert on Saturday',
      occurrences: [{ startsAt: '2027-02-13T19:00:00Z' }],
    });
    await launchApp();

    await pressButton(chipName);

    expect(await screen.findByText(/^Concert/)).toHaveTextContent(expectedTitle);
  });
});

describe('the Open now row', () => {
  beforeEach(async () => {
    await testApi.createPublishedPlan({ title: 'Jazz night' });
    await testApi.createPublishedPlan({ title: 'Lunch venue', openingHours: TUESDAY_DAYTIME });
    await testApi.createPublishedPlan({ title: 'Night venue', openingHours: TUESDAY_NIGHT });
    await launchApp();
  });

  it('holds only open venues', async () => {
    const row = await screen.findByTestId('open-now-row');

    expect(await within(row).findByText(/venue$/)).toHaveTextContent('Lunch venue');
  });

  it('gives way to the Open now filter on See all', async () => {
    await pressButton('See all places open now');

    expect(await screen.findByText('Lunch venue')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove Open now' })).toBeOnTheScreen();
    expect(screen.queryByTestId('open-now-row')).toBeNull();
  });
});

describe('search', () => {
  let requests: AxiosRequestConfig[];

  async function launchWithPlans(): Promise<void> {
    await testApi.createPublishedPlan({ title: 'Cinema al Túria' });
    await testApi.createPublishedPlan({ title: 'Book fair' });
    requests = recordRequests(await launchApp());
    await screen.findByText('Book fair');
  }

  it('sends one request for a word, whatever its case, accents and spaces', async () => {
    await launchWithPlans();

    typeSearchText(' TURIA ');
    await waitForElementToBeRemoved(() => screen.queryByText('Book fair'));

    expect(await screen.findByText('Cinema al Túria')).toBeOnTheScreen();
    expect(requests.flatMap(({ params }) => params?.searchQuery ?? [])).toEqual(['TURIA']);
  });

  it('re-renders no card while the user types', async () => {
    // Every render of a card calls usePlanLabels once.
    const cardRenders = jest.spyOn(planLabels, 'usePlanLabels');
    await launchWithPlans();
    const renderCount = cardRenders.mock.calls.length;

    typeSearchText('cinema');

    expect(renderCount).toBeGreaterThan(0);
    expect(cardRenders).toHaveBeenCalledTimes(renderCount);
  });

  it('keeps text over the limit and names the limit', async () => {
    await launchWithPlans();

    fireEvent.changeText(screen.getByRole('searchbox'), 'a'.repeat(101));

    expect(screen.getByRole('alert')).toHaveTextContent(/100 characters/);
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('a'.repeat(101));
  });

  it('is emptied by Clear filters', async () => {
    await launchWithPlans();
    typeSearchText('opera');
    await screen.findByText('No plans for that search');
    await pressButton('Today');

    await pressButton('Clear filters');

    expect(await screen.findByText('Book fair')).toBeOnTheScreen();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  });
});

describe('Near me', () => {
  let phone: FakeServices;

  beforeEach(async () => {
    await testApi.createPublishedPlan({ title: 'Walk B', lat: 39.479, lon: -0.376 });
    await testApi.createPublishedPlan({ title: 'Walk A', lat: 39.4727, lon: -0.376 });
    await testApi.createPublishedPlan({ title: 'Walk C', lat: 39.35, lon: -0.33 });
    phone = await launchApp();
    await screen.findByText('Walk C');
  });

  it('does not ask for location before it is tapped', () => {
    expect(phone.locationProvider.promptCount).toBe(0);
  });

  it('lists the plans within 2 km by distance', async () => {
    await pressButton('Near me');

    expect(await screen.findByText('300 m')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Walk/).map(({ props }) => props.children)).toEqual([
      'Walk A',
      'Walk B',
    ]);
  });

  it('is hidden once permission is denied', async () => {
    phone.locationProvider.promptResult = 'denied';

    await pressButton('Near me');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Allow location/);
    expect(screen.queryByRole('button', { name: 'Near me' })).toBeNull();
  });

  it.each([
    ['there is no fix', null, /find you/],
    ['the user is far from the city', { lat: 40.417, lon: -3.704 }, /far from València/],
  ])('stays off and explains itself when %s', async (_condition, position, expectedMessage) => {
    phone.locationProvider.position = position;

    await pressButton('Near me');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByRole('button', { name: 'Near me' })).not.toBeSelected();
  });
});
