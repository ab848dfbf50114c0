import type { Response } from 'supertest';

export function runInParallel<Result>(
  count: number,
  operation: (index: number) => PromiseLike<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export function countByStatus(responses: Response[]): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of responses) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}
