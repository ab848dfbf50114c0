import { getFormErrors } from '@test/support/getFormErrors';
import { setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import { buildOccurrences, createOccurrenceValues, OccurrenceForm } from './occurrenceForm';

function createValues(overrides: Partial<OccurrenceForm> = {}): OccurrenceForm {
  return { ...new OccurrenceForm(), startDay: '2027-03-21', startTime: '10:00', ...overrides };
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-15T12:00:00Z') }));
afterAll(() => jest.useRealTimers());

describe('buildOccurrences', () => {
  it.each([
    ['2027-03-21', '2027-03-28', ['2027-03-21T09:00:00.000Z', '2027-03-28T08:00:00.000Z']],
    ['2027-10-24', '2027-11-06', ['2027-10-24T08:00:00.000Z', '2027-10-31T09:00:00.000Z']],
  ])('keeps 10:00 in a weekly series from %s until %s', (startDay, repeatUntil, expectedStarts) => {
    const occurrences = buildOccurrences(createValues({ startDay, isWeekly: true, repeatUntil }));

    expect(occurrences.map(({ startsAt }) => startsAt)).toEqual(expectedStarts);
  });

  it.each([
    [{}, null],
    [{ endTime: '14:00' }, '2027-03-21T13:00:00.000Z'],
    [{ startTime: '22:00', endTime: '02:00' }, '2027-03-22T01:00:00.000Z'],
    [{ endTime: '14:00', isMultiDay: true, endDay: '2027-03-29' }, '2027-03-29T12:00:00.000Z'],
  ])('ends %j at %s', (overrides, expectedEnd) => {
    expect(buildOccurrences(createValues(overrides))[0].endsAt).toBe(expectedEnd);
  });

  it('gives the id of a changed occurrence to none of its repetitions', () => {
    const values = createValues({ id: 'first', isWeekly: true, repeatUntil: '2027-03-28' });

    expect(buildOccurrences(values).map(({ id }) => id)).toEqual(['first', undefined]);
  });

  describe('in January, on a phone in New York', () => {
    setUpPhoneTimeZone('America/New_York');

    it('stores 12 June 21:00 as 19:00Z', () => {
      const values = createValues({ startDay: '2027-06-12', startTime: '21:00' });

      expect(buildOccurrences(values)[0].startsAt).toBe('2027-06-12T19:00:00.000Z');
    });
  });
});

describe('createOccurrenceValues', () => {
  it.each([
    ['no end', null],
    ['an end past midnight', '2027-02-13T01:00:00.000Z'],
    ['a duration of 24 hours', '2027-02-13T19:00:00.000Z'],
    ['an end on the next evening', '2027-02-13T21:00:00.000Z'],
    ['an end several days later', '2027-02-16T09:00:00.000Z'],
  ])('preserves an occurrence with %s', (_description, endsAt) => {
    const occurrence = { id: 'first', startsAt: '2027-02-12T19:00:00.000Z', endsAt };

    expect(buildOccurrences(createOccurrenceValues([], occurrence))).toEqual([occurrence]);
  });

  it("suggests the times of the plan's last occurrence for a new one", () => {
    const values = createOccurrenceValues([{ id: 'last', startsAt: '2027-02-12T19:00:00.000Z' }]);

    expect(values).toMatchObject({ id: undefined, startDay: null, startTime: '20:00' });
  });
});

describe('OccurrenceForm', () => {
  const SKIPPED_TIME_ERROR = "02:30 doesn't exist on 28 March: the clocks go forward.";

  it.each([
    [{ startDay: '2027-03-28', startTime: '02:30' }, { startTime: SKIPPED_TIME_ERROR }],
    [
      { startTime: '02:30', isWeekly: true, repeatUntil: '2027-04-04' },
      { startTime: SKIPPED_TIME_ERROR },
    ],
    [{ startDay: '2027-03-27', endTime: '02:30' }, { endTime: SKIPPED_TIME_ERROR }],
    [
      { startDay: null, startTime: null },
      { startDay: 'Choose a day.', startTime: 'Choose a time.' },
    ],
    [{ startDay: '2027-01-15' }, { startDay: 'That date has already passed.' }],
    [{ startDay: '2029-01-16' }, { startDay: 'Choose a date within the next 2 years.' }],
    [
      { isMultiDay: true, endDay: '2027-03-21', endTime: '09:00' },
      { endDay: 'The end must come after the start.' },
    ],
    [
      { isWeekly: true, repeatUntil: '2027-03-27' },
      { repeatUntil: 'Choose a day at least a week after the first date.' },
    ],
    [
      { otherOccurrences: [{ startsAt: '2027-03-21T09:00:00.000Z' }] },
      { startTime: 'The plan already has this date.' },
    ],
  ])('refuses %j', (overrides, expectedErrors) => {
    expect(getFormErrors(OccurrenceForm, createValues(overrides))).toEqual(expectedErrors);
  });

  it('accepts a run of several days that has already begun', () => {
    const run = {
      startDay: '2027-01-10',
      isMultiDay: true,
      endDay: '2027-01-20',
      endTime: '20:00',
    };

    expect(getFormErrors(OccurrenceForm, createValues(run))).toEqual({});
  });

  it('refuses a series that exceeds the limit together with the other occurrences', () => {
    const series = createValues({
      startDay: '2027-01-16',
      isWeekly: true,
      repeatUntil: '2029-01-15',
    });
    const values = { ...series, startTime: '12:00', otherOccurrences: buildOccurrences(series) };

    expect(getFormErrors(OccurrenceForm, values)).toEqual({
      repeatUntil: 'A plan can have up to 200 dates.',
    });
  });
});
