import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTaskQueue } from '@/utils/async/createTaskQueue';
import { getUtf8ByteCount, splitIntoChunks } from '@/utils/cache/textSize';

/** Increment when the shape of a cached response changes. Other versions are deleted at launch. */
export const CACHE_VERSION = 1;

const KEY_PREFIX = 'cache:';
const PUBLIC_OWNER = 'public';
/** Android cannot read a row above 2 MB, and one UTF-16 unit takes at most 3 bytes in UTF-8. */
const CHUNK_LENGTH = 500_000;
/** An allowance per entry for its storage keys and its record in the index. */
const ENTRY_OVERHEAD_BYTES = 500;

/** A group of entries that share a size limit and evict only each other. */
export interface CachePartition {
  name: string;
  /** Null for public data. */
  userId: string | null;
  maxBytes: number;
}

interface IndexEntry {
  key: string;
  byteCount: number;
  chunkCount: number;
}

function getOwnerPrefix(userId: string | null): string {
  return `${KEY_PREFIX}${CACHE_VERSION}:${userId ?? PUBLIC_OWNER}:`;
}

function getIndexKey({ name, userId }: CachePartition): string {
  return `${getOwnerPrefix(userId)}${name}:`;
}

function getChunkKeys(partition: CachePartition, { key, chunkCount }: IndexEntry): string[] {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${getIndexKey(partition)}${key}:${index}`,
  );
}

function getTotalBytes(index: IndexEntry[]): number {
  return index.reduce((sum, entry) => sum + entry.byteCount + ENTRY_OVERHEAD_BYTES, 0);
}

async function deleteRows(shouldDelete: (storageKey: string) => boolean): Promise<void> {
  const storageKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(storageKeys.filter(shouldDelete));
}

/** The index lists a partition's entries, least recently used first. */
async function readIndex(partition: CachePartition): Promise<IndexEntry[]> {
  return JSON.parse((await AsyncStorage.getItem(getIndexKey(partition))) ?? '[]') as IndexEntry[];
}

function writeIndex(partition: CachePartition, index: IndexEntry[]): Promise<void> {
  return AsyncStorage.setItem(getIndexKey(partition), JSON.stringify(index));
}

async function readEntry(partition: CachePartition, key: string): Promise<unknown> {
  const index = await readIndex(partition);
  const entry = index.find((candidate) => candidate.key === key);
  if (!entry) return undefined;

  const rows = await AsyncStorage.multiGet(getChunkKeys(partition, entry));
  const json = rows.map(([, chunk]) => chunk).join('');
  const byteCount = getUtf8ByteCount(json);
  if (byteCount !== entry.byteCount) {
    throw new Error(`Cache entry ${key} has ${byteCount} bytes; expected ${entry.byteCount}`);
  }

  await writeIndex(partition, [...index.filter((candidate) => candidate !== entry), entry]);
  return JSON.parse(json);
}

/** Replaces the entry `key`, or deletes it if `value` is undefined or exceeds the partition. */
async function replaceEntry(partition: CachePartition, key: string, value: unknown): Promise<void> {
  const oldIndex = await readIndex(partition);
  const json = value === undefined ? '' : JSON.stringify(value);
  const byteCount = getUtf8ByteCount(json);
  const chunks = byteCount <= partition.maxBytes ? splitIntoChunks(json, CHUNK_LENGTH) : [];
  const newEntry = { key, byteCount, chunkCount: chunks.length };

  const newIndex = oldIndex.filter((entry) => entry.key !== key);
  if (chunks.length > 0) newIndex.push(newEntry);
  while (newIndex.length > 1 && getTotalBytes(newIndex) > partition.maxBytes) newIndex.shift();

  const obsoleteEntries = oldIndex.filter((entry) => !newIndex.includes(entry));
  await AsyncStorage.multiRemove(
    obsoleteEntries.flatMap((entry) => getChunkKeys(partition, entry)),
  );
  // The index is written first, so an interruption leaves a detectable gap and no orphaned rows.
  await writeIndex(partition, newIndex);
  for (const [index, chunkKey] of getChunkKeys(partition, newEntry).entries()) {
    await AsyncStorage.setItem(chunkKey, chunks[index]);
  }
}

/** A size-capped LRU cache of JSON values in AsyncStorage. Operations run in call order. */
export class ResponseCache {
  private readonly enqueueOperation = createTaskQueue();

  /** Resolves to undefined if the entry is absent or unreadable. */
  readResponse(partition: CachePartition, key: string): Promise<unknown> {
    return this.runInPartition(partition, () => readEntry(partition, key));
  }

  writeResponse(partition: CachePartition, key: string, response: unknown): Promise<void> {
    return this.runInPartition(partition, () => replaceEntry(partition, key, response));
  }

  deleteResponse(partition: CachePartition, key: string): Promise<void> {
    return this.writeResponse(partition, key, undefined);
  }

  /** Deletes other cache versions, and the partitions of every user except `currentUserId`. */
  deleteObsoletePartitions(currentUserId: string | null): Promise<void> {
    const currentPrefixes = [getOwnerPrefix(null), getOwnerPrefix(currentUserId)];
    return this.enqueueOperation(() =>
      deleteRows(
        (storageKey) =>
          storageKey.startsWith(KEY_PREFIX) &&
          !currentPrefixes.some((prefix) => storageKey.startsWith(prefix)),
      ),
    );
  }

  deleteAllPartitions(): Promise<void> {
    return this.enqueueOperation(() =>
      deleteRows((storageKey) => storageKey.startsWith(KEY_PREFIX)),
    );
  }

  /** Discards the partition if `operation` fails, since its content can be fetched again. */
  private runInPartition<Result>(
    partition: CachePartition,
    operation: () => Promise<Result>,
  ): Promise<Result | void> {
    const indexKey = getIndexKey(partition);
    return this.enqueueOperation(() =>
      operation().catch(() => deleteRows((storageKey) => storageKey.startsWith(indexKey))),
    );
  }
}
