import { returnToForeground } from '@test/support/appState';
import { act, renderHook } from '@testing-library/react-native';

import { useNow, useToday } from './useNow';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-02-09T23:59:30+01:00') }));
afterEach(() => jest.useRealTimers());

it('updates at the start of each minute', () => {
  const { result } = renderHook(useNow);

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toEqual(new Date('2027-02-10T00:00+01:00'));
});

it('updates on return to the foreground, where no timer has fired', async () => {
  const { result } = renderHook(useNow);
  jest.setSystemTime(new Date('2027-02-10T08:15:20+01:00'));

  await returnToForeground();

  expect(result.current).toEqual(new Date('2027-02-10T08:15+01:00'));
});

it('keeps ticking after another subscriber unmounts', () => {
  const otherSubscriber = renderHook(useNow);
  const { result } = renderHook(useToday);
  otherSubscriber.unmount();

  act(() => jest.advanceTimersByTime(30_000));

  expect(result.current).toBe('2027-02-10');
});
