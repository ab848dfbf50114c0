import { LIMITS } from '@/constants/contract.generated';

import type { DraftPhoto } from './planForm';

/** Moves `draftPhoto` to `index`, or adds it there if `photos` lacks it and is under the limit. */
export function insertPhoto(
  photos: DraftPhoto[],
  draftPhoto: DraftPhoto,
  index: number,
): DraftPhoto[] {
  const otherPhotos = photos.filter(({ id }) => id !== draftPhoto.id);
  if (otherPhotos.length >= LIMITS.photosPerPlan) return photos;

  // The entry in `photos` is newer than `draftPhoto` if its upload finished during a drag.
  const insertedPhoto = photos.find(({ id }) => id === draftPhoto.id) ?? draftPhoto;
  return [...otherPhotos.slice(0, index), insertedPhoto, ...otherPhotos.slice(index)];
}
