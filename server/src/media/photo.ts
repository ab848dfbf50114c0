import type { PhotoDto } from './dto/photo.dto';

export interface Photo {
  photoKey: string;
  width: number;
  height: number;
  thumbhash: string;
}

/** A 440-point screen at 3x. */
export const MAX_PHOTO_WIDTH = 1320;

/** Stored file names derive from these widths, so adding one requires re-encoding stored photos. */
const REDUCED_WIDTHS = [240, 480, 840];

/** Returns the widths at which a photo is stored, in ascending order. Photos are never enlarged. */
export function getVariantWidths(photoWidth: number): number[] {
  return [...REDUCED_WIDTHS.filter((width) => width < photoWidth), photoWidth];
}

/** Returns the variant's path, relative to both MEDIA_DIRECTORY and the /media route. */
export function getVariantPath(photoKey: string, width: number): string {
  return `${photoKey}/${width}.webp`;
}

export function toPhotoDto(photo: Photo, publicUrl: string): PhotoDto {
  return {
    photoKey: photo.photoKey,
    width: photo.width,
    height: photo.height,
    thumbhash: photo.thumbhash,
    url: `${publicUrl}/media/${getVariantPath(photo.photoKey, photo.width)}`,
    variantWidths: getVariantWidths(photo.width),
  };
}
