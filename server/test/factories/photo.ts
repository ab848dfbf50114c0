import type { INestApplicationContext } from '@nestjs/common';
import sharp, { type Sharp } from 'sharp';
import type { PhotoDto } from '../../src/media/dto/photo.dto';
import { encodePhoto } from '../../src/media/encode-photo';
import { MediaService } from '../../src/media/media.service';

interface ImageSize {
  width?: number;
  height?: number;
}

export function buildImage({ width = 60, height = 40 }: ImageSize = {}): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'darkorange' } });
}

export async function createPhoto(
  app: INestApplicationContext,
  { ownerId, ...size }: ImageSize & { ownerId: string },
): Promise<PhotoDto> {
  const photo = await encodePhoto(await buildImage(size).jpeg().toBuffer());
  return app.get(MediaService).storePhoto(ownerId, photo);
}
