import sharp, { type Sharp } from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { describe, expect, it } from 'vitest';
import { type EncodedPhoto, encodePhoto } from '../../src/media/encode-photo';
import { buildImage } from '../factories/photo';

async function encodeImage(image: Sharp): Promise<EncodedPhoto> {
  return encodePhoto(await image.toBuffer());
}

async function buildTruncatedFile(format: 'jpeg' | 'png' | 'webp'): Promise<Buffer> {
  const data = await buildImage({ width: 1600, height: 1200 }).toFormat(format).toBuffer();
  return data.subarray(0, Math.floor(data.length * 0.7));
}

describe('encodePhoto', () => {
  it.each([
    ['a JPEG', buildImage().jpeg()],
    ['a CMYK JPEG', buildImage().toColorspace('cmyk').jpeg()],
    ['a grayscale JPEG', buildImage().toColorspace('b-w').jpeg()],
    ['a 16-bit PNG', buildImage().toColorspace('rgb16').png()],
    ['a transparent PNG', buildImage().ensureAlpha(0.5).png()],
    ['a WebP', buildImage().webp()],
  ])('accepts %s', async (_description, image) => {
    expect(await encodeImage(image)).toMatchObject({ width: 60, height: 40 });
  });

  it.each([
    [3000, 2000, [240, 480, 840, 1320]],
    [600, 400, [240, 480, 600]],
    [20_000, 1, [240, 480, 840, 1320]],
    [1, 20_000, [1]],
  ])('encodes a %dx%d image at the widths %j', async (width, height, expectedWidths) => {
    const { variants } = await encodeImage(buildImage({ width, height }).jpeg());

    const files = await Promise.all(variants.map(({ data }) => sharp(data).metadata()));

    expect(files).toMatchObject(expectedWidths.map((width) => ({ format: 'webp', width })));
  });

  it("returns a thumbhash of the image's color", async () => {
    const { thumbhash } = await encodeImage(buildImage().png());

    const { r, b } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64'));

    expect(r).toBeCloseTo(1, 1);
    expect(b).toBeCloseTo(0, 1);
  });

  it('applies the EXIF rotation', async () => {
    const image = buildImage({ width: 60, height: 40 }).withMetadata({ orientation: 6 }).jpeg();

    expect(await encodeImage(image)).toMatchObject({ width: 40, height: 60 });
  });

  it.each<[string, () => Buffer | Promise<Buffer>]>([
    ['an empty file', () => Buffer.alloc(0)],
    ['a renamed text file', () => Buffer.from('This is not an image.')],
    ['a renamed SVG', () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['a renamed GIF', () => buildImage().gif().toBuffer()],
    ['a truncated JPEG', () => buildTruncatedFile('jpeg')],
    ['a truncated PNG', () => buildTruncatedFile('png')],
    ['a truncated WebP', () => buildTruncatedFile('webp')],
  ])('refuses %s', async (_description, buildFile) => {
    await expect(encodePhoto(await buildFile())).rejects.toMatchObject({
      code: 'PHOTO_UNREADABLE',
    });
  });
});
