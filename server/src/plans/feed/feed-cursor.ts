import { isUUID } from 'class-validator';
import { decodeCursor, encodeCursor } from '../../common/pagination/cursor';

const MAX_TIMESTAMP = Date.UTC(3000, 0);

/** The sort key of a row within its tier. */
export interface FeedKey {
  sortValue: number;
  planId: string;
}

export interface FeedCursor {
  /** The instant of the first page. Later pages reuse it, so that no plan changes tier. */
  listedAt: Date;
  tierIndex: number;
  lastKey: FeedKey;
}

type CursorTuple = [listedAt: number, tierIndex: number, sortValue: number, planId: string];

function isCursorTuple(value: unknown): value is CursorTuple {
  return (
    Array.isArray(value) &&
    isUUID(value[3], 'loose') &&
    value.slice(0, 3).every((item) => typeof item === 'number' && item >= 0 && item < MAX_TIMESTAMP)
  );
}

export function encodeFeedCursor({ listedAt, tierIndex, lastKey }: FeedCursor): string {
  const tuple: CursorTuple = [listedAt.getTime(), tierIndex, lastKey.sortValue, lastKey.planId];
  return encodeCursor(tuple);
}

export function decodeFeedCursor(cursor: string): FeedCursor {
  const [listedAt, tierIndex, sortValue, planId] = decodeCursor(cursor, isCursorTuple);
  return { listedAt: new Date(listedAt), tierIndex, lastKey: { sortValue, planId } };
}
