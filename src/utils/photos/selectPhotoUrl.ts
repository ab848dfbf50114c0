import type { PhotoDto } from '@/store/api/api.generated';

interface PixelSize {
  width: number;
  height: number;
}

// Upscaling by up to 10% is not visible, and often saves a whole variant step.
const MAX_UPSCALE = 1.1;

/** Returns the absolute URL of the smallest variant that covers frame sharply, or of the largest. */
export function selectPhotoUrl(photo: PhotoDto, frame: PixelSize, apiUrl: string): string {
  const coveringWidth = Math.max(frame.width, (frame.height * photo.width) / photo.height);
  const variants = [...photo.variants].sort((first, second) => first.width - second.width);
  const variant =
    variants.find(({ width }) => width * MAX_UPSCALE >= coveringWidth) ??
    variants[variants.length - 1];
  return new URL(variant.url, apiUrl).href;
}
