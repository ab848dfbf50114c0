import { Clock } from '../../src/common/clock';

/** A clock that only moves when a test moves it. */
export class FakeClock extends Clock {
  private currentTime: Date;

  constructor(initialTime: string | Date) {
    super();
    this.currentTime = new Date(initialTime);
  }

  getCurrentTime(): Date {
    return new Date(this.currentTime);
  }

  setCurrentTime(time: string | Date): void {
    this.currentTime = new Date(time);
  }

  advanceTime(milliseconds: number): void {
    this.currentTime = new Date(this.currentTime.getTime() + milliseconds);
  }
}
