import { WEEKDAYS_FROM_MONDAY } from '@/utils/dates/madridTime';
import { createPlanValues } from '@test/factories/planValues';
import { createSession } from '@test/factories/session';

import { buildPreview, getPreviewOpenStatus } from './buildPreview';

const NOW = new Date('2027-02-09T11:00:00Z');

describe('buildPreview', () => {
  const { user } = createSession();

  it('shows the first occurrence that has not ended', () => {
    const starts = ['2027-02-06T19:00:00.000Z', '2027-02-13T19:00:00.000Z'];
    const values = createPlanValues({ occurrences: starts.map((startsAt) => ({ startsAt })) });

    expect(buildPreview(values, user, NOW)?.occurrence?.startsAt).toBe(starts[1]);
  });

  it('returns null instead of inventing a missing price', () => {
    expect(buildPreview(createPlanValues({ priceMin: '' }), user, NOW)).toBeNull();
  });
});

describe('getPreviewOpenStatus', () => {
  const SUNDAY_HOURS = [
    { weekday: 0, opens: '13:00', closes: '16:00' },
    { weekday: 0, opens: '20:00', closes: '02:00' },
  ];

  it.each([
    ['2027-02-14T15:00:00Z', false, '2027-02-14T19:00:00.000Z'],
    ['2027-02-15T00:00:00Z', true, '2027-02-15T01:00:00.000Z'],
    ['2027-02-15T01:00:00Z', false, '2027-02-21T12:00:00.000Z'],
  ])('at %s has isOpen %s until %s', (now, isOpen, changesAt) => {
    expect(getPreviewOpenStatus(SUNDAY_HOURS, new Date(now))).toEqual({ isOpen, changesAt });
  });

  it('has no next change for a venue that never closes', () => {
    const allWeek = WEEKDAYS_FROM_MONDAY.map((weekday) => ({
      weekday,
      opens: '00:00',
      closes: '00:00',
    }));

    expect(getPreviewOpenStatus(allWeek, NOW)).toEqual({ isOpen: true, changesAt: null });
  });
});
