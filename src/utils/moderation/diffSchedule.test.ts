import { createOccurrence } from '@test/factories/plan';

import type { OccurrenceDetailDto, OpeningHoursDto } from '@/store/api/api.generated';

import { diffOccurrences, diffOpeningHours } from './diffSchedule';

const NOW = new Date('2027-02-09T11:00:00Z');

describe('diffOccurrences', () => {
  const first = createOccurrence({ startsAt: '2027-02-13T10:00:00Z' });
  const second = createOccurrence({ startsAt: '2027-02-20T10:00:00Z' });

  function moveOccurrence(
    { id }: OccurrenceDetailDto,
    startsAt: string,
    endsAt?: string,
  ): OccurrenceDetailDto {
    return createOccurrence({ id, startsAt, endsAt });
  }

  it('reports an added date', () => {
    expect(diffOccurrences([first], [first, second], NOW, 'en')).toMatchObject([
      { label: 'New date', dayLabels: ['Sat 20 Feb'], before: null, after: '11:00' },
    ]);
  });

  it('reports a removed date', () => {
    expect(diffOccurrences([first, second], [second], NOW, 'en')).toMatchObject([
      { label: 'Cancelled date', dayLabels: ['Sat 13 Feb'], before: '11:00', after: null },
    ]);
  });

  it('reports an added end', () => {
    const proposed = moveOccurrence(first, first.startsAt, '2027-02-13T12:00:00Z');

    expect(diffOccurrences([first], [proposed], NOW, 'en')).toMatchObject([
      { label: 'Time', before: '11:00', after: '11:00–13:00' },
    ]);
  });

  it('names the last day of a date whose end moves by whole days', () => {
    const live = moveOccurrence(first, first.startsAt, '2027-02-13T12:00:00Z');
    const proposed = moveOccurrence(first, first.startsAt, '2027-02-15T12:00:00Z');

    expect(diffOccurrences([live], [proposed], NOW, 'en')).toMatchObject([
      { before: '11:00–13:00', after: 'Sat 13 Feb 11:00 – Mon 15 Feb 13:00' },
    ]);
  });

  it('names both days of a date that moves to another day', () => {
    const proposed = moveOccurrence(first, '2027-02-14T10:00:00Z');

    expect(diffOccurrences([first], [proposed], NOW, 'en')).toMatchObject([
      {
        label: 'Moved date',
        before: 'Saturday 13 February · 11:00',
        after: 'Sunday 14 February · 11:00',
      },
    ]);
  });

  it('merges dates with the same change of time, and lists each', () => {
    const proposed = [
      moveOccurrence(first, '2027-02-13T10:30:00Z'),
      moveOccurrence(second, '2027-02-20T10:30:00Z'),
    ];

    expect(diffOccurrences([first, second], proposed, NOW, 'en')).toMatchObject([
      { label: 'Time of 2 dates', dayLabels: ['Sat 13 Feb', 'Sat 20 Feb'], after: '11:30' },
    ]);
  });

  it('keeps dates with different changes apart', () => {
    const proposed = [
      moveOccurrence(first, '2027-02-13T10:30:00Z'),
      moveOccurrence(second, '2027-02-20T17:00:00Z'),
    ];

    expect(diffOccurrences([first, second], proposed, NOW, 'en')).toMatchObject([
      { after: '11:30' },
      { after: '18:00' },
    ]);
  });

  it('reports a date that is replaced by an equal one, which cancels its saves', () => {
    const replacement = createOccurrence({ startsAt: first.startsAt });

    expect(diffOccurrences([first], [replacement], NOW, 'en')).toMatchObject([
      { label: 'New date' },
      { label: 'Cancelled date' },
    ]);
  });
});

describe('diffOpeningHours', () => {
  function createRows(weekdays: number[], opens: string, closes: string): OpeningHoursDto[] {
    return weekdays.map((weekday) => ({ weekday, opens, closes }));
  }

  it('merges weekdays with the same change, from Monday', () => {
    const liveHours = createRows([0, 1, 3], '10:00', '14:00');

    expect(diffOpeningHours(liveHours, createRows([3], '10:00', '14:00'), 'en')).toMatchObject([
      { dayLabels: ['Monday', 'Sunday'], before: '10:00–14:00', after: 'Closed' },
    ]);
  });

  it('reports a row past midnight that is added to an all-day row', () => {
    const liveHours = createRows([5], '00:00', '00:00');
    const proposedHours = [...liveHours, ...createRows([5], '22:00', '03:00')];

    expect(diffOpeningHours(liveHours, proposedHours, 'en')).toMatchObject([
      { before: 'Open all day', after: 'Open all day, 22:00–03:00' },
    ]);
  });

  it('reports the hours as removed when a venue becomes a dated plan', () => {
    const changes = diffOpeningHours(createRows([1], '10:00', '14:00'), [], 'en');

    expect(changes[0]).toMatchObject({ dayLabels: ['Monday'], before: '10:00–14:00', after: null });
  });
});
