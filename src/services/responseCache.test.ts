import AsyncStorage from '@react-native-async-storage/async-storage';

import { ResponseCache, type CachePartition } from './responseCache';

const ANDROID_MAX_ROW_BYTES = 2_000_000;
/** Holds two values of `VALUE`'s size. */
const PARTITION: CachePartition = { name: 'details', userId: null, maxBytes: 25_000 };
const VALUE = 'x'.repeat(10_000);

const cache = new ResponseCache();

async function overwriteRows(keyPattern: RegExp, text: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => keyPattern.test(key));
  await AsyncStorage.multiSet(keys.map((key) => [key, text]));
}

it('evicts the least recently used entry', async () => {
  await cache.writeResponse(PARTITION, 'first', VALUE);
  await cache.writeResponse(PARTITION, 'second', VALUE);
  await cache.readResponse(PARTITION, 'first');

  await cache.writeResponse(PARTITION, 'third', VALUE);

  expect(await cache.readResponse(PARTITION, 'first')).toBe(VALUE);
  expect(String(await AsyncStorage.getAllKeys())).not.toContain('second');
});

it('evicts nothing for a value that exceeds the partition', async () => {
  await cache.writeResponse(PARTITION, 'small', VALUE);

  await cache.writeResponse(PARTITION, 'oversized', VALUE.repeat(3));

  expect(await cache.readResponse(PARTITION, 'small')).toBe(VALUE);
  expect(await cache.readResponse(PARTITION, 'oversized')).toBeUndefined();
});

it("splits a large value into well-formed rows within Android's row limit", async () => {
  const partition = { ...PARTITION, maxBytes: 4_000_000 };
  const value = '🍊'.repeat(300_000) + '€'.repeat(900_000);

  await cache.writeResponse(partition, 'large', value);

  const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(
    ([, text]) => text ?? '',
  );
  expect(Math.max(...rows.map((text) => Buffer.byteLength(text)))).toBeLessThan(
    ANDROID_MAX_ROW_BYTES,
  );
  expect(rows.every((text) => text.isWellFormed())).toBe(true);
  expect(await cache.readResponse(partition, 'large')).toBe(value);
});

it.each([
  ['an index that is not JSON', /:$/, '{"trunc'],
  ['an index of another shape', /:$/, '{"version":2}'],
  ['a truncated entry', /:0$/, '{"title":"Ja'],
  ['an entry of another shape', /:0$/, '[]'],
])('discards a partition with %s', async (_name, keyPattern, text) => {
  await cache.writeResponse(PARTITION, 'plan', { title: 'Jazz' });
  await overwriteRows(keyPattern, text);

  const response = await cache.readResponse(PARTITION, 'plan');

  expect(response).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('accepts writes after one that failed', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await cache.writeResponse(PARTITION, 'plan', 'first');

  await cache.writeResponse(PARTITION, 'plan', 'second');

  expect(await cache.readResponse(PARTITION, 'plan')).toBe('second');
});

it("deletes a user's entry whose write was still queued at sign-out", async () => {
  void cache.writeResponse({ ...PARTITION, userId: 'user-1' }, 'collections', VALUE);

  await cache.deleteObsoletePartitions(null);

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
