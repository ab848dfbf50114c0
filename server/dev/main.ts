import { SystemClock } from '../src/common/clock';
import { runCommand } from '../src/common/run-command';
import { applyMigrations } from '../src/database/apply-migrations';
import { ConsoleMailer } from './console-mailer';
import { createCrossOriginApp } from './cross-origin-app';
import { createDatabaseIfMissing } from './database-administration';
import { createDevelopmentEnvironment } from './development-environment';
import { TEST_LOGINS } from './sample-data/test-logins';
import { seedSampleData } from './seed/seed-sample-data';

runCommand(async () => {
  const environment = createDevelopmentEnvironment(process.env);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await applyMigrations(environment.DATABASE_URL);

  const app = await createCrossOriginApp({
    environment,
    clock: new SystemClock(),
    mailer: new ConsoleMailer(),
  });
  app.enableShutdownHooks();
  console.log('Preparing the sample data…');
  await seedSampleData(app);
  await app.listen(environment.PORT, environment.HOST);

  console.log(`API listening on ${await app.getUrl()}`);
  console.log(`Test logins: ${Object.values(TEST_LOGINS).join(', ')}`);
  console.log('Sign-in codes are printed here instead of being sent.');
});
