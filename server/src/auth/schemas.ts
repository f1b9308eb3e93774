import { z } from 'zod';

import { accountSchema } from '../account/schemas.js';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email({ pattern: z.regexes.html5Email }))
  .meta({
    type: 'string',
    format: 'email',
    description: 'Case and surrounding spaces are ignored.',
  });

const languageSchema = z.enum(['en', 'de', 'es', 'fr']);

export const signInCodeRequestSchema = z
  .object({
    email: emailSchema,
    language: languageSchema.optional().describe('Language of the email. English if omitted.'),
  })
  .meta({ id: 'SignInCodeRequest' });

export const signInRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().trim().max(64).describe('The six digits from the email.'),
  })
  .meta({ id: 'SignInRequest' });

export const signInResponseSchema = z
  .object({
    token: z.string().describe('Session token for `Authorization: Bearer <token>`.'),
    account: accountSchema,
  })
  .meta({ id: 'SignInResponse' });

export type Language = z.infer<typeof languageSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
