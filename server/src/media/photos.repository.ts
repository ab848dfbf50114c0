import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Queryable } from '../database/queryable';
import type { Photo } from './photo';

@Injectable()
export class PhotosRepository {
  constructor(private readonly database: Database) {}

  /** Inserts nothing if the owner's account has been deleted. */
  async insertPhoto(ownerId: string, photo: Photo, now: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO photos (photo_key, owner_id, width, height, thumbhash, unused_since)
       SELECT $1, id, $3, $4, $5, $6 FROM users WHERE id = $2 FOR KEY SHARE`,
      [photo.photoKey, ownerId, photo.width, photo.height, photo.thumbhash, now],
    );
  }

  async hasOwner(photoKey: string): Promise<boolean> {
    const { rowCount } = await this.database.query(
      'SELECT FROM photos WHERE photo_key = $1 AND owner_id IS NOT NULL',
      [photoKey],
    );
    return rowCount === 1;
  }

  async listPhotos(photoKeys: string[]): Promise<Photo[]> {
    const { rows } = await this.database.query<Photo>(
      `SELECT photo_key AS "photoKey", width, height, thumbhash
       FROM photos
       WHERE photo_key = ANY ($1)`,
      [photoKeys],
    );
    return rows;
  }

  /** Returns the keys that belong to `ownerId`. Their row locks keep the clean-up off them. */
  async markPhotosUsed(
    transaction: Queryable,
    ownerId: string,
    photoKeys: string[],
  ): Promise<string[]> {
    const { rows } = await transaction.query<{ photo_key: string }>(
      `UPDATE photos SET unused_since = NULL
       WHERE owner_id = $1 AND photo_key = ANY ($2)
       RETURNING photo_key`,
      [ownerId, photoKeys],
    );
    return rows.map((row) => row.photo_key);
  }

  /** Starts the unused period of photos without references, and ends that of the others. */
  async refreshUnusedSince(now: Date): Promise<void> {
    await this.database.query(
      `UPDATE photos
       SET unused_since = CASE WHEN unused_since IS NULL THEN $1::timestamptz END
       WHERE photo_key IN (
         SELECT photos.photo_key
         FROM photos
         LEFT JOIN photo_references USING (photo_key)
         WHERE (photos.unused_since IS NULL) = (photo_references.photo_key IS NULL)
         FOR NO KEY UPDATE OF photos SKIP LOCKED
       )`,
      [now],
    );
  }

  async orphanUnusedPhotos(cutoff: Date): Promise<void> {
    await this.database.query(
      `UPDATE photos SET owner_id = NULL
       WHERE photo_key IN (
         SELECT photo_key
         FROM photos
         WHERE unused_since <= $1
           AND NOT EXISTS (SELECT FROM photo_references WHERE photo_key = photos.photo_key)
         FOR NO KEY UPDATE SKIP LOCKED
       )`,
      [cutoff],
    );
  }

  async listOrphanedPhotoKeys(): Promise<string[]> {
    const { rows } = await this.database.query<{ photo_key: string }>(
      'SELECT photo_key FROM photos WHERE owner_id IS NULL',
    );
    return rows.map((row) => row.photo_key);
  }

  async deletePhoto(photoKey: string): Promise<void> {
    await this.database.query('DELETE FROM photos WHERE photo_key = $1', [photoKey]);
  }
}
