import { getCachePartition, PARTITIONS } from './cachePolicy';

const ANDROID_MAX_DATABASE_BYTES = 6 * 2 ** 20;

it("leaves a tenth of Android's storage limit to settings and drafts", () => {
  const totalBytes = Object.values(PARTITIONS).reduce((sum, { maxBytes }) => sum + maxBytes, 0);

  expect(totalBytes).toBeLessThan(0.9 * ANDROID_MAX_DATABASE_BYTES);
});

it.each([
  ['listPlanPages', { category: undefined }, 'home'],
  ['listPlanPages', { datePreset: 'today' }, 'lists'],
  ['listPlanPages', { planId: ['plan-1'] }, 'details'],
  ['listPlanPages', { searchQuery: 'jazz' }, undefined],
  ['listPlanPins', {}, 'pins'],
  ['listPlanPins', { datePreset: 'today' }, 'filteredPins'],
  ['listPlanPins', { openNow: true }, undefined],
  ['getPlan', { id: 'plan-1' }, 'details'],
  ['listSavedPlans', undefined, 'savedPlans'],
  ['getReviewQueue', undefined, undefined],
])('assigns %s(%j) to partition %s', (endpointName, args, expectedName) => {
  expect(getCachePartition(endpointName, args, 'user-1')?.name).toBe(expectedName);
});
