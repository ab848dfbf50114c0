import type { PhotoPicker } from '@/services/photoPicker';

export class FakePhotoPicker implements PhotoPicker {
  /** The contents of the files that the next `pickPhotos` call returns. */
  selectedFiles: Uint8Array[] = [];
  private readonly filesByUri = new Map<string, Uint8Array>();

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.selectedFiles.slice(0, maxCount).map((file) => {
      const uri = `file:///photos/${this.filesByUri.size}.jpg`;
      this.filesByUri.set(uri, file);
      return uri;
    });
  }

  async createUploadBody(uri: string): Promise<FormData> {
    const file = this.filesByUri.get(uri);
    if (!file) throw new Error(`uri (${uri}) was not returned by pickPhotos`);
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
    return body;
  }
}
