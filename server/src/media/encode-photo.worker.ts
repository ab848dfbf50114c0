import { readFile } from 'node:fs/promises';
import { runCommand } from '../common/run-command';
import { type EncodedPhoto, encodePhoto, InvalidPhotoError } from './encode-photo';

export type EncodingFailure = Pick<InvalidPhotoError, 'code' | 'message'>;
export type EncodingResult = { photo: EncodedPhoto } | { failure: EncodingFailure };

async function encodeFile(inputPath: string): Promise<EncodingResult> {
  try {
    return { photo: await encodePhoto(await readFile(inputPath)) };
  } catch (error) {
    if (!(error instanceof InvalidPhotoError)) throw error;
    return { failure: { code: error.code, message: error.message } };
  }
}

runCommand(async () => {
  const [inputPath] = process.argv.slice(2);
  process.send?.(await encodeFile(inputPath), () => process.exit());
});
