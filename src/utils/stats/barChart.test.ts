import { getBarHeights, getPeakIndex, getTouchedBarIndex } from './barChart';

describe('getBarHeights', () => {
  it('scales the bars to the largest value', () => {
    expect(getBarHeights([10, 40, 20], 100)).toEqual([25, 100, 50]);
  });

  it('keeps a single event taller than none beside a large peak', () => {
    const [zeroHeight, singleEventHeight] = getBarHeights([0, 1, 10_000], 100);

    expect(singleEventHeight).toBeGreaterThan(zeroHeight);
  });

  it('draws stubs for a period without activity', () => {
    expect(getBarHeights([0, 0], 100)).toEqual([2, 2]);
  });
});

describe('getPeakIndex', () => {
  it('returns the latest of equal peaks', () => {
    expect(getPeakIndex([5, 1, 5, 2])).toBe(2);
  });
});

describe('getTouchedBarIndex', () => {
  it.each([
    [-20, 0],
    [9.9, 0],
    [10, 1],
    [300, 29],
    [500, 29],
  ])('maps x = %d of 300 to bar %d of 30', (touchX, expectedIndex) => {
    expect(getTouchedBarIndex(touchX, 300, 30)).toBe(expectedIndex);
  });
});
