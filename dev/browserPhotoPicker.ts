import { expoPhotoPicker } from '@/adapters/expoPhotoPicker';
import type { PhotoPicker } from '@/services/photoPicker';

/** A browser's FormData takes a Blob where React Native's takes a file URI. */
export const browserPhotoPicker: PhotoPicker = {
  ...expoPhotoPicker,
  async createUploadBody(uri) {
    const response = await fetch(uri);
    const body = new FormData();
    body.append('file', await response.blob(), 'photo.jpg');
    return body;
  },
};
