export interface PhotoPicker {
  /** Returns the file URIs of up to `maxCount` photos, converted to JPEG. Empty when cancelled. */
  pickPhotos(maxCount: number): Promise<string[]>;
  /** Builds the multipart body of `POST /media` for a URI that `pickPhotos` returned. */
  createUploadBody(uri: string): Promise<FormData>;
}
