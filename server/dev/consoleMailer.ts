import type { Mailer } from '../src/auth/mailer.js';

export function createConsoleMailer(): Mailer {
  return {
    async sendSignInCode({ email, code }) {
      console.log(`Sign-in code for ${email}: ${code}`);
    },
  };
}
