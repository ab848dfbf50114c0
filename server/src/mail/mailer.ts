export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

/** Sends plain-text mail. The entry point chooses the implementation. */
export abstract class Mailer {
  /** Resolves once the message is accepted for delivery, and rejects otherwise. */
  abstract sendMail(message: MailMessage): Promise<void>;
}
