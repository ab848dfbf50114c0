import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/mail/smtp-mailer';
import { readCode, type ReceivedMail, startSmtpServer } from '../support/smtp-server';
import { createTestApp, type TestApp } from '../support/test-app';
import { EMAIL, requestCode, verifyCode } from './auth-requests';

const SHORT_TIMEOUT_MS = 200;

interface SmtpFixture {
  testApp: TestApp;
  receivedMails: ReceivedMail[];
}

async function startAppWithSmtp(
  serverOptions?: SMTPServerOptions,
  timeoutMs?: number,
): Promise<SmtpFixture> {
  const { url, receivedMails } = await startSmtpServer(serverOptions);
  const settings = { SMTP_URL: url, MAIL_FROM: 'Eixim <hola@example.com>' };
  const testApp = await createTestApp({ mailer: new SmtpMailer(settings, timeoutMs) });
  onTestFinished(() => testApp.close());
  return { testApp, receivedMails };
}

function rejectNthRecipient(position: number): SMTPServerOptions {
  let recipientCount = 0;
  return {
    onRcptTo(_address, _session, respond) {
      recipientCount += 1;
      respond(recipientCount === position ? new Error('Mailbox unavailable') : null);
    },
  };
}

describe('sign-in mail over SMTP', () => {
  it.each([
    ['en', 'Enter this code in Eixim to sign in'],
    ['es', 'Escribe este código en Eixim para iniciar sesión'],
    ['ca', 'Escriu este codi en Eixim per a iniciar sessió'],
  ] as const)('is written in the locale %s', async (locale, expectedText) => {
    const { testApp, receivedMails } = await startAppWithSmtp();

    await requestCode(testApp, EMAIL, locale).expect(200);

    expect(receivedMails).toEqual([
      { recipients: [EMAIL], source: expect.stringContaining(expectedText) },
    ]);
  });

  it('comes from MAIL_FROM with a code that signs in', async () => {
    const { testApp, receivedMails } = await startAppWithSmtp();
    await requestCode(testApp);

    const response = await verifyCode(testApp, readCode(receivedMails[0]));

    expect(receivedMails[0].source).toContain('From: Eixim <hola@example.com>');
    expect(response.body.user.email).toBe(EMAIL);
  });

  it('returns 503 when the SMTP server rejects the mail', async () => {
    const { testApp } = await startAppWithSmtp(rejectNthRecipient(1));

    const response = await requestCode(testApp);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'MAIL_UNAVAILABLE' });
  });

  it('returns 503 when the SMTP server never answers', async () => {
    const { testApp } = await startAppWithSmtp({ onConnect: () => undefined }, SHORT_TIMEOUT_MS);

    const response = await requestCode(testApp);

    expect(response.body).toMatchObject({ statusCode: 503, code: 'MAIL_UNAVAILABLE' });
  });

  it('allows an immediate retry after a failure', async () => {
    const { testApp } = await startAppWithSmtp(rejectNthRecipient(1));
    await requestCode(testApp).expect(503);

    const response = await requestCode(testApp);

    expect(response.status).toBe(200);
  });

  it('keeps the previous code valid after a failure', async () => {
    const { testApp, receivedMails } = await startAppWithSmtp(rejectNthRecipient(2));
    await requestCode(testApp).expect(200);
    testApp.clock.advanceTime(30_000);
    await requestCode(testApp).expect(503);

    const response = await verifyCode(testApp, readCode(receivedMails[0]));

    expect(response.status).toBe(200);
  });
});
