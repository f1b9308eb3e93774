import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer.js';
import { formatSignInEmail } from './signInEmail.js';

const SMTP_TIMEOUT_MS = 10_000;

/** Opens one connection for each message, so an SMTP outage leaves no state to recover. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    // Otherwise an smtp:// server that does not offer STARTTLS receives the password unencrypted.
    requireTLS: new URL(smtpUrl).password !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSignInCode({ email, code, language }) {
      await transport.sendMail({
        from,
        to: { name: '', address: email },
        ...formatSignInEmail(code, language),
      });
    },
  };
}
