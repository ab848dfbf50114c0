import type { ReviewQueueDto } from '@/store/api/api.generated';

import { API_URL } from './addresses';
import type { AppDriver } from './AppDriver';

/** Sample submissions are older than this, and those of running tests are newer. */
const MIN_SAMPLE_AGE_MS = 4 * 60 * 60 * 1000;

export async function serveQueue(app: AppDriver, queue: Partial<ReviewQueueDto>): Promise<void> {
  const json: ReviewQueueDto = { revisions: [], applications: [], reports: [], ...queue };
  await app.page.route(`${API_URL}/review-queue`, (route) => route.fulfill({ json }));
}

/** Returns the review queue without the submissions of tests that run in parallel. */
export async function fetchSampleQueue(app: AppDriver): Promise<ReviewQueueDto> {
  const session = await app.api.createSession({ role: 'reviewer' });
  const queue = await app.api.sendRequest<ReviewQueueDto>('GET', '/review-queue', { session });
  const cutoffTime = Date.parse(await app.getServerTime()) - MIN_SAMPLE_AGE_MS;

  return {
    revisions: queue.revisions.filter(({ submittedAt }) => Date.parse(submittedAt) < cutoffTime),
    applications: queue.applications.filter(({ createdAt }) => Date.parse(createdAt) < cutoffTime),
    reports: queue.reports,
  };
}
