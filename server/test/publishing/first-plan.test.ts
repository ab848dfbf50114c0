import { expect, it, onTestFinished } from 'vitest';
import { setUserRole } from '../../src/users/set-user-role';
import { signIn } from '../auth/auth-requests';
import { buildApplication } from '../factories/application';
import { buildImage } from '../factories/photo';
import { buildPlanContent } from '../factories/plan';
import { createTestApp } from '../support/test-app';

it('publishes the first plan of an empty database with only the API and set-role', async () => {
  const testApp = await createTestApp();
  onTestFinished(testApp.close);
  const { api } = testApp;
  const reviewer = {
    Authorization: `Bearer ${(await signIn(testApp, 'staff@example.com')).accessToken}`,
  };
  const author = {
    Authorization: `Bearer ${(await signIn(testApp, 'neus@example.com')).accessToken}`,
  };
  await setUserRole(testApp.database, 'staff@example.com', 'reviewer');

  const application = await api.post('/applications').set(author).send(buildApplication());
  await api.post(`/review-queue/applications/${application.body.id}/approve`).set(reviewer);
  const photo = await api
    .post('/media')
    .set(author)
    .attach('file', await buildImage().jpeg().toBuffer(), 'photo.jpg');
  const geocoding = await api.post('/geocode').set(author).send({ query: 'c/ sueca 21' });
  const { label: address, lat, lon, area } = geocoding.body.items[0];
  const occurrences = [{ startsAt: '2027-02-13T19:00:00Z' }];
  const content = buildPlanContent({
    address,
    lat,
    lon,
    area,
    occurrences,
    photoKeys: [photo.body.photoKey],
  });
  const { id } = (await api.post('/me/plans').set(author).send(content)).body;
  const submission = await api.post(`/me/plans/${id}/submit`).set(author);
  await api.post(`/review-queue/revisions/${submission.body.revisionId}/approve`).set(reviewer);

  expect((await api.get('/plans')).body.items).toMatchObject([{ id, coverPhoto: photo.body }]);
  expect((await api.get('/plans/pins')).body.items).toMatchObject([{ id, lat, lon }]);
  expect((await api.get('/plans/calendar?month=2027-02')).body.items).toMatchObject([
    { day: '2027-02-13', planCount: 1 },
  ]);
});
