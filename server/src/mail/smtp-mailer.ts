import { createTransport, type Transporter } from 'nodemailer';
import type { Environment } from '../config/environment';
import { Mailer, type MailMessage } from './mailer';

const DEFAULT_TIMEOUT_MS = 8_000;

export class SmtpMailer extends Mailer {
  private readonly transporter: Transporter;

  /** `timeoutMs` applies to each of DNS lookup, connection, greeting and socket inactivity. */
  constructor(
    environment: Pick<Environment, 'SMTP_URL' | 'MAIL_FROM'>,
    timeoutMs = DEFAULT_TIMEOUT_MS,
  ) {
    super();
    this.transporter = createTransport(
      {
        url: environment.SMTP_URL,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      },
      { from: environment.MAIL_FROM },
    );
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    // nodemailer parses a string as an address list; an object is always one recipient.
    await this.transporter.sendMail({ to: { name: '', address: to }, subject, text });
  }
}
