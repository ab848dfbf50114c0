import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Environment } from '../config/environment';
import type { PhotoVariant } from './encode-photo';
import { getVariantPath } from './photo';

/** Keeps each photo's variants in one subdirectory of MEDIA_DIRECTORY. */
@Injectable()
export class PhotoStorage {
  readonly rootDirectory: string;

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

  async deleteVariants(photoKey: string): Promise<void> {
    await rm(join(this.rootDirectory, photoKey), { recursive: true, force: true });
  }
}
