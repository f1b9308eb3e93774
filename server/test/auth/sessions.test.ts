import { expect } from 'vitest';

import { rateLimits, sessions, signInCodes } from '../../src/database/schema.js';
import { DAY_MS } from '../../src/durations.js';
import { purgeExpiredData } from '../../src/purge.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';

test('revokes only the session that logs out', async ({ server, device }) => {
  const secondDevice = await server.signIn(device.account.email);

  await device.http.post('/auth/logout').expect(204);

  expectError(await device.http.get('/account'), 401, 'invalid_session');
  await secondDevice.http.get('/account').expect(200);
});

test('expires a session that is idle for 180 days', async ({ device, clock }) => {
  clock.now += 180 * DAY_MS;

  expectError(await device.http.get('/account'), 401, 'invalid_session');
});

test('restarts the idle timeout on each use', async ({ device, clock }) => {
  clock.now += 179 * DAY_MS;
  await device.http.get('/account').expect(200);
  clock.now += 179 * DAY_MS;

  await device.http.get('/account').expect(200);
});

test('purges expired sessions, codes and rate limits', async ({ server, database, clock }) => {
  await server.signIn();
  await server.requestSignInCode('ada@example.com');

  await purgeExpiredData(database, clock.now + 180 * DAY_MS);

  for (const table of [sessions, signInCodes, rateLimits])
    expect(await database.$count(table)).toBe(0);
});

test('keeps current sessions and codes in a purge', async ({ server, device, database, clock }) => {
  const code = await server.requestSignInCode('ada@example.com');

  await purgeExpiredData(database, clock.now);

  await device.http.get('/account').expect(200);
  await server.verifySignInCode('ada@example.com', code).expect(200);
});
