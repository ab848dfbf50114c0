import { Mailer, type MailMessage } from '../src/mail/mailer';

export function findSignInCode(mail: MailMessage): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

/** Prints each sign-in code instead of sending it. */
export class ConsoleMailer extends Mailer {
  sendMail(mail: MailMessage): Promise<void> {
    console.log(`Sign-in code for ${mail.to}: ${findSignInCode(mail)}`);
    return Promise.resolve();
  }
}
