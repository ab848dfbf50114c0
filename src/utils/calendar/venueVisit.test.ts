import { createVenueDetail } from '@test/factories/plan';
import { PHONE_TIME_ZONES, setUpPhoneTimeZone } from '@test/support/phoneTimeZone';

import { getDefaultVisit, validateVisit } from './venueVisit';

const TUESDAY_SPLIT_SHIFT = [
  { weekday: 2, opens: '10:00', closes: '14:00' },
  { weekday: 2, opens: '16:30', closes: '20:00' },
];

describe.each(PHONE_TIME_ZONES)('getDefaultVisit with the phone in %s', (timeZone) => {
  setUpPhoneTimeZone(timeZone);

  it.each([
    ['closed', '15:00', false, '16:30', { day: '2027-02-09', time: '16:30' }],
    ['open before another shift', '11:00', true, '14:00', { day: '2027-02-09', time: '16:30' }],
    ['in its last shift of the week', '17:00', true, '20:00', { day: '2027-02-16', time: '10:00' }],
    [
      'cached with an expired status',
      '17:00',
      false,
      '10:00',
      { day: '2027-02-16', time: '10:00' },
    ],
  ])(
    'returns the next opening of a venue that is %s',
    (_name, time, isOpen, changeTime, expected) => {
      const openStatus = { isOpen, changesAt: `2027-02-09T${changeTime}+01:00` };
      const now = new Date(`2027-02-09T${time}+01:00`);

      expect(getDefaultVisit({ openingHours: TUESDAY_SPLIT_SHIFT, openStatus }, now)).toEqual(
        expected,
      );
    },
  );

  it('returns the next full hour for a venue that never closes', () => {
    const venue = createVenueDetail({ openStatus: { isOpen: true, changesAt: null } });

    const visit = getDefaultVisit(venue, new Date('2027-02-09T12:20+01:00'));

    expect(visit).toEqual({ day: '2027-02-09', time: '13:00' });
  });
});

it.each([
  ['2027-02-09', '11:59', 'pastTime'],
  ['2027-02-09', '12:00', undefined],
  ['2027-03-28', '02:30', 'nonexistentTime'],
])('validates a visit on %s at %s with the error %s', (day, time, expected) => {
  expect(validateVisit({ day, time }, new Date('2027-02-09T12:00+01:00'))).toBe(expected);
});
