import { createSession } from '@test/factories/session';
import { FakeApi } from '@test/fakes/FakeApi';
import { flushPromises, startStore } from '@test/support/testStore';

import type { AppStore } from '@/store/createStore';

import { moderationApi } from './moderationApi';

const { approveRevision, getReviewQueue, resolveReport } = moderationApi.endpoints;

let api: FakeApi;
let store: AppStore;

beforeEach(async () => {
  api = new FakeApi().setData('GET /review-queue', {
    revisions: [{ id: 'revision' }],
    applications: [],
    reports: [
      { id: 'report-1', review: { id: 'review' } },
      { id: 'report-2', review: { id: 'review' } },
    ],
  });
  store = await startStore({ api, session: createSession() });
  await store.dispatch(getReviewQueue.initiate());
  api.deferResponse('GET /review-queue');
});

async function listCachedIds(): Promise<string[]> {
  await flushPromises();
  const { revisions = [], reports = [] } = getReviewQueue.select()(store.getState()).data ?? {};
  return [...revisions, ...reports].map(({ id }) => id);
}

it('removes an approved revision before the queue is refetched', async () => {
  api.setData('POST /review-queue/revisions/revision/approve', '');

  await store.dispatch(approveRevision.initiate({ id: 'revision' }));

  expect(await listCachedIds()).not.toContain('revision');
});

it('keeps a revision whose approval fails', async () => {
  api.setError('POST /review-queue/revisions/revision/approve', 500, 'INTERNAL_ERROR');

  await store.dispatch(approveRevision.initiate({ id: 'revision' }));

  expect(await listCachedIds()).toContain('revision');
});

it.each([
  ['dismiss', ['revision', 'report-2']],
  ['remove', ['revision']],
] as const)('after the action %s on one of two reports, keeps %j', async (action, expectedIds) => {
  api.setData('POST /review-queue/reports/report-1/resolve', '');

  await store.dispatch(resolveReport.initiate({ id: 'report-1', resolveReportDto: { action } }));

  expect(await listCachedIds()).toEqual(expectedIds);
});
