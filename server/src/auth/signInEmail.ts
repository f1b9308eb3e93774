import { MINUTE_MS } from '../durations.js';
import { SIGN_IN_CODE_LIFETIME_MS } from '../limits.js';
import type { Language } from './schemas.js';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

const TRANSLATIONS: Record<Language, { subject: string; introduction: string; footer: string }> = {
  en: {
    subject: 'Your Whichbox sign-in code',
    introduction: 'Enter this code in Whichbox to sign in:',
    footer: `It works once and expires in ${LIFETIME_MINUTES} minutes. If you didn’t ask for it, you can ignore this email.`,
  },
  de: {
    subject: 'Dein Anmeldecode für Whichbox',
    introduction: 'Gib diesen Code in Whichbox ein, um dich anzumelden:',
    footer: `Er gilt nur einmal und läuft in ${LIFETIME_MINUTES} Minuten ab. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail ignorieren.`,
  },
  es: {
    subject: 'Tu código de acceso a Whichbox',
    introduction: 'Introduce este código en Whichbox para iniciar sesión:',
    footer: `Solo sirve una vez y caduca en ${LIFETIME_MINUTES} minutos. Si no lo has pedido, puedes ignorar este correo.`,
  },
  fr: {
    subject: 'Votre code de connexion Whichbox',
    introduction: 'Saisissez ce code dans Whichbox pour vous connecter\u00a0:',
    footer: `Il est à usage unique et expire dans ${LIFETIME_MINUTES} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.`,
  },
};

export function formatSignInEmail(code: string, language: Language) {
  const { subject, introduction, footer } = TRANSLATIONS[language];
  return { subject, text: `${introduction}\n\n${code}\n\n${footer}\n` };
}
