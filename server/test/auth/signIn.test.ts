import { expect } from 'vitest';

import { MINUTE_MS } from '../../src/durations.js';
import { expectError } from '../support/apiClient.js';
import { dumpDatabase, test } from '../support/fixtures.js';

const EMAIL = 'ada@example.com';

function getIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function verifyConcurrently(server, code, requestCount) {
  return Promise.all(
    Array.from({ length: requestCount }, () => server.verifySignInCode(EMAIL, code)),
  );
}

test('returns a token that identifies the account', async ({ server }) => {
  const device = await server.signIn(EMAIL);

  const response = await device.http.get('/account').expect(200);

  expect(response.body).toEqual({ ...device.account, email: EMAIL });
});

test('ignores case and surrounding spaces in the email', async ({ server }) => {
  const { account } = await server.signIn(EMAIL);
  const code = await server.requestSignInCode('  Ada@Example.COM ');

  const response = await server.verifySignInCode('ADA@example.com\t', code).expect(200);

  expect(response.body.account).toEqual(account);
});

test('returns 401 for an incorrect code', async ({ server }) => {
  const code = await server.requestSignInCode(EMAIL);

  expectError(await server.verifySignInCode(EMAIL, getIncorrectCode(code)), 401, 'invalid_code');
});

test('returns 401 for the code of another email', async ({ server }) => {
  const code = await server.requestSignInCode('grace@example.com');

  expectError(await server.verifySignInCode(EMAIL, code), 401, 'invalid_code');
});

test('accepts a code until it is 10 minutes old', async ({ server, clock }) => {
  const code = await server.requestSignInCode(EMAIL);
  clock.now += 10 * MINUTE_MS - 1;

  await server.verifySignInCode(EMAIL, code).expect(200);
});

test('returns 401 for an expired code', async ({ server, clock }) => {
  const code = await server.requestSignInCode(EMAIL);
  clock.now += 10 * MINUTE_MS;

  expectError(await server.verifySignInCode(EMAIL, code), 401, 'invalid_code');
});

test('accepts a code once among concurrent requests', async ({ server }) => {
  const code = await server.requestSignInCode(EMAIL);

  const responses = await verifyConcurrently(server, code, 10);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(9).fill(401)]);
});

test.for([
  { attemptCount: 4, expectedStatus: 200 },
  { attemptCount: 5, expectedStatus: 401 },
])(
  'returns $expectedStatus after $attemptCount concurrent incorrect attempts',
  async ({ attemptCount, expectedStatus }, { server }) => {
    const code = await server.requestSignInCode(EMAIL);
    await verifyConcurrently(server, getIncorrectCode(code), attemptCount);

    await server.verifySignInCode(EMAIL, code).expect(expectedStatus);
  },
);

test('accepts a new code after the previous one reached the attempt limit', async ({ server }) => {
  await verifyConcurrently(server, getIncorrectCode(await server.requestSignInCode(EMAIL)), 5);

  await server.verifySignInCode(EMAIL, await server.requestSignInCode(EMAIL)).expect(200);
});

test('responds identically for an existing and an unknown account', async ({ server }) => {
  await server.signIn(EMAIL);
  const recordResponses = async (email) =>
    [
      await server.http.post('/auth/request').send({ email }),
      await server.verifySignInCode(email, 'incorrect'),
    ].map(({ status, text, headers }) => ({ status, text, headerNames: Object.keys(headers) }));

  expect(await recordResponses('unknown@example.com')).toEqual(await recordResponses(EMAIL));
});

test('stores no code, token, client address or unverified email', async ({ server, database }) => {
  const { token } = await server.signIn();
  const code = await server.requestSignInCode(EMAIL);

  const dump = await dumpDatabase(database);

  for (const value of [`"${code}"`, token, '127.0.0.1', EMAIL]) expect(dump).not.toContain(value);
});

test.for([
  '',
  'ada',
  'ada@example.com, grace@example.com',
  'ada@example.com\r\nBcc: grace@example.com',
  `${'a'.repeat(250)}@example.com`,
])('returns 400 for malformed email %#', async (email, { server }) => {
  expectError(await server.http.post('/auth/request').send({ email }), 400, 'invalid_request');
});
