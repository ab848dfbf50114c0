/** The only source of the current time. SQL receives it as a parameter instead of using now(). */
export abstract class Clock {
  abstract getCurrentTime(): Date;
}

export class SystemClock extends Clock {
  getCurrentTime(): Date {
    return new Date();
  }
}
