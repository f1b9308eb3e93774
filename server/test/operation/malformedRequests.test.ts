import fc from 'fast-check';
import { expect } from 'vitest';

import { OPERATIONS } from '../../dev/openapi/operations.js';
import { createFakeProof } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import {
  createBox,
  createLabel,
  createLocation,
  createPhoto,
  createSpace,
  createTombstone,
  pushBoxWithPhoto,
} from '../support/records.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 100 };

const codeUnit = fc.oneof(
  fc.constantFrom('\0', '\ud800', '\udfff', '\\', '"', "'", '%', '@', '\n'),
  fc.nat(0xffff).map((code) => String.fromCharCode(code)),
);
const anyValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: codeUnit }),
  fc.maxSafeInteger(),
  fc.uuid(),
);

/** Generates copies of `value` in which one property, at any depth, is replaced or removed. */
function generateMutations(value) {
  if (typeof value !== 'object' || value === null) return fc.option(anyValue, { nil: undefined });
  return fc
    .constantFrom(...Object.keys(value))
    .chain((key) =>
      fc
        .oneof(anyValue, generateMutations(value[key]))
        .map((mutation) => ({ ...value, [key]: mutation })),
    );
}

const space = createSpace();
const box = createBox();
const mutatedRecord = fc
  .constantFrom(
    space,
    createLocation(space),
    box,
    createPhoto(box),
    createLabel(box),
    createTombstone(box),
  )
  .chain((record) =>
    fc.oneof(
      generateMutations(record),
      // A new id, so that valid mutations reach the database rather than lose a conflict.
      fc
        .tuple(fc.uuid(), generateMutations(record.fields))
        .map(([id, fields]) => ({ ...record, id, fields })),
    ),
  );

const MUTATED_BODIES = {
  requestSignInCode: generateMutations({ email: 'ada@example.com', language: 'en' }),
  verifySignInCode: generateMutations({ email: 'ada@example.com', code: '123456' }),
  claimEntitlement: generateMutations(createFakeProof()),
  pushRecords: fc.oneof(
    generateMutations({ records: null, ifUnchangedSince: 0 }),
    fc.record({ records: fc.constant([]), ifUnchangedSince: anyValue }),
    { weight: 4, arbitrary: fc.record({ records: fc.array(mutatedRecord, { minLength: 10 }) }) },
  ),
};

function findOperation(operationId) {
  return OPERATIONS.find((operation) => operation.operationId === operationId);
}

function expectDocumentedResponse(operationId, { ok, status, body }) {
  const { responses, errorCodes } = findOperation(operationId);
  expect(status).toBeLessThan(500);
  expect(ok ? Object.keys(responses) : errorCodes).toContain(ok ? String(status) : body.error.code);
}

test.for(Object.keys(MUTATED_BODIES))(
  '%s returns no 500 for a malformed body',
  async (operationId, { device }) => {
    const { method, path } = findOperation(operationId);
    const bodyText = fc.oneof(
      { weight: 6, arbitrary: MUTATED_BODIES[operationId].map((body) => JSON.stringify(body)) },
      fc.json(),
      fc.string({ unit: codeUnit }),
    );

    await fc.assert(
      fc.asyncProperty(bodyText, async (text) => {
        expectDocumentedResponse(
          operationId,
          await device.http[method](path).type('json').send(text),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('pullRecords returns no 500 for a malformed query', async ({ device }) => {
  await fc.assert(
    fc.asyncProperty(
      generateMutations({ since: 0, purgedThrough: 0, limit: 10 }),
      async (query) => {
        const parameters = Object.entries(query).map(([name, value]) => [
          name,
          JSON.stringify(value),
        ]);
        const response = await device.http.get(`/sync/pull?${new URLSearchParams(parameters)}`);
        expectDocumentedResponse('pullRecords', response);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('uploadMedia returns no 500 for malformed bytes or headers', async ({ device }) => {
  const { photo } = await pushBoxWithPhoto(device);
  const headers = fc.record({
    'Content-Type': fc.constantFrom('image/jpeg', 'image/jpeg; =', 'IMAGE/JPEG;a=b', '/'),
    'Content-Encoding': fc.constantFrom('identity', 'gzip', 'unknown'),
  });

  await fc.assert(
    fc.asyncProperty(fc.uint8Array(), headers, async (bytes, requestHeaders) => {
      const response = await device.uploadMedia(photo.id, Buffer.from(bytes)).set(requestHeaders);
      expectDocumentedResponse('uploadMedia', response);
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects a deeply nested record', async ({ device }) => {
  const body = `{"records":[${'['.repeat(100_000)}${']'.repeat(100_000)}]}`;

  const response = await device.http.post('/sync/push').type('json').send(body).expect(200);

  expect(response.body.results).toMatchObject([{ code: 'invalid_record' }]);
});
