export interface SlidingWindow {
  maxHitCount: number;
  durationSeconds: number;
}

/** Returns the seconds until every window admits another hit. `hitTimes` is newest first. */
export function getWaitSeconds(hitTimes: Date[], windows: SlidingWindow[], now: Date): number {
  const waits = windows.map(({ maxHitCount, durationSeconds }) => {
    const limitingHitTime = hitTimes.at(maxHitCount - 1);
    if (!limitingHitTime) {
      return 0;
    }
    const elapsedSeconds = (now.getTime() - limitingHitTime.getTime()) / 1000;
    return Math.ceil(durationSeconds - elapsedSeconds);
  });
  return Math.max(0, ...waits);
}
