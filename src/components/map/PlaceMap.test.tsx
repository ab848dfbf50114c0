import { FailedMapView } from '@test/fakes/FakeMapView';
import { createFakeServices } from '@test/support/fakeServices';
import { renderWithProviders } from '@test/support/renderWithProviders';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PlaceMap } from './PlaceMap';

const PLACE = {
  position: { lat: 39.462, lon: -0.374 },
  category: 'event',
  price: { priceMin: 8, priceMax: 12 },
} as const;

it.each([
  [0.8, 13],
  [1.2, 13 * 1.2],
  [3, 13 * 1.3],
])('at a font scale of %d, draws the price at %d points', async (fontScale, fontSize) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  await renderWithProviders(<PlaceMap {...PLACE} />);

  expect(screen.getByText('8–12 €')).toHaveStyle({ fontSize });
});

it('reports the center after the user has moved the map', async () => {
  const onPositionChange = jest.fn();
  await renderWithProviders(<PlaceMap {...PLACE} onPositionChange={onPositionChange} />);

  const center = { lat: 39.463_000_04, lon: -0.375_000_04 };
  fireEvent(screen.getByTestId('basemap'), 'cameraChange', { center, zoom: 15 });

  expect(onPositionChange.mock.calls).toEqual([[{ lat: 39.463, lon: -0.375 }]]);
});

it('does not report a position that it was given', async () => {
  const onPositionChange = jest.fn();
  await renderWithProviders(
    <PlaceMap {...PLACE} position={null} onPositionChange={onPositionChange} />,
  );

  screen.rerender(<PlaceMap {...PLACE} onPositionChange={onPositionChange} />);

  expect(onPositionChange).not.toHaveBeenCalled();
});

it('says that the map is not available when tiles fail', async () => {
  const services = { ...createFakeServices(), MapView: FailedMapView };

  await renderWithProviders(<PlaceMap {...PLACE} />, services);

  expect(screen.getByText('Map not available')).toBeOnTheScreen();
});
