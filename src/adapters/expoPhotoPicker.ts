import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { PhotoPicker } from '@/services/photoPicker';

declare global {
  // React Native's FormData streams a part from its file URI; the DOM types lack this overload.
  interface FormData {
    append(name: string, value: { uri: string; name: string; type: string }): void;
  }
}

const MAX_WIDTH_PIXELS = 2048;
const JPEG_QUALITY = 0.85;

/** iOS returns HEIC files, which the server cannot decode. */
async function convertToJpeg(asset: ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(asset.uri);
  if (asset.width > MAX_WIDTH_PIXELS) context.resize({ width: MAX_WIDTH_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

export const expoPhotoPicker: PhotoPicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // Older Android pickers ignore selectionLimit. Converting in sequence keeps one bitmap in memory.
    const uris: string[] = [];
    for (const asset of (assets ?? []).slice(0, maxCount)) uris.push(await convertToJpeg(asset));
    return uris;
  },
  async createUploadBody(uri) {
    const body = new FormData();
    body.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return body;
  },
};
