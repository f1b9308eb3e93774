import type { Language } from './schemas.js';

export interface Mailer {
  /** Resolves once the message has been accepted for delivery. */
  sendSignInCode(message: { email: string; code: string; language: Language }): Promise<void>;
}
