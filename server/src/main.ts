import { Logger } from '@nestjs/common';
import { SystemClock } from './common/clock';
import { runCommand } from './common/run-command';
import { readEnvironment } from './config/environment';
import { createApp } from './create-app';
import { SmtpMailer } from './mail/smtp-mailer';

runCommand(async () => {
  const environment = readEnvironment();
  const app = await createApp({
    environment,
    clock: new SystemClock(),
    mailer: new SmtpMailer(environment),
  });
  app.enableShutdownHooks();
  await app.listen(environment.PORT, environment.HOST);
  Logger.log(`listening on ${await app.getUrl()}`, 'Server');
});
