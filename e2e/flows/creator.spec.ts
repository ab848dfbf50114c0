import { expect, test } from '../support/fixtures';

test('dragging across the statistics chart selects the day under the finger', async ({
  app,
  page,
}) => {
  const { user } = await app.signIn({ email: 'creator@example.com' });
  await app.openPath(`/creators/${user.id}`);
  const chart = page.getByRole('slider');

  await chart.hover({ position: { x: 2, y: 100 } });
  await page.mouse.down();
  // The browser reports the chart's width after the first paint, and earlier touches are ignored.
  await expect(async () => {
    await chart.hover({ position: { x: 3, y: 100 } });
    expect(await chart.getAttribute('aria-valuetext')).toMatch(/^17 December/);
  }).toPass({ timeout: 15_000 });

  const chartWidth = await chart.evaluate((element) => element.clientWidth);
  await chart.hover({ position: { x: chartWidth - 2, y: 100 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /^15 January/);
});
