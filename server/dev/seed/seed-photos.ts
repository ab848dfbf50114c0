import { join } from 'node:path';
import type { INestApplicationContext } from '@nestjs/common';
import sharp from 'sharp';
import { encodePhoto } from '../../src/media/encode-photo';
import { MediaService } from '../../src/media/media.service';
import type { SamplePlan } from '../sample-data/sample-plan';
import type { CreatorIds } from './seed-context';

export const COVERS_DIRECTORY = join(__dirname, '../sample-data/covers');

/** Uploads each plan's cover as its creator, and returns the photo keys by cover. */
export async function seedPhotos(
  app: INestApplicationContext,
  plans: SamplePlan[],
  creatorIds: CreatorIds,
): Promise<Record<string, string>> {
  const entries = await Promise.all(
    plans.map(async ({ cover, creator }) => {
      const image = await sharp(join(COVERS_DIRECTORY, `${cover}.svg`))
        .png({ compressionLevel: 0 })
        .toBuffer();
      const photo = await encodePhoto(image);
      const { photoKey } = await app.get(MediaService).storePhoto(creatorIds[creator], photo);
      return [cover, photoKey] as const;
    }),
  );
  return Object.fromEntries(entries);
}
