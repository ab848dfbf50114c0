import { FailedMapView, FakeMapView } from '@test/fakes/FakeMapView';
import {
  createPhone,
  createSignedInPhone,
  launchApp,
  setOnline,
  setUpServer,
  testApi,
} from '@test/support/acceptance';
import type { FakeServices } from '@test/support/fakeServices';
import { openTab, pressButton } from '@test/support/interactions';
import { recordRequests } from '@test/support/recordRequests';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as savedState from '@/hooks/collections/useIsPlanSaved';
import type { Camera } from '@/utils/geo/camera';

const JAZZ = {
  title: 'Jazz in Russafa',
  category: 'event',
  priceMin: 12,
  priceMax: null,
  area: 'l-eixample',
  lat: 39.462,
  lon: -0.374,
};
const MARKET = {
  title: 'Flea market',
  category: 'market',
  priceMin: 0,
  priceMax: null,
  area: 'algiros',
  lat: 39.478,
  lon: -0.355,
};
const BOAT = {
  title: 'Albufera by boat',
  category: 'activity',
  priceMin: 8,
  priceMax: 12,
  area: 'pobles-del-sud',
  lat: 39.34,
  lon: -0.32,
};

const JAZZ_PIN = 'Event, 12 €';
const MARKET_PIN = 'Market, Free';
const BOAT_PIN = 'Activity, 8–12 €';

setUpServer();

async function publishPlans(...plans: Record<string, unknown>[]): Promise<void> {
  await Promise.all(plans.map((plan) => testApi.createPublishedPlan(plan)));
}

async function openMap(phone: FakeServices = createPhone()): Promise<FakeServices> {
  await launchApp(phone);
  await openTab('Map');
  await screen.findByRole('button', { name: /^Area:/ });
  await waitFor(() => expect(screen.queryByText('Finding plans…')).not.toBeOnTheScreen());
  return phone;
}

function dragMap(camera: Camera): void {
  fireEvent(screen.getByTestId('basemap'), 'cameraChange', camera);
}

async function expectMarkers(...expectedLabels: string[]): Promise<void> {
  const getLabels = (): string[] =>
    screen
      .queryAllByTestId('map-marker')
      .map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));
  await waitFor(() => expect(getLabels().sort()).toEqual(expectedLabels.sort()));
}

describe('markers', () => {
  it('reads a cluster as its counts and price span', async () => {
    await publishPlans(JAZZ, JAZZ, { ...MARKET, lat: 39.4625, lon: -0.374 });

    await openMap();

    await expectMarkers('3 plans: 2 events, 1 market. Free–12 €');
  });

  it('zooms in on a tapped cluster until it splits', async () => {
    await publishPlans(JAZZ, { ...MARKET, lat: 39.4625, lon: -0.374 });
    await openMap();

    await pressButton(/^2 plans:/);

    await expectMarkers(JAZZ_PIN, MARKET_PIN);
  });

  it('lists three plans at one coordinate with their prices', async () => {
    await publishPlans(
      JAZZ,
      { ...JAZZ, title: 'Jam session', priceMin: 0 },
      { ...JAZZ, title: 'Swing class', priceMin: 6.5 },
    );
    await openMap();

    await pressButton(/^3 plans:/);

    for (const name of [/Jazz in Russafa.*12 €/, /Jam session.*Free/, /Swing class.*6\.50 €/]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('marks the pin of a saved plan', async () => {
    const { id } = await testApi.createPublishedPlan(JAZZ);
    const phone = await createSignedInPhone();
    await testApi.sendRequest('PUT', `/me/saved-plans/${id}`, { body: {}, session: phone.session });

    await openMap(phone);

    await expectMarkers(`${JAZZ_PIN}, saved`);
  });

  it('pans to other pins without a request', async () => {
    await publishPlans(JAZZ, BOAT);
    const phone = await openMap();
    const requests = recordRequests(phone);

    dragMap({ center: BOAT, zoom: 14 });

    await expectMarkers(BOAT_PIN);
    // Home requests its Open now row after its first page, which can be after the map has opened.
    const mapRequests = requests.filter(({ params }) => !params?.openNow);
    expect(mapRequests.map(({ url }) => url)).toEqual([]);
  });
});

describe('selection', () => {
  beforeEach(() => publishPlans(JAZZ, MARKET, { ...BOAT, lat: 39.486, lon: -0.376 }));

  it('closes the preview on a tap on the map', async () => {
    await openMap();
    await pressButton(JAZZ_PIN);
    await screen.findByText(JAZZ.title);

    fireEvent.press(screen.getByTestId('basemap'));

    expect(screen.queryByText(JAZZ.title)).not.toBeOnTheScreen();
  });

  it('keeps the camera and the selection after a visit to the detail', async () => {
    await openMap();
    dragMap({ center: JAZZ, zoom: 15 });
    await pressButton(JAZZ_PIN);
    await pressButton(/^Jazz in Russafa/);

    await pressButton('Back');

    await expectMarkers(JAZZ_PIN);
    expect(screen.getByRole('button', { name: JAZZ_PIN })).toBeSelected();
  });

  it('re-renders two markers when the selection moves to another pin', async () => {
    await openMap();
    await pressButton(JAZZ_PIN);
    // Each of the three pins calls this hook, with its plan's id, whenever it renders.
    const useIsPlanSaved = jest.spyOn(savedState, 'useIsPlanSaved');

    await pressButton(MARKET_PIN);
    await screen.findByText(MARKET.title);

    expect(new Set(useIsPlanSaved.mock.calls.flat()).size).toBe(2);
    useIsPlanSaved.mockRestore();
  });
});

describe('filters and the list', () => {
  beforeEach(() => publishPlans(JAZZ, MARKET, BOAT));

  it('filters by an area, listed with its neighbourhoods and count', async () => {
    await openMap();
    await pressButton('Area: All of València');
    await screen.findByText('3 plans');
    const option = screen.getByRole('radio', { name: "L'Eixample" });
    expect(option).toHaveTextContent(/Russafa.*1 plan/);

    fireEvent.press(option);

    await expectMarkers(JAZZ_PIN);
  });

  it('fits the camera to the plans of an area that was out of view', async () => {
    await openMap();
    await pressButton('Area: All of València');

    fireEvent.press(screen.getByRole('radio', { name: 'Pobles del Sud' }));

    await expectMarkers(BOAT_PIN);
  });

  it('applies a price chip to the map and to Home', async () => {
    await openMap();

    fireEvent.press(screen.getByLabelText('Free'));
    await expectMarkers(MARKET_PIN);
    await openTab('Home');

    expect(await screen.findByText(MARKET.title)).toBeOnTheScreen();
    expect(screen.queryByText(JAZZ.title)).not.toBeOnTheScreen();
  });

  it('offers to clear filters that match nothing', async () => {
    await openMap();
    await pressButton('Weekend');

    await pressButton('Clear filters');

    await expectMarkers(JAZZ_PIN, MARKET_PIN);
  });

  it('lists only the plans in view', async () => {
    await openMap();

    await pressButton('List 2 plans');

    expect(await screen.findByText(JAZZ.title)).toBeOnTheScreen();
    expect(screen.getByText(MARKET.title)).toBeOnTheScreen();
    expect(screen.queryByText(BOAT.title)).not.toBeOnTheScreen();
  });

  it('leads back to the plans when none is in view', async () => {
    await openMap();
    dragMap({ center: { lat: 39.58, lon: -0.48 }, zoom: 15 });

    await pressButton('3 plans elsewhere');

    expect(await screen.findByRole('button', { name: 'List 3 plans' })).toBeOnTheScreen();
  });
});

describe('location', () => {
  beforeEach(() => publishPlans(JAZZ, BOAT));

  it('moves to the user and shows their position', async () => {
    const phone = await openMap();
    phone.locationProvider.position = { lat: 39.341, lon: -0.321 };

    await pressButton('Show my location');

    await expectMarkers(BOAT_PIN);
    expect(screen.getByLabelText('Your location')).toBeOnTheScreen();
  });

  it('centers on the city and hides Near me when permission is denied', async () => {
    const phone = await openMap();
    phone.locationProvider.promptResult = 'denied';
    dragMap({ center: BOAT, zoom: 14 });

    await pressButton('Show my location');

    await expectMarkers(JAZZ_PIN);
    expect(screen.queryByRole('button', { name: 'Near me' })).not.toBeOnTheScreen();
  });
});

describe('failures', () => {
  beforeEach(() => publishPlans(JAZZ));

  it('lists the plans under an explanation when tiles fail', async () => {
    await openMap({ ...createPhone(), MapView: FailedMapView });

    expect(screen.getByText(/The map didn't load/)).toBeOnTheScreen();
    expect(await screen.findByText(JAZZ.title)).toBeOnTheScreen();
  });

  it('loads the map again on Retry', async () => {
    const MapView = jest.fn<React.ReactNode, Parameters<typeof FakeMapView>>(FailedMapView);
    await openMap({ ...createPhone(), MapView });
    const retryButton = screen.getByRole('button', { name: 'Retry' });

    MapView.mockImplementation(FakeMapView);
    fireEvent.press(retryButton);

    await expectMarkers(JAZZ_PIN);
  });

  it('previews the category and price offline for a plan that no list has loaded', async () => {
    const phone = await launchApp();
    await screen.findByText(JAZZ.title);
    await publishPlans(MARKET);
    await openTab('Map');
    await expectMarkers(JAZZ_PIN, MARKET_PIN);
    await setOnline(phone, false);

    await pressButton(MARKET_PIN);

    expect(
      await screen.findByLabelText("Market, Free. We couldn't load the details"),
    ).toBeOnTheScreen();
  });
});
