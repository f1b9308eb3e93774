import { randomUUID } from 'node:crypto';

import { describe, expect } from 'vitest';

import { OPERATIONS } from '../../dev/openapi/operations.js';
import { createFakeProof, expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';

const PUBLIC_PATHS = ['/health', '/auth/request', '/auth/verify'];
const SESSION_OPERATIONS = OPERATIONS.filter(({ path }) => !PUBLIC_PATHS.includes(path));
const PRO_OPERATIONS = OPERATIONS.filter(({ path }) => /^\/(sync|media)\//.test(path));

function sendRequest(client, { method, path }) {
  return client.http[method](path.replace('{photoId}', randomUUID()));
}

describe.for(SESSION_OPERATIONS)('$method $path requires a session', (operation) => {
  test('returns 401 without a token', async ({ server }) => {
    const response = await sendRequest(server, operation);

    expectError(response, 401, 'invalid_session');
    expect(response.headers['www-authenticate']).toBe('Bearer');
  });

  test('returns 401 for an unknown token', async ({ device }) => {
    const response = await sendRequest(device, operation).set('Authorization', 'Bearer unknown');

    expectError(response, 401, 'invalid_session');
  });
});

describe.for(PRO_OPERATIONS)('$method $path requires Pro and the syncEpoch', (operation) => {
  test('returns 403 when only another account has an entitlement', async ({ server }) => {
    await server.signInWithPro();

    expectError(await sendRequest(await server.signIn(), operation), 403, 'pro_required');
  });

  test('returns 403 once the subscription has expired', async ({ server, clock }) => {
    const device = await server.signIn();
    await device.claimEntitlement(createFakeProof({ expiresAt: clock.now + 1000 })).expect(200);
    clock.now += 1000;

    expectError(await sendRequest(device, operation), 403, 'pro_required');
  });

  test('returns 409 for another syncEpoch', async ({ device }) => {
    const response = await sendRequest(device, operation).set('X-Sync-Epoch', randomUUID());

    expectError(response, 409, 'sync_epoch_mismatch');
  });

  test('returns 400 without a syncEpoch', async ({ device }) => {
    expectError(await sendRequest(device, operation).unset('X-Sync-Epoch'), 400, 'invalid_request');
  });
});
