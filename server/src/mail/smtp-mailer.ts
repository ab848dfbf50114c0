import { createTransport, type Transporter } from 'nodemailer';
import { Mailer, type MailMessage } from './mailer';

const DEFAULT_TIMEOUT_MS = 8_000;

export interface SmtpMailerOptions {
  smtpUrl: string;
  mailFrom: string;
  /** Applies to each of DNS lookup, connection, greeting and socket inactivity. */
  timeoutMs?: number;
}

export class SmtpMailer extends Mailer {
  private readonly transporter: Transporter;

  constructor({ smtpUrl, mailFrom, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpMailerOptions) {
    super();
    this.transporter = createTransport(
      {
        url: smtpUrl,
        dnsTimeout: timeoutMs,
        connectionTimeout: timeoutMs,
        greetingTimeout: timeoutMs,
        socketTimeout: timeoutMs,
      },
      { from: mailFrom },
    );
  }

  async sendMail({ to, subject, text }: MailMessage): Promise<void> {
    // nodemailer parses a string as an address list; an object is always one recipient.
    await this.transporter.sendMail({ to: { name: '', address: to }, subject, text });
  }
}
