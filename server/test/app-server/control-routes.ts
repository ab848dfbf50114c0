import type { NestExpressApplication } from '@nestjs/platform-express';
import { Database } from '../../src/database/database';
import { normalizeEmail } from '../../src/users/normalize-email';
import { UsersRepository } from '../../src/users/users.repository';
import { createPublishedPlan } from '../factories/plan';
import { createUser, type UserOverrides } from '../factories/user';
import type { FakeMailer } from '../support/fake-mailer';
import { deleteAllRows } from '../support/scratch-database';
import type { TickingClock } from './ticking-clock';
import { trackRequests } from './track-requests';

/** Adds the routes with which the app's tests arrange server state. They are not part of the API. */
export function addControlRoutes(
  app: NestExpressApplication,
  clock: TickingClock,
  mailer: FakeMailer,
): void {
  const router = app.getHttpAdapter().getInstance();
  const waitForRequests = trackRequests(app);

  router.get('/test-control/clock', (_request, response) => {
    response.json({ now: clock.getCurrentTime() });
  });

  router.put('/test-control/clock', (request, response) => {
    clock.setCurrentTime(request.body.now);
    response.json({ now: clock.getCurrentTime() });
  });

  router.get('/test-control/sign-in-code', (request, response) => {
    response.json({ code: mailer.getSignInCode(normalizeEmail(request.query.email as string)) });
  });

  router.post('/test-control/sessions', async (request, response) => {
    const overrides: UserOverrides = request.body ?? {};
    const existingUser = await app.get(UsersRepository).findUserByEmail(overrides.email ?? '');
    const { accessToken, refreshToken, headers, ...user } = await createUser(app, {
      ...existingUser,
      ...overrides,
    });
    response.json({ accessToken, refreshToken, user });
  });

  router.post('/test-control/plans', async (request, response) => {
    response.json(await createPublishedPlan(app, request.body));
  });

  /** A write that the previous test left running would deadlock with the deletion or outlive it. */
  async function emptyDatabase(): Promise<void> {
    await waitForRequests();
    await deleteAllRows(app.get(Database));
  }

  router.post('/test-control/reset', async (_request, response) => {
    // The second attempt covers a write that was still connecting during the first wait.
    await emptyDatabase().catch(emptyDatabase);
    mailer.clearMails();
    response.status(204).end();
  });
}
