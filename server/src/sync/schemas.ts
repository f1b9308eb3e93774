import { z } from 'zod';

import { MAX_BATCH_SIZE } from '../limits.js';
import { epochMillisecondsSchema, uuidSchema } from '../validation.js';
import { syncRecordSchema } from './recordSchemas.js';

export const syncHeadersSchema = z.object({
  'x-sync-epoch': uuidSchema.describe('The `syncEpoch` under which the device turned sync on.'),
});

const serverTimeSchema = epochMillisecondsSchema.describe(
  'The server clock in epoch milliseconds, from which a device computes its clock offset.',
);

export const pushRequestSchema = z
  .object({
    records: z.array(syncRecordSchema).max(MAX_BATCH_SIZE),
    ifUnchangedSince: z
      .int()
      .min(0)
      .optional()
      .describe(
        'A cursor. If the server stored any record after it, nothing is stored and the response is 412.',
      ),
  })
  .meta({ id: 'PushRequest' });

/** Leaves the records unparsed, so that each is accepted or rejected separately. */
export const pushEnvelopeSchema = pushRequestSchema.extend({
  records: z.array(z.unknown()).max(MAX_BATCH_SIZE),
});

const rejectionCodeSchema = z
  .enum(['invalid_record', 'duplicate_record', 'updated_at_in_future', 'record_quota_exceeded'])
  .meta({
    id: 'RejectionCode',
    description: [
      '- `invalid_record`: it does not match SyncRecord, or contains NUL or a lone surrogate.',
      '- `duplicate_record`: an earlier valid record of the request has the same type and id.',
      '- `updated_at_in_future`: updatedAt is over 5 minutes after serverTime. Reset it from serverTime.',
      '- `record_quota_exceeded`: the record is new and the account is full.',
    ].join('\n'),
  });

const pushResultSchema = z
  .discriminatedUnion('status', [
    z
      .object({ status: z.literal('accepted') })
      .describe('The server stored this version, in this request or an earlier one.'),
    z
      .object({ status: z.literal('superseded'), winner: syncRecordSchema })
      .describe('The server holds a newer version, which the device stores.'),
    z
      .object({ status: z.literal('rejected'), code: rejectionCodeSchema, message: z.string() })
      .describe('The server did not store the record.'),
  ])
  .meta({ id: 'PushResult' });

export const pushResponseSchema = z
  .object({
    results: z
      .array(pushResultSchema)
      .describe('`results[i]` is the result for the changeId sent in `records[i]`.'),
    cursor: z
      .int()
      .describe(
        'The newest server timestamp of the account after this push, for the `ifUnchangedSince` of the next batch. Not a pull cursor.',
      ),
    serverTime: serverTimeSchema,
  })
  .meta({ id: 'PushResponse' });

function createIntegerParameterSchema(minimum: number, maximum = Number.MAX_SAFE_INTEGER) {
  return z
    .string()
    .regex(/^\d+$/, 'Expected a non-negative integer')
    .transform(Number)
    .pipe(z.int().min(minimum).max(maximum))
    .meta({ type: 'integer', minimum, maximum });
}

export const pullQuerySchema = z.object({
  since: createIntegerParameterSchema(0).describe(
    'The `cursor` of the last stored page, or 0 for every record. Never a device time.',
  ),
  purgedThrough: createIntegerParameterSchema(0)
    .optional()
    .describe('The `purgedThrough` of the last stored page. 0 if omitted.'),
  limit: createIntegerParameterSchema(1, MAX_BATCH_SIZE)
    .optional()
    .describe(`Page size. ${MAX_BATCH_SIZE} if omitted.`),
});

export const pullResponseSchema = z
  .object({
    records: z
      .array(syncRecordSchema)
      .describe('In the order in which the server stored them. A child may precede its parent.'),
    cursor: z
      .int()
      .describe(
        'The next `since`: the server timestamp (microseconds) of the last record. On the last page, the newest timestamp issued to the account, even if its record was purged.',
      ),
    hasMore: z.boolean().describe('False on the last page.'),
    purgedThrough: z
      .int()
      .describe(
        'The server timestamp of the newest purged tombstone, or 0. Stored with the cursor.',
      ),
    missingMediaIds: z
      .array(uuidSchema)
      .describe(
        'On the last page, every media id that a live record names and the server has no bytes for. Empty on other pages.',
      ),
    serverTime: serverTimeSchema,
  })
  .meta({ id: 'PullResponse' });

export type RejectionCode = z.infer<typeof rejectionCodeSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
