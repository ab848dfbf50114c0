import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPhoto } from '../factories/photo';
import { createPublishedPlan } from '../factories/plan';
import { createDraftPlan } from '../factories/revision';
import { countByStatus, runInParallel } from '../support/parallel-requests';
import { FIRST_START, SECOND_START, setUpPublishingFixture } from './publishing-fixture';

const fixture = setUpPublishingFixture();
const OCCURRENCE = { id: randomUUID(), startsAt: FIRST_START };
const OPENING = { weekday: 1, opens: '10:00', closes: '14:00' };

describe('saving a draft', () => {
  it('accepts incomplete content', async () => {
    const response = await fixture.testApp.api
      .post('/me/plans')
      .set(fixture.creator.headers)
      .send({ title: ' Torno ', body: '' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      status: 'draft',
      isLive: false,
      title: 'Torno',
      body: null,
      occurrences: [],
    });
  });

  it('makes one plan from repeated saves under a client-generated id', async () => {
    const planId = randomUUID();
    const draft = { title: 'Torno', occurrences: [{ startsAt: FIRST_START }] };

    const responses = await runInParallel(5, () => fixture.savePlan(planId, draft));

    expect(countByStatus(responses)).toEqual({ 200: 5 });
    expect(await fixture.listMyPlans()).toMatchObject([{ id: planId, ...draft }]);
  });

  it('clears a field that the next save omits', async () => {
    const { id } = await fixture.createDraft({ venueName: 'La Nau' });

    await fixture.savePlan(id, { title: 'Torno' });

    expect(await fixture.getMyPlan(id)).toMatchObject({ title: 'Torno', venueName: null });
  });

  it('clears websiteUrl when it is blank', async () => {
    const response = await fixture.savePlan(randomUUID(), { websiteUrl: ' ' });

    expect(response.body).toMatchObject({ status: 'draft', websiteUrl: null });
  });

  it('returns the photos in the saved order', async () => {
    const [first, second] = await runInParallel(2, () =>
      createPhoto(fixture.testApp.app, { ownerId: fixture.creator.id }),
    );

    const plan = await fixture.createDraft({ photoKeys: [second.photoKey, first.photoKey] });

    expect(plan.photos).toEqual([second, first]);
  });

  it("refuses another user's photoKey and keeps the draft", async () => {
    const draft = await fixture.createDraft();
    const { photoKey } = await createPhoto(fixture.testApp.app, { ownerId: fixture.reviewer.id });

    const response = await fixture.savePlan(draft.id, { photoKeys: [photoKey] });

    expect(response.body.fieldErrors).toMatchObject([{ field: 'photoKeys.0', code: 'NOT_FOUND' }]);
    expect(await fixture.getMyPlan(draft.id)).toEqual(draft);
  });

  it("refuses another plan's occurrence id", async () => {
    const { occurrences } = await fixture.createLivePlan();

    const response = await fixture.savePlan(randomUUID(), { occurrences });

    expect(response.body.fieldErrors).toMatchObject([
      { field: 'occurrences.0.id', code: 'NOT_FOUND' },
    ]);
  });

  it('never gives two drafts the same occurrence id', async () => {
    const { occurrences } = await fixture.createDraft();

    const copy = await fixture.createDraft({ occurrences });

    expect(copy.occurrences[0].id).not.toBe(occurrences[0].id);
  });

  it.each([
    ['title', 'TOO_LONG', 100, { title: 'a'.repeat(101) }],
    ['venueName', 'TOO_LONG', 100, { venueName: 'a'.repeat(101) }],
    ['recommendation', 'TOO_LONG', 200, { recommendation: 'a'.repeat(201) }],
    ['address', 'TOO_LONG', 200, { address: 'a'.repeat(201) }],
    ['body', 'TOO_LONG', 5000, { body: 'a'.repeat(5001) }],
    ['priceMin', 'TOO_SMALL', 0, { priceMin: -1 }],
    ['priceMax', 'TOO_LARGE', 9999.99, { priceMax: 10000 }],
    ['priceMin', 'TOO_MANY_DECIMALS', 2, { priceMin: 1.999 }],
    ['lat', 'TOO_LARGE', 39.6, { lat: 40.41 }],
    ['lon', 'TOO_SMALL', -0.5, { lon: -3.7 }],
    ['photoKeys', 'TOO_MANY', 8, { photoKeys: Array(9).fill(randomUUID()) }],
    ['occurrences', 'TOO_MANY', 200, { occurrences: Array(201).fill({ startsAt: FIRST_START }) }],
    ['openingHours', 'TOO_MANY', 28, { openingHours: Array(29).fill(OPENING) }],
    [
      'occurrences.0.startsAt',
      'TOO_FAR_AHEAD',
      2,
      { occurrences: [{ startsAt: '2029-02-10T00:00+01:00' }] },
    ],
    [
      'occurrences.0.endsAt',
      'TOO_FAR_AHEAD',
      2,
      { occurrences: [{ ...OCCURRENCE, endsAt: '2030-01-01T00:00Z' }] },
    ],
  ])('refuses %s as %s, naming the limit %d', async (field, code, limit, body) => {
    const response = await fixture.savePlan(randomUUID(), body);

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code, limit }] });
  });

  it.each([
    ['websiteUrl', 'INVALID_LINK', { websiteUrl: 'http://example.com' }],
    ['priceMax', 'INVALID_RANGE', { priceMin: 8, priceMax: 5 }],
    [
      'occurrences.0.endsAt',
      'INVALID_RANGE',
      { occurrences: [{ ...OCCURRENCE, endsAt: FIRST_START }] },
    ],
    ['occurrences.1.id', 'DUPLICATE', { occurrences: [OCCURRENCE, OCCURRENCE] }],
    ['openingHours.0.opens', 'INVALID', { openingHours: [{ ...OPENING, opens: '25:00' }] }],
  ])('refuses %s as %s', async (field, code, body) => {
    const response = await fixture.savePlan(randomUUID(), body);

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
  });
});

describe('submitting a draft', () => {
  it('names every missing field', async () => {
    const planId = randomUUID();
    await fixture.savePlan(planId, {});

    const response = await fixture.submitPlan(planId);

    const expectedFields =
      'title category body recommendation language address lat lon area priceMin occurrences';
    expect(response.body.fieldErrors).toMatchObject(
      expectedFields.split(' ').map((field) => ({ field, code: 'REQUIRED' })),
    );
  });

  it.each([
    ['occurrences', 'IN_THE_PAST', { occurrences: [{ startsAt: '2027-02-09T09:00:00.000Z' }] }],
    [
      'occurrences.1.startsAt',
      'DUPLICATE',
      { occurrences: [OCCURRENCE, { startsAt: FIRST_START }] },
    ],
    ['openingHours.1.opens', 'DUPLICATE', { openingHours: [OPENING, OPENING] }],
    ['openingHours', 'MUTUALLY_EXCLUSIVE', { occurrences: [OCCURRENCE], openingHours: [OPENING] }],
  ])('refuses %s as %s', async (field, code, content) => {
    const { id } = await fixture.createDraft(content);

    const response = await fixture.submitPlan(id);

    expect(response.body).toMatchObject({ statusCode: 400, fieldErrors: [{ field, code }] });
  });

  it.each([
    ['a free plan', { priceMin: 0 }],
    [
      'a run that has begun',
      { occurrences: [{ startsAt: '2027-02-01T09:00:00.000Z', endsAt: SECOND_START }] },
    ],
    [
      'a split shift past midnight',
      { openingHours: [OPENING, { weekday: 1, opens: '20:00', closes: '02:00' }] },
    ],
  ])('accepts %s', async (_description, content) => {
    const { id } = await fixture.createDraft(content);

    const response = await fixture.submitPlan(id);

    expect(response.body).toMatchObject({ id, status: 'pending', revisionId: expect.any(String) });
  });

  it('keeps the revision when the save and the submission are retried', async () => {
    const submission = await fixture.createSubmission({ occurrences: [{ startsAt: FIRST_START }] });

    await fixture
      .savePlan(submission.id, { ...submission, occurrences: [{ startsAt: FIRST_START }] })
      .expect(200);
    const response = await fixture.submitPlan(submission.id);

    expect(response.body).toEqual(submission);
  });
});

describe.each([
  ['draft', createDraftPlan],
  ['live plan', createPublishedPlan],
])("another creator's %s", (_description, createPlan) => {
  it.each([
    ['get', ''],
    ['put', ''],
    ['delete', ''],
    ['delete', '/revision'],
    ['post', '/submit'],
    ['post', '/occurrences/:occurrenceId/cancel'],
  ] as const)('is 404 for %s /me/plans/:id%s', async (method, subpath) => {
    const { id, occurrences } = await createPlan(fixture.testApp.app);
    const path = `/me/plans/${id}${subpath.replace(':occurrenceId', occurrences[0].id)}`;

    const response = await fixture.testApp.api[method](path).set(fixture.creator.headers).send({});

    expect(response.status).toBe(404);
  });

  it('is not listed', async () => {
    await createPlan(fixture.testApp.app);

    expect(await fixture.listMyPlans()).toEqual([]);
  });
});
