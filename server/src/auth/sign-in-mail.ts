import type { Language } from '../common/enums';
import { LIMITS } from '../common/limits';
import type { MailMessage } from '../mail/mailer';

const LIFETIME_MINUTES = LIMITS.signInCodeLifetimeSeconds / 60;

interface SignInMailCopy {
  subject: string;
  instruction: string;
  expiry: string;
  disclaimer: string;
}

const COPY_BY_LOCALE: Record<Language, SignInMailCopy> = {
  en: {
    subject: 'is your Eixim code',
    instruction: 'Hi! Enter this code in Eixim to sign in:',
    expiry: `It works once and expires in ${LIFETIME_MINUTES} minutes.`,
    disclaimer: "If you didn't ask for it, you can ignore this email.",
  },
  es: {
    subject: 'es tu código de Eixim',
    instruction: '¡Hola! Escribe este código en Eixim para iniciar sesión:',
    expiry: `Solo sirve una vez y caduca en ${LIFETIME_MINUTES} minutos.`,
    disclaimer: 'Si no lo has pedido tú, puedes ignorar este correo.',
  },
  ca: {
    subject: "és el teu codi d'Eixim",
    instruction: 'Hola! Escriu este codi en Eixim per a iniciar sessió:',
    expiry: `Només servix una vegada i caduca en ${LIFETIME_MINUTES} minuts.`,
    disclaimer: "Si no l'has demanat tu, pots ignorar este correu.",
  },
};

export function createSignInMail(email: string, code: string, locale: Language): MailMessage {
  const copy = COPY_BY_LOCALE[locale];
  return {
    to: email,
    subject: `${code} ${copy.subject}`,
    text: [copy.instruction, code, copy.expiry, copy.disclaimer].join('\n\n'),
  };
}
