import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';
import type { Test } from 'supertest';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/common/limits';
import type { PhotoDto } from '../../src/media/dto/photo.dto';
import { buildImage } from '../factories/photo';
import { setUpPublishingFixture } from '../publishing/publishing-fixture';

const fixture = setUpPublishingFixture();

function uploadFile(data: Buffer): Test {
  return fixture.testApp.api
    .post('/media')
    .set(fixture.creator.headers)
    .attach('file', data, 'photo.jpg');
}

async function uploadImage(image: Sharp): Promise<PhotoDto> {
  return (await uploadFile(await image.toBuffer()).expect(201)).body;
}

async function downloadVariant({ url }: { url: string }): Promise<Sharp> {
  return sharp((await fixture.testApp.api.get(url).expect(200)).body as Buffer);
}

async function buildTruncatedFile(format: 'jpeg' | 'png' | 'webp'): Promise<Buffer> {
  const data = await buildImage({ width: 1600, height: 1200 }).toFormat(format).toBuffer();
  return data.subarray(0, Math.floor(data.length * 0.7));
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
  it.each([
    ['a JPEG', buildImage().jpeg()],
    ['a CMYK JPEG', buildImage().toColorspace('cmyk').jpeg()],
    ['a grayscale JPEG', buildImage().toColorspace('b-w').jpeg()],
    ['a 16-bit PNG', buildImage().toColorspace('rgb16').png()],
    ['a transparent PNG', buildImage().ensureAlpha(0.5).png()],
    ['a WebP', buildImage().webp()],
  ])('accepts %s', async (_description, image) => {
    expect(await uploadImage(image)).toMatchObject({ width: 60, height: 40 });
  });

  it.each([
    [3000, 2000, [240, 480, 840, 1320]],
    [600, 400, [240, 480, 600]],
    [20_000, 1, [240, 480, 840, 1320]],
    [1, 20_000, [1]],
  ])('stores a %dx%d image at the widths %j', async (width, height, expectedWidths) => {
    const { variants } = await uploadImage(buildImage({ width, height }).jpeg());

    const files = await Promise.all(
      variants.map(async (variant) => (await downloadVariant(variant)).metadata()),
    );

    expect(files).toMatchObject(expectedWidths.map((width) => ({ format: 'webp', width })));
  });

  it("returns a thumbhash of the image's color", async () => {
    const { thumbhash } = await uploadImage(buildImage().png());

    const { r, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));

    expect(r).toBeCloseTo(1, 1);
    expect(b).toBeCloseTo(0, 1);
  });

  it('applies the EXIF rotation', async () => {
    const image = buildImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 }).jpeg();

    expect(await uploadImage(image)).toMatchObject({ width: 40, height: 60 });
  });

  it('strips the GPS position and all other EXIF data', async () => {
    const image = buildImage()
      .withExif({
        IFD0: { Artist: 'Neus' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 28/1 0/1' },
      })
      .jpeg();

    const { variants } = await uploadImage(image);

    expect(await sharp(await image.toBuffer()).metadata()).toHaveProperty('exif');
    expect(await (await downloadVariant(variants[0])).metadata()).not.toHaveProperty('exif');
  });

  it('accepts a file of exactly the size limit', async () => {
    expect((await uploadFile(await buildPaddedJpeg(LIMITS.photoBytes))).status).toBe(201);
  });

  it('returns 413 and the limit for a larger file', async () => {
    const response = await uploadFile(await buildPaddedJpeg(LIMITS.photoBytes + 1));

    expect(response.body).toMatchObject({
      statusCode: 413,
      code: 'PHOTO_TOO_LARGE',
      fieldErrors: [{ field: 'file', limit: LIMITS.photoBytes }],
    });
  });

  it.each([7072, 60_000])(
    'refuses a small file that declares %d pixels a side',
    async (sideLength) => {
      const response = await uploadFile(await buildPixelBomb(sideLength));

      expect(response.body).toMatchObject({
        statusCode: 400,
        code: 'PHOTO_TOO_MANY_PIXELS',
        fieldErrors: [{ field: 'file', limit: 50_000_000 }],
      });
    },
  );

  it.each<[string, () => Buffer | Promise<Buffer>]>([
    ['an empty file', () => Buffer.alloc(0)],
    ['a renamed text file', () => Buffer.from('This is not an image.')],
    ['a renamed SVG', () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['a renamed GIF', () => buildImage().gif().toBuffer()],
    ['a truncated JPEG', () => buildTruncatedFile('jpeg')],
    ['a truncated PNG', () => buildTruncatedFile('png')],
    ['a truncated WebP', () => buildTruncatedFile('webp')],
  ])('refuses %s and stores nothing', async (_description, buildFile) => {
    const response = await uploadFile(await buildFile());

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

describe('GET /media', () => {
  it('serves a variant as immutable', async () => {
    const { variants } = await uploadImage(buildImage().jpeg());

    const response = await fixture.testApp.api.get(variants[0].url);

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
