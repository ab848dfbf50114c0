import type { Page } from '@playwright/test';
import { createCityPositions, createPin, createPins } from '@test/factories/pin';

import type { PlanPinDto } from '@/store/api/api.generated';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const TWO_PINS = [
  createPin({ id: 'north', category: 'market', lat: 39.476, lon: -0.366 }),
  createPin({ id: 'south', category: 'event', lat: 39.464, lon: -0.366 }),
];

async function openMap(app: AppDriver, pins: PlanPinDto[]): Promise<void> {
  await app.page.route('**/plans/pins*', (route) => route.fulfill({ json: { items: pins } }));
  await app.openPath('/map');
  await app.page.getByTestId('map-marker').first().waitFor();
}

function readMarkerLabels(page: Page): Promise<string[]> {
  return page.getByTestId('map-marker').allTextContents();
}

async function changeZoom(page: Page, levelCount: number): Promise<void> {
  const previousLabels = await readMarkerLabels(page);
  await page.mouse.move(150, 400);
  await page.mouse.wheel(0, -levelCount * WHEEL_PIXELS_PER_ZOOM_LEVEL);
  await expect.poll(() => readMarkerLabels(page)).not.toEqual(previousLabels);
}

/** Names each marker that overlaps another, draws outside its frame or truncates a text. */
function findMarkerFaults(page: Page): Promise<string[]> {
  return page.getByTestId('map-marker').evaluateAll((markers) =>
    markers.flatMap((marker) => {
      const { left, top, right, bottom } = marker.getBoundingClientRect();
      const parts = [...marker.querySelectorAll('*')];
      const faults = {
        overlaps: markers
          .filter((other) => other !== marker)
          .map((other) => other.getBoundingClientRect())
          .some(
            (box) => box.left < right && box.right > left && box.top < bottom && box.bottom > top,
          ),
        overflows: parts
          .map((part) => part.getBoundingClientRect())
          .some(
            (box) =>
              Math.max(left - box.left, top - box.top, box.right - right, box.bottom - bottom) >
              0.5,
          ),
        truncates: parts.some(
          (part) => part.childElementCount === 0 && part.scrollWidth > part.clientWidth,
        ),
      };
      return Object.entries(faults).flatMap(([fault, isPresent]) =>
        isPresent ? `${marker.ariaLabel} ${fault}` : [],
      );
    }),
  );
}

function readMarkerBoxes(page: Page): Promise<{ x: number; y: number }[]> {
  return page
    .getByTestId('map-marker')
    .evaluateAll((markers) => markers.map((marker) => marker.getBoundingClientRect().toJSON()));
}

async function measurePinDistance(page: Page): Promise<number> {
  const [north, south] = await readMarkerBoxes(page);
  return south.y - north.y;
}

for (const locale of ['en-GB', 'es-ES', 'ca-ES']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('no label overlaps or is truncated at three zoom levels', async ({ app, page }) => {
      const pins = createPins(createCityPositions(2500)).map((pin, index) =>
        index % 11 === 0 ? { ...pin, priceMin: 1000.05, priceMax: 9000.04 } : pin,
      );
      await openMap(app, pins);

      for (const levelCount of [-1, 2, 2]) {
        await changeZoom(page, levelCount);

        expect((await readMarkerLabels(page)).length).toBeGreaterThan(8);
        expect(await findMarkerFaults(page)).toEqual([]);
      }
    });
  });
}

test('a saved and selected pin with the longest price stays in its frame', async ({
  app,
  page,
}) => {
  const session = await app.signIn();
  const { id } = await app.findPlan('paella');
  await app.api.sendRequest('PUT', `/me/saved-plans/${id}`, { body: {}, session });
  await openMap(app, [{ ...TWO_PINS[0], id, priceMin: 4000.04, priceMax: 9000.04 }]);

  await app.getButton(/, saved$/).click();

  await expect(page.getByTestId('map-marker')).toHaveAttribute('aria-selected', 'true');
  expect(await findMarkerFaults(page)).toEqual([]);
});

test('a drag that starts on a pin pans the map and selects nothing', async ({ app, page }) => {
  await openMap(app, TWO_PINS);
  const [start] = await readMarkerBoxes(page);

  await page.mouse.move(start.x + 45, start.y + 22);
  await page.mouse.down();
  await page.mouse.move(start.x + 45, start.y + 222, { steps: 20 });
  await page.mouse.up();

  await expect.poll(async () => (await readMarkerBoxes(page))[0].y - start.y).toBeGreaterThan(170);
  await expect(page.getByTestId('map-marker').first()).toHaveAttribute('aria-selected', 'false');
});

test('a double tap zooms in by one level', async ({ app, page }) => {
  await openMap(app, TWO_PINS);
  const distance = await measurePinDistance(page);

  await page.mouse.dblclick(100, 400);

  await expect.poll(async () => (await measurePinDistance(page)) / distance).toBeCloseTo(2, 1);
});

test('a pinch zooms in', async ({ app, page }) => {
  await openMap(app, TWO_PINS);
  const distance = await measurePinDistance(page);
  const devtools = await page.context().newCDPSession(page);

  for (let spread = 70; spread <= 170; spread += 10) {
    await devtools.send('Input.dispatchTouchEvent', {
      type: spread === 70 ? 'touchStart' : 'touchMove',
      touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
    });
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(() => measurePinDistance(page)).toBeGreaterThan(1.5 * distance);
});
