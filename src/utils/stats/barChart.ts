import { clampValue } from '@/utils/numbers/clampValue';

/** A day without activity keeps a stub, and any activity is taller than the stub. */
const ZERO_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;

export function getBarHeights(values: number[], chartHeight: number): number[] {
  const maxValue = Math.max(...values);
  return values.map((value) =>
    value === 0 ? ZERO_BAR_HEIGHT : Math.max(MIN_BAR_HEIGHT, (value / maxValue) * chartHeight),
  );
}

/** Returns the index of the largest value, or of the latest one in a tie. */
export function getPeakIndex(values: number[]): number {
  return values.lastIndexOf(Math.max(...values));
}

export function clampBarIndex(index: number, barCount: number): number {
  return clampValue(index, 0, barCount - 1);
}

/** A touch that slides past either end selects the bar at that end. */
export function getTouchedBarIndex(touchX: number, chartWidth: number, barCount: number): number {
  return clampBarIndex(Math.floor((touchX / chartWidth) * barCount), barCount);
}
