import { createPin } from '@test/factories/pin';

import { sizes } from '@/theme';

import { LINE_HEIGHT_RATIO, MAX_MARKER_FONT_SCALE, measureMarker, PIN_METRICS } from './markerSize';
import { createPinGroup, mergePinGroups } from './pinGroup';

const PIN = createPinGroup(createPin({ priceMin: 1 }));

it.each([
  ['pin', PIN],
  ['cluster', mergePinGroups(PIN, PIN)],
])('makes the smallest %s a full touch target', (_kind, group) => {
  const { width, height } = measureMarker(group, { language: 'en', fontScale: 1 });

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(sizes.touchTarget);
});

it('fits a line of the largest text in a pin', () => {
  const lineHeight = PIN_METRICS.fontSize * MAX_MARKER_FONT_SCALE * LINE_HEIGHT_RATIO;

  expect(lineHeight).toBeLessThanOrEqual(PIN_METRICS.height);
});
