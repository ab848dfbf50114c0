import { readFile } from 'node:fs/promises';

import type { PhotoPicker } from '@/services/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** The files that the next `pickPhotos` call returns. */
  filePaths: string[] = [];

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.filePaths.slice(0, maxCount);
  }

  async createUploadBody(filePath: string): Promise<FormData> {
    const body = new FormData();
    body.append(
      'file',
      new Blob([new Uint8Array(await readFile(filePath))], { type: 'image/jpeg' }),
      'photo.jpg',
    );
    return body;
  }
}
