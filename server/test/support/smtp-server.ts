import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

export interface ReceivedMail {
  recipients: string[];
  source: string;
}

export interface TestSmtpServer {
  url: string;
  receivedMails: ReceivedMail[];
}

function decodeQuotedPrintable(source: string): string {
  const bytes = source
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

/** Receives mail on a loopback port until the current test finishes. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<TestSmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 200,
    onData(stream, { envelope }, acceptMail) {
      text(stream).then((source) => {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        receivedMails.push({ recipients, source: decodeQuotedPrintable(source) });
        acceptMail();
      }, acceptMail);
    },
    ...options,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
  return { url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`, receivedMails };
}

export function readCode({ source }: ReceivedMail): string {
  return /^\d{6}$/m.exec(source)?.[0] ?? '';
}
