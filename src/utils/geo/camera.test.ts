import { CITY_CENTER, CITY_CORE_BOUNDS } from '@/constants/map';

import { getBounds } from './bounds';
import { fitCamera, getVisibleBounds, revealPin, toScreenPoint } from './camera';
import { offsetPosition } from './mercator';
import { getDistanceMeters } from './position';

const VIEWPORT = { width: 390, height: 760, topInset: 150, bottomInset: 80 };
const PIN_SIZE = { width: 160, height: 44 };
const CAMERA = { center: CITY_CENTER, zoom: 14 };

describe('getVisibleBounds', () => {
  it('uses the scale of 512-point tiles: 3.68 m per point at zoom 14 in València', () => {
    const { south, north } = getVisibleBounds(CAMERA, VIEWPORT);

    const heightMeters = getDistanceMeters({ lat: south, lon: 0 }, { lat: north, lon: 0 });

    expect(heightMeters / VIEWPORT.height).toBeCloseTo(3.68, 2);
  });
});

describe('fitCamera', () => {
  it.each([
    ['wide', CITY_CORE_BOUNDS, 72],
    ['tall', { ...CITY_CORE_BOUNDS, south: 39.33 }, 50],
  ])('shows %s bounds between the insets', (_shape, bounds, expectedMargin) => {
    const camera = fitCamera(bounds, VIEWPORT, 15);

    const topLeft = toScreenPoint({ lat: bounds.north, lon: bounds.west }, camera, VIEWPORT);
    const bottomRight = toScreenPoint({ lat: bounds.south, lon: bounds.east }, camera, VIEWPORT);
    const margins = [topLeft.x, topLeft.y - 150, 390 - bottomRight.x, 680 - bottomRight.y];
    expect(Math.min(...margins)).toBeCloseTo(expectedMargin);
  });

  it('stops at maxZoom for a single position', () => {
    expect(fitCamera(getBounds([CITY_CENTER]), VIEWPORT, 15).zoom).toBe(15);
  });
});

describe('revealPin', () => {
  it('keeps the camera when the position is in view', () => {
    expect(revealPin(CAMERA, VIEWPORT, CITY_CENTER, PIN_SIZE)).toBe(CAMERA);
  });

  it('pans a pin in the corner clear of the edge and the bottom inset', () => {
    const position = offsetPosition(CITY_CENTER, { x: 190, y: 360 }, CAMERA.zoom);

    const camera = revealPin(CAMERA, VIEWPORT, position, PIN_SIZE);

    expect(toScreenPoint(position, camera, VIEWPORT)).toEqual({
      x: expect.closeTo(310),
      y: expect.closeTo(680),
    });
  });
});
