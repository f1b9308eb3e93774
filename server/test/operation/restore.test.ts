import { randomUUID } from 'node:crypto';

import { expect } from 'vitest';

import { objectDeletions, users } from '../../src/database/schema.js';
import { DAY_MS } from '../../src/durations.js';
import { reconcileRestoredData } from '../../src/restore/reconcileRestoredData.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import { createJpeg, uploadBoxWithPhoto } from '../support/records.js';
import { PRODUCTION_ENVIRONMENT, spawnEntryPoint } from '../support/serverProcess.js';
import { startSmtpListener } from '../support/smtpListener.js';

test('the after-restore command changes the syncEpoch', async ({
  server,
  device,
  databaseUrl,
  mediaDirectory,
}) => {
  const { result } = spawnEntryPoint('src/restore/index.ts', {
    ...PRODUCTION_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: (await startSmtpListener()).url,
  });

  expect(await result).toMatchObject({ exitCode: 0 });
  const signedInDevice = await server.signIn(device.account.email);
  expect(signedInDevice.account.syncEpoch).not.toBe(device.account.syncEpoch);
});

test('revokes every session', async ({ device, database, mediaStore }) => {
  await reconcileRestoredData(database, mediaStore);

  expectError(await device.http.get('/account'), 401, 'invalid_session');
});

test('revokes every sign-in code', async ({ server, database, mediaStore }) => {
  const code = await server.requestSignInCode('ada@example.com');

  await reconcileRestoredData(database, mediaStore);

  expectError(await server.verifySignInCode('ada@example.com', code), 401, 'invalid_code');
});

test('keeps records and media', async ({ server, device, database, mediaStore }) => {
  const { box, photo, bytes } = await uploadBoxWithPhoto(device);

  await reconcileRestoredData(database, mediaStore);

  const signedInDevice = await server.signIn(device.account.email);
  expect(await signedInDevice.pullAllRecords()).toEqual([box, photo]);
  await signedInDevice.downloadMedia(photo.id).expect(200, bytes);
});

test('lists media as missing when its object is absent', async ({
  server,
  device,
  database,
  mediaStore,
}) => {
  const { photo } = await uploadBoxWithPhoto(device);
  await mediaStore.deleteObject((await mediaStore.listKeys())[0]);
  const { bytes } = await uploadBoxWithPhoto(device);

  await reconcileRestoredData(database, mediaStore);

  const signedInDevice = await server.signIn(device.account.email);
  expect((await signedInDevice.pull()).missingMediaIds).toEqual([photo.id]);
  expect(await database.select().from(users)).toMatchObject([{ mediaByteCount: bytes.length }]);
});

test('schedules an object that no row names for deletion in 30 days', async ({
  device,
  database,
  mediaStore,
}) => {
  await uploadBoxWithPhoto(device);
  const objectKey = randomUUID();
  await mediaStore.putObject(objectKey, createJpeg());

  await reconcileRestoredData(database, mediaStore);

  const deletions = await database.select().from(objectDeletions);
  expect(deletions).toMatchObject([{ objectKey }]);
  expect((deletions[0].dueAt - Date.now()) / DAY_MS).toBeCloseTo(30);
});
