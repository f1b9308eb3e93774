import { z } from 'zod';

import { ApiError } from './apiError.js';

export const uuidSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lower-case UUID');

export const epochMillisecondsSchema = z.int().min(0).describe('Epoch milliseconds.');

/** Names the first invalid field and the violated constraint, never the submitted value. */
export function formatValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Returns the parsed input, or throws `invalid_request`. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatValidationError(result.error));
  return result.data;
}
