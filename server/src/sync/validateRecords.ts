import { z } from 'zod';

import { MAX_CLOCK_SKEW_MS } from '../limits.js';
import { formatValidationError } from '../validation.js';
import { getRecordKey } from './records.js';
import { syncRecordSchema, type SyncRecord } from './recordSchemas.js';
import type { PushResult, RejectionCode } from './schemas.js';

type Rejection = Extract<PushResult, { status: 'rejected' }>;
export type ValidationResult = { status: 'valid'; record: SyncRecord } | Rejection;

const compiledRecordSchema = z.compile(syncRecordSchema);

export function createRejection(code: RejectionCode, message: string): Rejection {
  return { status: 'rejected', code, message };
}

/** Applies the checks that need no database. Returns one result for each input, in order. */
export function validateRecords(inputs: unknown[], now: number): ValidationResult[] {
  const seenKeys = new Set<string>();

  return inputs.map((input) => {
    const { data: record, error } = compiledRecordSchema.safeParse(input);
    if (error) return createRejection('invalid_record', formatValidationError(error));

    const key = getRecordKey(record);
    if (seenKeys.has(key)) return createRejection('duplicate_record', `Duplicate record: ${key}`);
    seenKeys.add(key);

    if (record.updatedAt > now + MAX_CLOCK_SKEW_MS) {
      return createRejection(
        'updated_at_in_future',
        `updatedAt=${record.updatedAt} is over ${MAX_CLOCK_SKEW_MS} ms after serverTime=${now}`,
      );
    }
    return { status: 'valid', record };
  });
}
