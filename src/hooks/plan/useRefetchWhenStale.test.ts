import { createVenueDetail } from '@test/factories/plan';
import { act, renderHook } from '@testing-library/react-native';

import { MINUTE_MS } from '@/utils/dates/madridTime';

import { useRefetchWhenStale } from './useRefetchWhenStale';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-09T13:55+01:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['does not refetch before changesAt', 4, 0],
  ['refetches at changesAt', 5, 1],
  ['retries every minute while the response stays stale', 7, 3],
])('%s', (_name, minuteCount, expectedRefetchCount) => {
  const query = { fulfilledTimeStamp: Date.now(), refetch: jest.fn() };
  const openStatus = { isOpen: true, changesAt: '2027-02-09T14:00+01:00' };
  renderHook(() => useRefetchWhenStale(query, [createVenueDetail({ openStatus })]));

  for (let minute = 0; minute < minuteCount; minute += 1) {
    act(() => jest.advanceTimersByTime(MINUTE_MS));
  }

  expect(query.refetch).toHaveBeenCalledTimes(expectedRefetchCount);
});
