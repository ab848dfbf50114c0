import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { PhotoDto } from '../../src/media/dto/photo.dto';
import { MediaService } from '../../src/media/media.service';
import { createPhoto } from '../factories/photo';
import { createPublishedPlan } from '../factories/plan';
import { createDraftPlan, createPendingPlan, createRejectedPlan } from '../factories/revision';
import { setUpPublishingFixture } from '../publishing/publishing-fixture';
import { runInParallel } from '../support/parallel-requests';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const fixture = setUpPublishingFixture();
let photo: PhotoDto;

beforeEach(async () => {
  photo = await createPhoto(fixture.testApp.app, { ownerId: fixture.creator.id });
});

function runCleanUp({ afterMs }: { afterMs: number }): Promise<void> {
  fixture.testApp.clock.advanceTime(afterMs);
  return fixture.testApp.app.get(MediaService).deleteUnusedPhotos();
}

async function isPhotoServed(): Promise<boolean> {
  return (await fixture.testApp.api.get(photo.url)).ok;
}

describe('photo clean-up', () => {
  it('keeps an unused upload for a week', async () => {
    await runCleanUp({ afterMs: WEEK_MS - 1 });

    expect(await isPhotoServed()).toBe(true);
  });

  it('removes an upload that has been unused for a week', async () => {
    await runCleanUp({ afterMs: WEEK_MS });

    expect(await isPhotoServed()).toBe(false);
  });

  it.each([
    ['draft', createDraftPlan],
    ['pending', createPendingPlan],
    ['rejected', createRejectedPlan],
    ['published', createPublishedPlan],
  ])('keeps the photo of a %s plan', async (_status, createPlan) => {
    await createPlan(fixture.testApp.app, {
      creatorId: fixture.creator.id,
      photoKeys: [photo.photoKey],
    });

    await runCleanUp({ afterMs: WEEK_MS });
    await runCleanUp({ afterMs: WEEK_MS });

    expect(await isPhotoServed()).toBe(true);
  });

  it.each([
    [WEEK_MS - 1, true],
    [WEEK_MS, false],
  ])('counts the week from the last use: after %d ms, served is %s', async (afterMs, expected) => {
    const { id } = await fixture.createDraft({ photoKeys: [photo.photoKey] });
    await runCleanUp({ afterMs: 2 * WEEK_MS });
    await fixture.savePlan(id, { photoKeys: [] }).expect(200);
    await runCleanUp({ afterMs: 0 });

    await runCleanUp({ afterMs });

    expect(await isPhotoServed()).toBe(expected);
  });

  it('removes each photo once when several replicas run it at the same time', async () => {
    await runInParallel(10, () =>
      createPhoto(fixture.testApp.app, { ownerId: fixture.creator.id }),
    );

    await runInParallel(3, () => runCleanUp({ afterMs: WEEK_MS }));

    expect((await fixture.testApp.database.query('SELECT FROM photos')).rowCount).toBe(0);
  });

  it(
    'keeps an expiring photo exactly if a concurrent save accepts it',
    { repeats: 5 },
    async () => {
      const [, response] = await Promise.all([
        runCleanUp({ afterMs: WEEK_MS }),
        fixture.savePlan(randomUUID(), { photoKeys: [photo.photoKey] }),
      ]);

      expect(await isPhotoServed()).toBe(response.ok);
    },
  );
});
