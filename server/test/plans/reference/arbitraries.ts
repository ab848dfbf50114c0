import fc from 'fast-check';
import { addDays } from '../../../src/common/madrid-time';
import type { PlanQuery } from '../support/plan-client';
import type { ReferenceOccurrence } from './reference-dates';
import { STEPS_PER_DAY, TIME_STEP_MS, toWallDay } from './reference-hours';
import type { ReferencePlan } from './reference-list';

export const PROPERTY_SEED = 20270209;

const CATEGORIES = ['event', 'kids', 'market'] as const;
const AREA_IDS = ['ciutat-vella', 'l-eixample'] as const;
const PRICES = [0, 0.01, 8, 14.99, 15, 40];
const TITLE_WORDS = ['paella', 'paddle', 'fireworks', 'film'];
const POSITIONS = [
  { lat: 39.4745, lon: -0.3755 },
  { lat: 39.462, lon: -0.3718 },
  { lat: 39.479, lon: -0.386 },
  { lat: 39.4555, lon: -0.3525 },
  { lat: 39.477, lon: -0.324 },
];

/** An ordinary Friday at 18:00, both clock changes, and a new year. */
const ANCHOR_INSTANTS = [
  '2027-02-12T17:00Z',
  '2027-03-28T01:00Z',
  '2027-10-31T01:00Z',
  '2027-12-31T23:00Z',
];

function generateDuration(minDays: number, maxDays: number): fc.Arbitrary<number> {
  return fc
    .integer({ min: minDays * STEPS_PER_DAY, max: maxDays * STEPS_PER_DAY })
    .map((stepCount) => stepCount * TIME_STEP_MS);
}

/** Gives a value in one case of five, so that combined filters still match some plans. */
function generateRarely<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | undefined> {
  return fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 });
}

const uuidArbitrary = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));

const timeArbitrary = generateDuration(0, 1).map((duration) =>
  new Date(duration).toISOString().slice(11, 16),
);

export const instantArbitrary = fc
  .tuple(
    fc.constantFrom(...ANCHOR_INSTANTS),
    fc.oneof(generateDuration(-0.25, 0.25), generateDuration(-4, 4)),
  )
  .map(([anchor, offset]) => Date.parse(anchor) + offset);

export const openingHoursArbitrary = fc.array(
  fc.record({ weekday: fc.nat(6), opens: timeArbitrary, closes: timeArbitrary }),
  { minLength: 1, maxLength: 6 },
);

function generateOccurrence(now: number): fc.Arbitrary<ReferenceOccurrence> {
  return fc
    .record({
      id: uuidArbitrary,
      offset: fc.oneof(
        generateDuration(-0.125, 0.125),
        generateDuration(-1.5, 1.5),
        generateDuration(-6, 8),
      ),
      duration: fc.oneof(fc.constant(0), generateDuration(0, 0.25), generateDuration(0, 6)),
      isCancelled: generateRarely(fc.constant(true)).map(Boolean),
    })
    .map(({ offset, duration, ...occurrence }) => ({
      ...occurrence,
      start: now + offset,
      end: duration === 0 ? null : now + offset + duration,
    }));
}

function generatePlan(now: number): fc.Arbitrary<ReferencePlan> {
  const attributes = fc.record({
    id: uuidArbitrary,
    title: fc.subarray(TITLE_WORDS, { minLength: 1 }).map((words) => words.join(' ')),
    category: fc.constantFrom(...CATEGORIES),
    area: fc.constantFrom(...AREA_IDS),
    priceMin: fc.constantFrom(...PRICES),
    publishedAt: fc.integer({ min: now - 2, max: now }),
    isArchived: generateRarely(fc.boolean()).map(Boolean),
  });
  const schedule = fc.oneof(
    fc
      .array(generateOccurrence(now), { minLength: 1, maxLength: 4 })
      .map((occurrences) => ({ occurrences, openingHours: [] })),
    openingHoursArbitrary.map((openingHours) => ({ occurrences: [], openingHours })),
  );
  return fc
    .tuple(attributes, fc.constantFrom(...POSITIONS), schedule)
    .map(([plan, position, dates]) => ({ ...plan, ...position, ...dates }));
}

function generateDateFilter(now: number): fc.Arbitrary<PlanQuery> {
  const dayRange = fc
    .tuple(fc.integer({ min: -5, max: 6 }), fc.option(fc.nat(8)))
    .map(([offset, dayCount]) => {
      const startDate = addDays(toWallDay(now), offset);
      return { startDate, endDate: dayCount === null ? undefined : addDays(startDate, dayCount) };
    });
  return fc.oneof(
    fc.constantFrom<PlanQuery>({}, { datePreset: 'today' }, { datePreset: 'weekend' }),
    dayRange,
  );
}

function generateQuery(now: number): fc.Arbitrary<PlanQuery> {
  const otherFilters = fc.record({
    category: generateRarely(fc.subarray([...CATEGORIES], { minLength: 1 })),
    pricePreset: generateRarely(fc.constantFrom('free', 'under15')),
    maxPrice: generateRarely(fc.constantFrom(...PRICES)),
    openNow: generateRarely(fc.boolean()),
    area: generateRarely(fc.constantFrom(...AREA_IDS)),
    origin: generateRarely(fc.constantFrom('39.47,-0.376', '39.46,-0.36')),
    bbox: generateRarely(fc.constantFrom('-0.386,39.46,-0.35,39.48', '-0.38,39.45,-0.3,39.477')),
    searchQuery: generateRarely(fc.constantFrom('paella', 'fi', 'padd film')),
    sort: generateRarely(fc.constant('datedFirst')),
    limit: fc.constantFrom(1, 2, 3, 20),
  });
  return fc
    .tuple(generateDateFilter(now), otherFilters)
    .map(([dates, others]) => ({ ...dates, ...others }));
}

export interface Catalog {
  now: number;
  plans: ReferencePlan[];
  queries: PlanQuery[];
}

export const catalogArbitrary: fc.Arbitrary<Catalog> = instantArbitrary.chain((now) =>
  fc.record({
    now: fc.constant(now),
    plans: fc.array(generatePlan(now), { minLength: 8, maxLength: 16 }),
    queries: fc.array(generateQuery(now), { minLength: 10, maxLength: 10 }),
  }),
);
