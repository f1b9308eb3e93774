import { once } from 'node:events';

import { expect } from 'vitest';

import { objectDeletions } from '../../src/database/schema.js';
import { deleteDueObjects } from '../../src/media/objectDeletions.js';
import { createDevice, expectError } from '../support/apiClient.js';
import { blockRequest } from '../support/databaseLocks.js';
import { test } from '../support/fixtures.js';
import {
  createBox,
  createBoxes,
  createJpeg,
  createPhoto,
  pushBoxWithPhoto,
  uploadBoxWithPhoto,
} from '../support/records.js';
import { spawnDevServer } from '../support/serverProcess.js';

/** A push writes this table after its records, and an upload after its object. */
const LOCK_MEDIA_TABLE = 'lock table media in share mode';

test('SIGKILL during a push keeps every acknowledged record and none of that push', async ({
  databaseUrl,
  mediaDirectory,
  database,
  startInstance,
}) => {
  const serverProcess = await spawnDevServer(databaseUrl, mediaDirectory);
  const device = await serverProcess.signInWithPro();
  const acknowledgedBoxes = createBoxes(500);
  await device.push(...acknowledgedBoxes);
  const box = createBox();

  const outcome = await blockRequest(database, {
    statement: LOCK_MEDIA_TABLE,
    sendRequest: () => device.push(box, createPhoto(box)),
    onBlocked: () => serverProcess.sendSignal('SIGKILL'),
  });

  const reconnectedDevice = createDevice((await startInstance()).baseUrl, device);
  expect(outcome).toBeInstanceOf(Error);
  expect(await reconnectedDevice.pullAllRecords()).toEqual(acknowledgedBoxes);
});

test('SIGKILL during an upload keeps acknowledged media and discards that upload', async ({
  databaseUrl,
  mediaDirectory,
  database,
  mediaStore,
  startInstance,
}) => {
  const serverProcess = await spawnDevServer(databaseUrl, mediaDirectory);
  const device = await serverProcess.signInWithPro();
  const acknowledged = await uploadBoxWithPhoto(device);
  const { photo } = await pushBoxWithPhoto(device);

  await blockRequest(database, {
    statement: LOCK_MEDIA_TABLE,
    sendRequest: () => device.uploadMedia(photo.id, createJpeg()),
    onBlocked: () => serverProcess.sendSignal('SIGKILL'),
  });
  await database.update(objectDeletions).set({ dueAt: new Date(0) });
  await deleteDueObjects(database, mediaStore);

  const reconnectedDevice = createDevice((await startInstance()).baseUrl, device);
  await reconnectedDevice.downloadMedia(acknowledged.photo.id).expect(200, acknowledged.bytes);
  expectError(await reconnectedDevice.downloadMedia(photo.id), 404, 'media_not_found');
  expect((await reconnectedDevice.pull()).missingMediaIds).toEqual([photo.id]);
  expect(await mediaStore.listKeys()).toHaveLength(1);
});

test('SIGTERM refuses new connections, finishes an upload and exits with 0', async ({
  databaseUrl,
  mediaDirectory,
}) => {
  const serverProcess = await spawnDevServer(databaseUrl, mediaDirectory);
  const device = await serverProcess.signInWithPro();
  const { photo } = await pushBoxWithPhoto(device);
  const upload = device.startUpload(photo.id, { Expect: '100-continue' });
  await once(upload, 'continue');

  const result = serverProcess.sendSignal('SIGTERM');
  await expect.poll(() => serverProcess.http.get('/health').catch(String)).toMatch('ECONNREFUSED');
  const [response] = await once(upload.end(createJpeg()), 'response');

  expect(response.statusCode).toBe(204);
  expect(await result).toMatchObject({ exitCode: 0 });
});

test('stores nothing of an upload whose client disconnects', async ({
  server,
  device,
  mediaStore,
}) => {
  const { photo } = await pushBoxWithPhoto(device);
  const upload = device.startUpload(photo.id, { Expect: '100-continue', 'Content-Length': 2000 });
  await once(upload, 'continue');

  upload.write(createJpeg(1000), () => upload.destroy());
  await once(upload, 'error');

  expect((await device.pull()).missingMediaIds).toEqual([photo.id]);
  await server.stop();
  expect(await mediaStore.listKeys()).toEqual([]);
});
