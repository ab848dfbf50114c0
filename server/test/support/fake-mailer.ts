import { findSignInCode } from '../../dev/console-mailer';
import { Mailer, type MailMessage } from '../../src/mail/mailer';

/** Records mail in memory. */
export class FakeMailer extends Mailer {
  readonly sentMails: MailMessage[] = [];

  sendMail(mail: MailMessage): Promise<void> {
    this.sentMails.push(mail);
    return Promise.resolve();
  }

  /** Returns the code in the latest mail to `email`. */
  getSignInCode(email: string): string {
    const mail = this.sentMails.findLast(({ to }) => to === email);
    const code = mail && findSignInCode(mail);
    if (!code) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return code;
  }

  clearMails(): void {
    this.sentMails.length = 0;
  }
}
