import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Clock } from '../common/clock';
import { createValidationError } from '../common/errors/api-error';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { Environment } from '../config/environment';
import type { Queryable } from '../database/queryable';
import { AccountDeletedError } from '../users/account-deleted.error';
import type { PhotoDto } from './dto/photo.dto';
import type { EncodedPhoto } from './encode-photo';
import { toPhotoDto } from './photo';
import { PhotoEncoder } from './photo-encoder';
import { PhotoStorage } from './photo-storage';
import { PhotosRepository } from './photos.repository';

const UNUSED_PHOTO_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

@Injectable()
export class MediaService {
  constructor(
    private readonly photosRepository: PhotosRepository,
    private readonly photoEncoder: PhotoEncoder,
    private readonly photoStorage: PhotoStorage,
    private readonly environment: Environment,
    private readonly clock: Clock,
  ) {}

  /** Deletes the temporary file at `uploadPath`, whether or not it is a valid photo. */
  async storeUpload(ownerId: string, uploadPath: string): Promise<PhotoDto> {
    const photo = await this.photoEncoder.encodeFile(uploadPath).finally(() => rm(uploadPath));
    return this.storePhoto(ownerId, photo);
  }

  async storePhoto(ownerId: string, { variants, ...metadata }: EncodedPhoto): Promise<PhotoDto> {
    const photo = { photoKey: randomUUID(), ...metadata };
    // The row comes first, so that the clean-up finds the files of an interrupted write.
    await this.photosRepository.insertPhoto(ownerId, photo, this.clock.getCurrentTime());
    await this.photoStorage.writeVariants(photo.photoKey, variants);

    // An account deletion that ran meanwhile could not remove files that did not exist yet.
    if (!(await this.photosRepository.hasOwner(photo.photoKey))) {
      await this.photoStorage.deleteVariants(photo.photoKey);
      throw new AccountDeletedError();
    }
    return toPhotoDto(photo, this.environment.PUBLIC_URL);
  }

  async getPhotosByKey(photoKeys: string[]): Promise<Map<string, PhotoDto>> {
    const photos = await this.photosRepository.listPhotos(photoKeys);
    return new Map(
      photos.map((photo) => [photo.photoKey, toPhotoDto(photo, this.environment.PUBLIC_URL)]),
    );
  }

  /** Protects photos from the clean-up. Throws a validation error for any that `ownerId` lacks. */
  async retainPhotos(transaction: Queryable, ownerId: string, photoKeys: string[]): Promise<void> {
    const ownedKeys = await this.photosRepository.markPhotosUsed(transaction, ownerId, photoKeys);
    const fieldErrors = photoKeys
      .filter((photoKey) => !ownedKeys.includes(photoKey))
      .map((photoKey) => ({
        field: `photoKeys.${photoKeys.indexOf(photoKey)}`,
        code: FieldErrorCode.NOT_FOUND,
        message: `photoKey ${photoKey} is not an upload of the current user`,
      }));
    if (fieldErrors.length > 0) throw createValidationError(fieldErrors);
  }

  /** Every step is idempotent and skips locked rows, so replicas may run it at the same time. */
  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  async deleteUnusedPhotos(): Promise<void> {
    const now = this.clock.getCurrentTime();
    await this.photosRepository.refreshUnusedSince(now);
    await this.photosRepository.orphanUnusedPhotos(
      new Date(now.getTime() - UNUSED_PHOTO_RETENTION_MS),
    );
    await this.deleteOrphanedPhotos();
  }

  /** Deletes the files and rows of photos without an owner, such as a deleted account's. */
  async deleteOrphanedPhotos(): Promise<void> {
    for (const photoKey of await this.photosRepository.listOrphanedPhotoKeys()) {
      await this.photoStorage.deleteVariants(photoKey);
      await this.photosRepository.deletePhoto(photoKey);
    }
  }
}
