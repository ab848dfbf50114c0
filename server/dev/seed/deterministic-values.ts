import { hash } from 'node:crypto';

/** Returns the same UUID for the same `name` on every start. */
export function createSampleId(name: string): string {
  return hash('sha1', name).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** Returns a pseudo-random number in [0, 1) that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return hash('sha1', seed, 'buffer').readUInt32BE() / 2 ** 32;
}
