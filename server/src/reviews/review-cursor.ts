import { isUUID } from 'class-validator';
import { decodeCursor, encodeCursor } from '../common/pagination/cursor';
import type { ReviewDto } from './dto/review.dto';

/** The sort key of the last review of a page. */
export type ReviewCursor = Pick<ReviewDto, 'createdAt' | 'id'>;

const MAX_EPOCH_MS = Date.UTC(9999, 0);

function isCursorPayload(value: unknown): value is [epochMs: number, reviewId: string] {
  if (!Array.isArray(value)) {
    return false;
  }
  const [epochMs, reviewId] = value as unknown[];
  return (
    typeof epochMs === 'number' &&
    epochMs >= 0 &&
    epochMs <= MAX_EPOCH_MS &&
    isUUID(reviewId, 'loose')
  );
}

export function encodeReviewCursor({ createdAt, id }: ReviewCursor): string {
  return encodeCursor([createdAt.getTime(), id]);
}

export function decodeReviewCursor(cursor: string): ReviewCursor {
  const [epochMs, id] = decodeCursor(cursor, isCursorPayload);
  return { createdAt: new Date(epochMs), id };
}
