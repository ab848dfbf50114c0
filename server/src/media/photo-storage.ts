import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { Environment } from '../config/environment';
import type { PhotoVariant } from './encode-photo';
import { getVariantPath } from './photo';

/** Keeps each photo's variants in one subdirectory of MEDIA_DIRECTORY. */
@Injectable()
export class PhotoStorage {
  private readonly rootDirectory: string;

  constructor(environment: Environment) {
    this.rootDirectory = environment.MEDIA_DIRECTORY;
  }

  async writeVariants(photoKey: string, variants: PhotoVariant[]): Promise<void> {
    await mkdir(join(this.rootDirectory, photoKey), { recursive: true });
    await Promise.all(
      variants.map(({ width, data }) =>
        writeFile(join(this.rootDirectory, getVariantPath(photoKey, width)), data, { flush: true }),
      ),
    );
  }

  async readVariant(photoKey: string, width: number): Promise<Buffer> {
    const path = getVariantPath(photoKey, width);
    try {
      return await readFile(join(this.rootDirectory, path));
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      throw new ApiError(ErrorCode.NOT_FOUND, `Photo variant ${path} does not exist`);
    }
  }

  async deleteVariants(photoKey: string): Promise<void> {
    await rm(join(this.rootDirectory, photoKey), { recursive: true, force: true });
  }
}
