import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/errors/api-error';
import { ErrorCode } from '../common/errors/error-code';
import { FieldErrorCode } from '../common/errors/field-error-code';
import { LIMITS } from '../common/limits';
import type { EncodedPhoto } from './encode-photo';
import type { EncodingFailure, EncodingResult } from './encode-photo.worker';

const WORKER_PATH = join(__dirname, 'encode-photo.worker');
const WORKER_TIMEOUT_MS = 60_000;

/**
 * Encodes uploads one at a time, each in a child process. Decoding a large photo takes hundreds of
 * megabytes, and glibc returns all of them to the system only when the process exits.
 */
@Injectable()
export class PhotoEncoder {
  private previousJob: Promise<unknown> = Promise.resolve();

  async encodeFile(inputPath: string): Promise<EncodedPhoto> {
    const job = Promise.allSettled([this.previousJob]).then(() => runWorker(inputPath));
    this.previousJob = job;

    const result = await job;
    if ('failure' in result) throw toApiError(result.failure);
    return result.photo;
  }
}

async function runWorker(inputPath: string): Promise<EncodingResult> {
  const worker = fork(WORKER_PATH, [inputPath], {
    serialization: 'advanced',
    silent: true,
    timeout: WORKER_TIMEOUT_MS,
  });
  let result: EncodingResult | undefined;
  let errorOutput = '';
  worker.once('message', (message: EncodingResult) => (result = message));
  worker.stderr?.setEncoding('utf8').on('data', (chunk: string) => (errorOutput += chunk));

  await once(worker, 'close');
  if (!result) {
    const exitStatus = worker.signalCode ?? worker.exitCode;
    throw new Error(`The photo worker exited with ${exitStatus} and no result: ${errorOutput}`);
  }
  return result;
}

function toApiError({ code, message }: EncodingFailure): ApiError {
  const fieldError =
    code === ErrorCode.PHOTO_TOO_MANY_PIXELS
      ? { field: 'file', code: FieldErrorCode.TOO_LARGE, message, limit: LIMITS.photoPixels }
      : { field: 'file', code: FieldErrorCode.INVALID, message };
  return new ApiError(code, message, { fieldErrors: [fieldError] });
}
