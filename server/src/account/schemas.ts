import { z } from 'zod';

import { uuidSchema } from '../validation.js';

export const accountSchema = z
  .object({
    userId: uuidSchema.describe('A device stores it to remember whose data it holds.'),
    email: z.string().describe('Trimmed and in lower case.'),
    syncEpoch: uuidSchema.describe(
      'Identifies the current cloud copy. It changes when the copy is deleted or restored from a backup.',
    ),
  })
  .meta({ id: 'Account' });

export type Account = z.infer<typeof accountSchema>;
