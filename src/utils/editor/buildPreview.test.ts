import { createPlanValues } from '@test/factories/planValues';
import { createSession } from '@test/factories/session';

import { buildPreview } from './buildPreview';

const NOW = new Date('2027-02-09T11:00:00Z');

describe('buildPreview', () => {
  const { user } = createSession();

  it('shows the first occurrence that has not ended', () => {
    const starts = ['2027-02-06T19:00:00.000Z', '2027-02-13T19:00:00.000Z'];
    const values = createPlanValues({ occurrences: starts.map((startsAt) => ({ startsAt })) });

    expect(buildPreview(values, user, NOW)?.occurrence?.startsAt).toBe(starts[1]);
  });

  it("shows a venue's hours on the next day that it opens", () => {
    const openingHours = [{ weekday: 0, opens: '13:00', closes: '16:00' }];
    const values = createPlanValues({ scheduleType: 'openingHours', openingHours });

    expect(buildPreview(values, user, NOW)?.dayHours).toEqual({
      day: '2027-02-14',
      ranges: openingHours,
    });
  });

  it('returns null instead of inventing a missing price', () => {
    expect(buildPreview(createPlanValues({ priceMin: '' }), user, NOW)).toBeNull();
  });
});
