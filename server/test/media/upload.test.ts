import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { crc32 } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { LIMITS } from '../../src/common/limits';
import type { PhotoDto } from '../../src/media/dto/photo.dto';
import { MediaService } from '../../src/media/media.service';
import { buildImage } from '../factories/photo';
import { setUpPublishingFixture } from '../publishing/publishing-fixture';
import { createTemporaryDirectory } from '../support/temporary-directory';

const fixture = setUpPublishingFixture();

async function uploadImage(image: Sharp): Promise<PhotoDto> {
  return (await fixture.uploadFile(await image.toBuffer()).expect(201)).body;
}

async function downloadVariant(url: string): Promise<Sharp> {
  return sharp((await fixture.testApp.api.get(url).expect(200)).body as Buffer);
}

async function buildPaddedJpeg(byteCount: number): Promise<Buffer> {
  return Buffer.concat([await buildImage().jpeg().toBuffer()], byteCount);
}

/** Rewrites the dimensions and the checksum in a small PNG's IHDR chunk. */
async function buildPixelBomb(sideLength: number): Promise<Buffer> {
  const png = await buildImage().png().toBuffer();
  png.writeUInt32BE(sideLength, 16);
  png.writeUInt32BE(sideLength, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('POST /media', () => {
  it('stores a WebP file at each listed width', async () => {
    const { url, variantWidths } = await uploadImage(
      buildImage({ width: 600, height: 400 }).jpeg(),
    );

    const files = await Promise.all(
      variantWidths.map(async (width) =>
        (await downloadVariant(`${dirname(url)}/${width}.webp`)).metadata(),
      ),
    );

    expect(files).toMatchObject([240, 480, 600].map((width) => ({ format: 'webp', width })));
  });

  it('answers each of several parallel uploads with its own result', async () => {
    const files = [Buffer.from('This is not an image.'), await buildImage().jpeg().toBuffer()];

    const responses = await Promise.all(files.map((file) => fixture.uploadFile(file)));

    expect(responses.map(({ status }) => status)).toEqual([400, 201]);
  });

  it('strips the GPS position and all other EXIF data', async () => {
    const image = buildImage()
      .withExif({
        IFD0: { Artist: 'Neus' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 28/1 0/1' },
      })
      .jpeg();

    const { url } = await uploadImage(image);

    expect(await sharp(await image.toBuffer()).metadata()).toHaveProperty('exif');
    expect(await (await downloadVariant(url)).metadata()).not.toHaveProperty('exif');
  });

  it('accepts a file of exactly the size limit', async () => {
    expect((await fixture.uploadFile(await buildPaddedJpeg(LIMITS.photoBytes))).status).toBe(201);
  });

  it('returns 413 and the limit for a larger file', async () => {
    const response = await fixture.uploadFile(await buildPaddedJpeg(LIMITS.photoBytes + 1));

    expect(response.body).toMatchObject({
      statusCode: 413,
      code: 'PHOTO_TOO_LARGE',
      fieldErrors: [{ field: 'file', limit: LIMITS.photoBytes }],
    });
  });

  it.each([7072, 60_000])(
    'refuses a small file that declares %d pixels a side',
    async (sideLength) => {
      const response = await fixture.uploadFile(await buildPixelBomb(sideLength));

      expect(response.body).toMatchObject({
        statusCode: 400,
        code: 'PHOTO_TOO_MANY_PIXELS',
        fieldErrors: [{ field: 'file', limit: 50_000_000 }],
      });
    },
  );

  it('refuses a renamed text file and stores nothing', async () => {
    const response = await fixture.uploadFile(Buffer.from('This is not an image.'));

    expect(response.body).toMatchObject({ statusCode: 400, code: 'PHOTO_UNREADABLE' });
    expect((await fixture.testApp.database.query('SELECT FROM photos')).rowCount).toBe(0);
  });

  it('names the field when the request has no file', async () => {
    const response = await fixture.testApp.api.post('/media').set(fixture.creator.headers).send({});

    expect(response.body.fieldErrors).toMatchObject([{ field: 'file', code: 'REQUIRED' }]);
  });

  it('returns 400 for a multipart body that ends early', async () => {
    const response = await fixture.testApp.api
      .post('/media')
      .set(fixture.creator.headers)
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc');

    expect(response.body).toMatchObject({ statusCode: 400, code: 'MALFORMED_REQUEST' });
  });
});

describe('the temporary file of an upload', () => {
  it.each([
    ['an accepted', buildImage().jpeg()],
    ['a refused', buildImage().gif()],
  ])('is deleted for %s image', async (_description, image) => {
    const directory = await createTemporaryDirectory();
    onTestFinished(directory.remove);
    const uploadPath = join(directory.path, 'upload');
    await image.toFile(uploadPath);

    await Promise.allSettled([
      fixture.testApp.app.get(MediaService).storeUpload(fixture.creator.id, uploadPath),
    ]);

    expect(await readdir(directory.path)).toEqual([]);
  });
});

describe('GET /media', () => {
  it('serves a variant as immutable', async () => {
    const { url } = await uploadImage(buildImage().jpeg());

    const response = await fixture.testApp.api.get(url);

    expect(response.headers).toMatchObject({
      'content-type': 'image/webp',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('returns a 404 that is not cached for an unknown photo', async () => {
    const response = await fixture.testApp.api.get(`/media/${randomUUID()}/240.webp`);

    expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
    expect(response.headers['cache-control']).not.toContain('immutable');
  });

  it('returns 400 for a photoKey that is not a UUID', async () => {
    expect((await fixture.testApp.api.get('/media/..%2Fother/240.webp')).status).toBe(400);
  });
});
