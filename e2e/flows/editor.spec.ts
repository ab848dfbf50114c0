import { EditorDriver, PHOTO_PATHS } from '../support/EditorDriver';
import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.signIn({ role: 'creator' });
  await app.openPath('/editor');
});

test('Submit scrolls to the first field in error and focuses it', async ({ app, page }) => {
  const editor = new EditorDriver(app);
  await page.setViewportSize({ width: 320, height: 568 });
  await editor.fillBasics('Rooftop swing');
  await editor.getField('recommendation').clear();
  await editor.openStep('preview');

  await app.getButton('Submit for review').click();

  await expect(editor.getField('recommendation')).toBeFocused();
  await expect(page.getByText('Fill in this field.')).toBeInViewport();
});

test('a photo that is dragged to the first position becomes the cover', async ({ app, page }) => {
  await new EditorDriver(app).addPhotos(PHOTO_PATHS);
  const coverTile = app.getButton(/^Photo 1, Cover$/);
  const lastTile = app.getButton(/^Photo 4$/);
  const lastPhotoUrl = await lastTile.locator('img[src*="/media/"]').getAttribute('src');

  await lastTile.hover();
  await page.mouse.down();
  // The tile rises above the others once the long press has started the drag.
  await expect(lastTile.locator('..')).toHaveCSS('z-index', '1');
  const { x, y, width, height } = await coverTile.evaluate((tile) =>
    tile.getBoundingClientRect().toJSON(),
  );
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(coverTile.locator(`img[src="${lastPhotoUrl}"]`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
