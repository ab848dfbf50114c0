import { readdir } from 'node:fs/promises';
import type { Response } from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { PhotoStorage } from '../../src/media/photo-storage';
import { PhotosRepository } from '../../src/media/photos.repository';
import { buildImage } from '../factories/photo';
import { setUpPublishingFixture } from '../publishing/publishing-fixture';

const fixture = setUpPublishingFixture();

async function uploadPhoto(): Promise<Response> {
  return fixture.uploadFile(await buildImage().jpeg().toBuffer());
}

async function deleteAccount(): Promise<void> {
  await fixture.testApp.api.delete('/me').set(fixture.creator.headers).expect(204);
}

describe("an upload that overlaps the deletion of its owner's account", () => {
  it('returns 401 if the account is deleted while the photo is encoded', async () => {
    const repository = fixture.testApp.app.get(PhotosRepository);
    vi.spyOn(repository, 'insertPhoto').mockImplementationOnce(async (...parameters) => {
      await deleteAccount();
      return repository.insertPhoto(...parameters);
    });

    const response = await uploadPhoto();

    expect(response.status).toBe(401);
  });

  it('leaves no file if the account is deleted just before the files are written', async () => {
    const storage = fixture.testApp.app.get(PhotoStorage);
    vi.spyOn(storage, 'writeVariants').mockImplementationOnce(async (...parameters) => {
      await deleteAccount();
      return storage.writeVariants(...parameters);
    });

    await uploadPhoto();

    expect(await readdir(fixture.testApp.environment.MEDIA_DIRECTORY)).toEqual([]);
  });
});
