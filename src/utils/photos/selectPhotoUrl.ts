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
  const variantWidth =
    photo.variantWidths.find((width) => width * MAX_UPSCALE >= coveringWidth) ?? photo.width;
  return new URL(photo.url.replace(/\d+\.webp$/, `${variantWidth}.webp`), apiUrl).href;
}
