import { runInThisContext } from 'node:vm';

export const PHONE_TIME_ZONES = ['America/Los_Angeles', 'Europe/London', 'Asia/Tokyo'];

// Jest gives tests a copy of process.env, and only the original controls the zone of Date.
const processEnv: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the tests of the enclosing describe block with the phone in timeZone. */
export function setUpPhoneTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  beforeAll(() => {
    processEnv.TZ = timeZone;
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  afterAll(() => {
    processEnv.TZ = originalTimeZone;
  });
}
