import { z } from 'zod';

export const MAX_EMAIL_LENGTH = 254;
export const CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, { error: 'common.validation.tooLong', abort: true })
    .regex(z.regexes.html5Email, 'sync.errors.invalidEmail'),
});

/** Drops the spaces and words that a pasted code may come with. */
export function extractCodeDigits(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
