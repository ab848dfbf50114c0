import { parseArgs } from 'node:util';
import { createCrossOriginApp } from '../../dev/cross-origin-app';
import { seedSampleData } from '../../dev/seed/seed-sample-data';
import { runCommand } from '../../src/common/run-command';
import type { Environment } from '../../src/config/environment';
import { FakeMailer } from '../support/fake-mailer';
import { createScratchDatabase } from '../support/scratch-database';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { createTestEnvironment } from '../support/test-environment';
import { addControlRoutes } from './control-routes';
import { TickingClock } from './ticking-clock';

async function runServer(environment: Environment, stopSignal: Promise<unknown>): Promise<void> {
  const { values: options } = parseArgs({
    options: { 'sample-data': { type: 'boolean' }, now: { type: 'string' } },
  });
  const clock = new TickingClock();
  if (options.now) {
    clock.setCurrentTime(options.now);
  }
  const mailer = new FakeMailer();
  const app = await createCrossOriginApp({ environment, clock, mailer });
  addControlRoutes(app, clock, mailer);
  if (options['sample-data']) {
    await seedSampleData(app);
  }
  await app.listen(environment.PORT, environment.HOST);
  console.log(`listening on ${await app.getUrl()}`);

  await stopSignal;
  app.getHttpServer().closeAllConnections();
  await app.close();
}

// The real server on scratch storage, for the app's acceptance and end-to-end tests.
runCommand(async () => {
  // The listeners stay registered: npm forwards a signal that the process group also received.
  const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  const database = await createScratchDatabase();
  const mediaDirectory = await createTemporaryDirectory();
  try {
    const environment = createTestEnvironment({
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: mediaDirectory.path,
      PORT: Number(process.env.PORT ?? 0),
    });
    await runServer(environment, stopSignal);
  } finally {
    await Promise.all([database.drop(), mediaDirectory.remove()]);
  }
});
