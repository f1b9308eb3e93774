import { describe, expect } from 'vitest';

import { records } from '../../src/database/schema.js';
import { createDevice, expectError } from '../support/apiClient.js';
import { blockRequest } from '../support/databaseLocks.js';
import { dumpDatabase, test } from '../support/fixtures.js';
import { createBox, createJpeg, uploadBoxWithPhoto } from '../support/records.js';

async function refreshSyncEpoch(server, device) {
  const response = await device.http.get('/account').expect(200);
  return createDevice(server.baseUrl, { token: device.token, account: response.body });
}

describe('DELETE /cloud', () => {
  test('deletes every record and object', async ({ server, device, mediaStore }) => {
    await uploadBoxWithPhoto(device);

    await device.http.delete('/cloud').expect(204);

    const resetDevice = await refreshSyncEpoch(server, device);
    expect(await resetDevice.pull()).toMatchObject({ records: [], missingMediaIds: [] });
    await expect.poll(mediaStore.listKeys).toEqual([]);
  });

  test('invalidates the syncEpoch', async ({ device }) => {
    await device.http.delete('/cloud').expect(204);

    expectError(await device.http.get('/sync/pull?since=0'), 409, 'sync_epoch_mismatch');
  });

  test('releases the quota', async ({ startInstance }) => {
    const server = await startInstance({
      environment: { MAX_ACCOUNT_RECORD_COUNT: '2', MAX_ACCOUNT_MEDIA_BYTES: '1000' },
    });
    const device = await server.signInWithPro();
    await uploadBoxWithPhoto(device, createJpeg(1000));

    await device.http.delete('/cloud').expect(204);

    const resetDevice = await refreshSyncEpoch(server, device);
    const { photo, bytes } = await uploadBoxWithPhoto(resetDevice, createJpeg(1000));
    await resetDevice.downloadMedia(photo.id).expect(200, bytes);
  });

  test('rejects a push that was authorised before the syncEpoch changed', async ({
    device,
    database,
  }) => {
    const response = await blockRequest(database, {
      statement: 'update users set sync_epoch = gen_random_uuid()',
      sendRequest: () => device.http.post('/sync/push').send({ records: [createBox()] }),
    });

    expectError(response, 409, 'sync_epoch_mismatch');
    expect(await database.$count(records)).toBe(0);
  });
});

describe('DELETE /account', () => {
  test('leaves no row or object of the user', async ({ device, database, mediaStore }) => {
    await uploadBoxWithPhoto(device);

    await device.http.delete('/account').expect(204);

    const dump = await dumpDatabase(database);
    expect(dump).not.toContain(device.account.userId);
    expect(dump).not.toContain(device.account.email);
    await expect.poll(mediaStore.listKeys).toEqual([]);
  });

  test('rejects a claim that was authorised before the deletion', async ({ device, database }) => {
    const response = await blockRequest(database, {
      statement: 'delete from users',
      sendRequest: () => device.claimEntitlement(),
    });

    expectError(response, 401, 'invalid_session');
  });

  test('revokes the sessions of every device', async ({ server, device }) => {
    const secondDevice = await server.signIn(device.account.email);

    await device.http.delete('/account').expect(204);

    expectError(await secondDevice.http.get('/account'), 401, 'invalid_session');
  });
});

test.for(['/cloud', '/account'])('DELETE %s works without Pro', async (path, { server }) => {
  const device = await server.signIn();

  await device.http.delete(path).expect(204);
});
