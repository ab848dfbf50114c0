import { Clock } from '../../src/common/clock';

/** A clock that can be set and then runs in real time. */
export class TickingClock extends Clock {
  private offsetMs = 0;

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  setCurrentTime(now: string): void {
    const timestamp = Date.parse(now);
    if (Number.isNaN(timestamp)) {
      throw new Error(`now (${now}) must be an ISO 8601 instant`);
    }
    this.offsetMs = timestamp - Date.now();
  }
}
