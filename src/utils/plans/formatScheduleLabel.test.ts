import { createOccurrence, createPlanSummary, createVenueDetail } from '@test/factories/plan';
import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import { formatDayScheduleLabel, formatScheduleLabel } from './formatScheduleLabel';

const NOW = new Date('2027-02-09T14:00+01:00');
const SPLIT_SHIFT = [
  { opens: '10:00', closes: '14:00' },
  { opens: '16:30', closes: '20:00' },
];

describe.each(PHONE_TIME_ZONES)('formatScheduleLabel with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it.each([
    ['2027-02-09T14:01+01:00', null, 'Today · 14:01'],
    ['2027-02-13T21:30+01:00', null, 'Sat 13 Feb · 21:30'],
    ['2027-02-09T14:00+01:00', null, 'On now'],
    ['2027-02-09T10:00+01:00', '2027-02-09T15:00+01:00', 'On now · until 15:00'],
    ['2027-02-01T10:00+01:00', '2027-02-21T20:00+01:00', 'On now · until Sun 21 Feb'],
    ['2027-02-09T12:00+01:00', null, 'Ended · Today · 12:00'],
  ])('labels an occurrence from %s to %s as "%s"', (startsAt, endsAt, expected) => {
    const plan = createPlanSummary({ occurrence: createOccurrence({ startsAt, endsAt }) });

    expect(formatScheduleLabel(plan, NOW, 'en')).toBe(expected);
  });

  it.each([
    [true, '2027-02-09T16:30+01:00', 'Open · until 16:30'],
    [true, null, 'Open all day'],
    [false, '2027-02-09T16:30+01:00', 'Opens 16:30'],
    [false, '2027-02-10T10:00+01:00', 'Opens tomorrow 10:00'],
    [false, '2027-02-14T10:00+01:00', 'Opens Sun 10:00'],
    [true, '2027-02-09T14:00+01:00', 'See opening hours'],
  ])('labels isOpen %s with changesAt %s as "%s"', (isOpen, changesAt, expected) => {
    const venue = createVenueDetail({ openStatus: { isOpen, changesAt } });

    expect(formatScheduleLabel(venue, NOW, 'en')).toBe(expected);
  });

  it.each([
    ['2027-02-09', 'Opens 16:30'],
    ['2027-02-13', 'Sat 13 Feb · 10:00–14:00, 16:30–20:00'],
  ])('labels a venue under a filter for %s as "%s"', (day, expected) => {
    const venue = createVenueDetail({
      openStatus: { isOpen: false, changesAt: '2027-02-09T16:30+01:00' },
      dayHours: { day, ranges: SPLIT_SHIFT },
    });

    expect(formatScheduleLabel(venue, NOW, 'en')).toBe(expected);
  });
});

describe('formatDayScheduleLabel', () => {
  it.each([
    ['2027-03-15', 'From 08:00'],
    ['2027-03-17', 'Until Fri 19 Mar'],
    ['2027-03-19', 'Until 23:00'],
  ])('labels a run from 15 to 19 March on %s as "%s"', (day, expected) => {
    const occurrence = createOccurrence({
      startsAt: '2027-03-15T08:00+01:00',
      endsAt: '2027-03-19T23:00+01:00',
    });

    expect(formatDayScheduleLabel(createPlanSummary({ occurrence }), day, NOW, 'en')).toBe(
      expected,
    );
  });

  it.each([
    ['2027-02-13T03:00+01:00', '2027-02-12', '23:00–03:00'],
    ['2027-02-13T03:00+01:00', '2027-02-13', 'Until 03:00'],
    [null, '2027-02-12', '23:00'],
    [null, '2027-02-13', '23:00 the night before'],
  ])('labels a late start with endsAt %s on %s as "%s"', (endsAt, day, expected) => {
    const occurrence = createOccurrence({ startsAt: '2027-02-12T23:00+01:00', endsAt });

    expect(formatDayScheduleLabel(createPlanSummary({ occurrence }), day, NOW, 'en')).toBe(
      expected,
    );
  });

  it("labels a venue with that day's hours", () => {
    const venue = createVenueDetail({ dayHours: { day: '2027-02-13', ranges: SPLIT_SHIFT } });

    expect(formatDayScheduleLabel(venue, '2027-02-13', NOW, 'en')).toBe('10:00–14:00, 16:30–20:00');
  });
});
