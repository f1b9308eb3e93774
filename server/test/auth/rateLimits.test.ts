import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import { HOUR_MS } from '../../src/durations.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';

const EMAIL = 'ada@example.com';

function sendCodeRequest(server, email = `${randomUUID()}@example.com`) {
  return server.http.post('/auth/request').send({ email });
}

async function exhaustHourlyLimit(server) {
  for (let index = 0; index < 10; index++) await sendCodeRequest(server, EMAIL).expect(204);
}

/** rate-limiter-flexible reads `Date.now` rather than the injected clock. */
function advanceSystemTime(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => vi.useRealTimers());
}

test('limits codes for one email across instances', async ({ server, startInstance }) => {
  await exhaustHourlyLimit(server);

  const response = await sendCodeRequest(await startInstance(), ' ADA@example.com');

  expectError(response, 429, 'rate_limited');
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(3000);
});

test('does not limit other emails', async ({ server }) => {
  await exhaustHourlyLimit(server);

  await sendCodeRequest(server).expect(204);
});

test('limits one client address to 20 codes a day for one email', async ({ server }) => {
  await exhaustHourlyLimit(server);
  advanceSystemTime(HOUR_MS);
  await exhaustHourlyLimit(server);
  advanceSystemTime(HOUR_MS);

  expectError(await sendCodeRequest(server, EMAIL), 429, 'rate_limited');
});

test('sends a code after another client address reached its limits for the email', async ({
  server,
  startInstance,
}) => {
  const proxiedServer = await startInstance({ environment: { TRUSTED_PROXY_COUNT: '1' } });
  for (let hourIndex = 0; hourIndex < 3; hourIndex++) {
    advanceSystemTime(HOUR_MS);
    for (let index = 0; index < 11; index++) await sendCodeRequest(server, EMAIL);
  }

  await sendCodeRequest(proxiedServer, EMAIL).set('X-Forwarded-For', '192.0.2.1').expect(204);
});

test('limits one email to 30 codes a day from all client addresses', async ({ startInstance }) => {
  const server = await startInstance({ environment: { TRUSTED_PROXY_COUNT: '1' } });
  const sendFromAddress = (index) =>
    sendCodeRequest(server, EMAIL).set('X-Forwarded-For', `192.0.2.${index}`);
  for (let index = 0; index < 30; index++) await sendFromAddress(index).expect(204);

  expectError(await sendFromAddress(30), 429, 'rate_limited');
});

test('limits both sign-in routes by client address', async ({ startInstance }) => {
  const server = await startInstance({ environment: { SIGN_IN_LIMIT_PER_ADDRESS: '2' } });
  await server.signIn();

  expectError(await sendCodeRequest(server), 429, 'rate_limited');
  expectError(await server.verifySignInCode(EMAIL, '000000'), 429, 'rate_limited');
});

test.for([
  { proxyCount: '0', addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 429 },
  { proxyCount: '1', addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 204 },
  { proxyCount: '1', addresses: ['192.0.2.1', '192.0.2.2, 192.0.2.1'], expectedStatus: 429 },
  { proxyCount: '1', addresses: ['192.0.2.1', '::ffff:192.0.2.1'], expectedStatus: 429 },
  { proxyCount: '1', addresses: ['2001:db8::1', '2001:db8::2'], expectedStatus: 429 },
  { proxyCount: '1', addresses: ['2001:db8::1', '2001:db8:0:1::1'], expectedStatus: 204 },
])(
  'returns $expectedStatus for X-Forwarded-For $addresses with $proxyCount trusted proxies',
  async ({ proxyCount, addresses, expectedStatus }, { startInstance }) => {
    const server = await startInstance({
      environment: { SIGN_IN_LIMIT_PER_ADDRESS: '1', TRUSTED_PROXY_COUNT: proxyCount },
    });
    await sendCodeRequest(server).set('X-Forwarded-For', addresses[0]).expect(204);

    await sendCodeRequest(server).set('X-Forwarded-For', addresses[1]).expect(expectedStatus);
  },
);
