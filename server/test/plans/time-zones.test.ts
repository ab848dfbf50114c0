import { afterAll, beforeAll, describe, expect, inject, it, vi } from 'vitest';
import { createPublishedPlan } from '../factories/plan';
import { cloneDatabase, type ScratchDatabase } from '../support/scratch-database';
import { createTestApp, type TestApp } from '../support/test-app';
import { PlanClient } from './support/plan-client';
import { parseHours } from './support/schedules';

describe.each([
  { processZone: 'America/Los_Angeles', databaseZone: 'Asia/Tokyo' },
  { processZone: 'Asia/Tokyo', databaseZone: 'America/Los_Angeles' },
])('with the process in $processZone and the database in $databaseZone', (zones) => {
  let database: ScratchDatabase;
  let testApp: TestApp;
  let client: PlanClient;
  let datedPlanId: string;

  beforeAll(async () => {
    vi.stubEnv('TZ', zones.processZone);
    database = await cloneDatabase(inject('templateDatabaseUrl'));
    const databaseUrl = new URL(database.url);
    databaseUrl.searchParams.set('options', `-c timezone=${zones.databaseZone}`);
    // Saturday 13 February at 00:30 in Madrid.
    testApp = await createTestApp({
      now: '2027-02-12T23:30:00Z',
      environment: { DATABASE_URL: databaseUrl.href },
    });
    client = new PlanClient(testApp.url);

    const occurrences = [{ startsAt: '2027-02-13T20:00:00Z' }];
    datedPlanId = (await createPublishedPlan(testApp.app, { occurrences })).id;
    await createPublishedPlan(testApp.app, { openingHours: parseHours('Sat 00:00-03:00') });
  });

  afterAll(async () => {
    await testApp.close();
    await database.drop();
    vi.unstubAllEnvs();
  });

  it('runs in those zones', async () => {
    const { rows } = await testApp.database.query('SHOW timezone');

    expect(rows).toEqual([{ TimeZone: zones.databaseZone }]);
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zones.processZone);
  });

  it.each(['today', 'weekend'] as const)('computes %s in Madrid', async (datePreset) => {
    expect(await client.listPlans({ datePreset })).toMatchObject([
      { occurrence: { startsAt: '2027-02-13T20:00:00.000Z' } },
      {
        openStatus: { isOpen: true, changesAt: '2027-02-13T02:00:00.000Z' },
        dayHours: { day: '2027-02-13' },
      },
    ]);
  });

  it('puts the dot on the day in Madrid', async () => {
    expect(await client.listDottedDays('2027-02')).toEqual(['2027-02-13']);
  });

  it("gives the detail's instants in UTC and its days in Madrid", async () => {
    const plan = await client.getPlan(datedPlanId);

    expect(plan.occurrences).toMatchObject([
      { startsAt: '2027-02-13T20:00:00.000Z', firstDay: '2027-02-13', lastDay: '2027-02-13' },
    ]);
  });
});
