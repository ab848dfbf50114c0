import type { NestExpressApplication } from '@nestjs/platform-express';
import supertest from 'supertest';
import { inject } from 'vitest';
import type { Environment } from '../../src/config/environment';
import { createApp } from '../../src/create-app';
import { Database } from '../../src/database/database';
import type { Mailer } from '../../src/mail/mailer';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { cloneDatabase, deleteAllRows } from './scratch-database';
import { createTemporaryDirectory } from './temporary-directory';
import { createTestEnvironment } from './test-environment';

/** Tuesday, 12:00 in Madrid. */
export const DEFAULT_TEST_TIME = '2027-02-09T11:00:00Z';

interface TestAppOptions {
  now?: string;
  environment?: Partial<Environment>;
  /** Receives the mail instead of `TestApp.mailer`. */
  mailer?: Mailer;
}

export interface TestApp {
  app: NestExpressApplication;
  url: string;
  api: supertest.Agent;
  database: Database;
  clock: FakeClock;
  mailer: FakeMailer;
  environment: Environment;
  /** Empties the tables and the recorded mail, and returns the clock to its initial time. */
  reset: () => Promise<void>;
  close: () => Promise<void>;
}

/** Starts the whole application on a database and a media directory of its own. */
export async function createTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const initialTime = options.now ?? DEFAULT_TEST_TIME;
  const scratchDatabase = await cloneDatabase(inject('templateDatabaseUrl'));
  const mediaDirectory = await createTemporaryDirectory();
  const environment = createTestEnvironment({
    DATABASE_URL: scratchDatabase.url,
    MEDIA_DIRECTORY: mediaDirectory.path,
    ...options.environment,
  });
  const clock = new FakeClock(initialTime);
  const mailer = new FakeMailer();

  async function removeStorage(): Promise<void> {
    await Promise.all([scratchDatabase.drop(), mediaDirectory.remove()]);
  }

  const app = await createApp({ environment, clock, mailer: options.mailer ?? mailer }).catch(
    async (error: unknown) => {
      await removeStorage();
      throw error;
    },
  );
  await app.listen(environment.PORT, environment.HOST);
  const url = await app.getUrl();
  const database = app.get(Database);

  return {
    app,
    url,
    api: supertest(url),
    database,
    clock,
    mailer,
    environment,
    reset: async () => {
      await deleteAllRows(database);
      mailer.clearMails();
      clock.setCurrentTime(initialTime);
    },
    close: async () => {
      await app.close();
      await removeStorage();
    },
  };
}
