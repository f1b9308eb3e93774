import { describe, expect } from 'vitest';

import { MINUTE_MS } from '../../src/durations.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createBox,
  createBoxes,
  createSpace,
  createTombstone,
  editRecord,
} from '../support/records.js';

const ACCEPTED = { status: 'accepted' };

const INVALID_RECORDS = {
  'a NUL': createBox({ name: 'a\0b' }),
  'a lone surrogate': createBox({ notes: 'a\ud83d' }),
  'an empty name': createBox({ name: '' }),
  'a name of 61 code points': createBox({ name: '📦'.repeat(61) }),
  'an upper-case id': { ...createBox(), id: 'AAAAAAAA-0000-4000-8000-000000000000' },
  'an unknown type': { ...createBox(), type: 'shelf' },
  'a fractional updatedAt': { ...createBox(), updatedAt: 1.5 },
  'a live box without fields': { ...createBox(), fields: null },
  'a box tombstone with fields': { ...createBox(), deleted: true },
  'a Space tombstone without fields': { ...createSpace(), deleted: true, fields: null },
  null: null,
};

function matchRejection(code) {
  return { status: 'rejected', code, message: expect.any(String) };
}

test.for(Object.keys(INVALID_RECORDS))(
  'rejects %s and stores the other records',
  async (name, { device }) => {
    const [firstBox, lastBox] = createBoxes(2);

    const results = await device.push(firstBox, INVALID_RECORDS[name], lastBox);

    expect(results).toEqual([ACCEPTED, matchRejection('invalid_record'), ACCEPTED]);
    expect(await device.pullAllRecords()).toEqual([firstBox, lastBox]);
  },
);

test('counts lengths in code points', async ({ device }) => {
  expect(await device.push(createBox({ name: '📦'.repeat(60) }))).toEqual([ACCEPTED]);
});

test('stores no property that the schema does not declare', async ({ device }) => {
  const box = createBox();

  await device.push({ ...box, fields: { ...box.fields, undeclared: '\0' } });

  expect(await device.pullAllRecords()).toEqual([box]);
});

test('rejects the second record with the same type and id', async ({ device }) => {
  const box = createBox();

  expect(await device.push(box, editRecord(box))).toEqual([
    ACCEPTED,
    matchRejection('duplicate_record'),
  ]);
  expect(await device.pullAllRecords()).toEqual([box]);
});

test('rejects an updatedAt over 5 minutes in the future', async ({ device, clock }) => {
  const results = await device.push(
    { ...createBox(), updatedAt: clock.now + 5 * MINUTE_MS },
    { ...createBox(), updatedAt: clock.now + 5 * MINUTE_MS + 1 },
  );

  expect(results).toEqual([ACCEPTED, matchRejection('updated_at_in_future')]);
});

describe('limits', () => {
  test('accepts the largest valid batch', async ({ device }) => {
    const repeatEscape = (length) => '\u0001'.repeat(length);
    const boxes = createBoxes(500, {
      name: repeatEscape(60),
      shelf: repeatEscape(40),
      description: repeatEscape(2000),
      notes: repeatEscape(2000),
    });

    expect(await device.push(...boxes)).toEqual(Array(500).fill(ACCEPTED));
  });

  test('returns 400 for 501 records', async ({ device }) => {
    const response = await device.http.post('/sync/push').send({ records: createBoxes(501) });

    expectError(response, 400, 'invalid_request');
    expect(await device.pullAllRecords()).toEqual([]);
  });

  test('rejects only new records in a full account', async ({ startInstance }) => {
    const server = await startInstance({ environment: { MAX_ACCOUNT_RECORD_COUNT: '3' } });
    const device = await server.signInWithPro();
    const [editedBox, deletedBox] = createBoxes(2);
    await device.push(editedBox, deletedBox);

    const results = await device.push(
      ...createBoxes(2),
      editRecord(editedBox),
      createTombstone(deletedBox),
    );

    expect(results).toEqual([
      ACCEPTED,
      matchRejection('record_quota_exceeded'),
      ACCEPTED,
      ACCEPTED,
    ]);
  });
});
