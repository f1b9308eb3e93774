import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, onTestFinished } from 'vitest';

import { createDatabaseIfAbsent, dropDatabase } from '../../dev/databaseAdministration.js';
import { createApiClient, createFakeProof, expectError } from '../support/apiClient.js';
import { createAppStoreSigner, TRANSACTION } from '../support/appStoreSigner.js';
import { test } from '../support/fixtures.js';
import { uploadBoxWithPhoto } from '../support/records.js';
import {
  createTemporaryDirectory,
  generateDatabaseUrl,
  LOOPBACK_ADDRESS,
} from '../support/resources.js';
import {
  PRODUCTION_ENVIRONMENT,
  spawnDevServer,
  spawnEntryPoint,
} from '../support/serverProcess.js';
import { startSmtpListener } from '../support/smtpListener.js';
import { startTcpProxy } from '../support/tcpProxy.js';

function reserveDatabaseUrl() {
  const databaseUrl = generateDatabaseUrl();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

describe('production entry', () => {
  async function signInToProductionServer(databaseUrl, mediaDirectory) {
    const smtp = await startSmtpListener();
    const signer = await createAppStoreSigner();
    const certificatePath = join(await createTemporaryDirectory(), 'root.cer');
    await writeFile(certificatePath, Buffer.from(signer.rootCertificate.rawData));
    const token = await signer.signTransaction();

    const port = await spawnEntryPoint('src/index.ts', {
      ...PRODUCTION_ENVIRONMENT,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_URL: smtp.url,
      APP_STORE_ROOT_CERTIFICATE: certificatePath,
    }).waitForOutput(/"port":(\d+),/);
    const device = await createApiClient(
      `http://${LOOPBACK_ADDRESS}:${port}`,
      smtp.readSignInCode,
    ).signIn();
    return { device, signedProof: { store: 'appStore', productId: TRANSACTION.productId, token } };
  }

  test('syncs after an SMTP sign-in and a signed proof', async ({
    databaseUrl,
    mediaDirectory,
  }) => {
    const { device, signedProof } = await signInToProductionServer(databaseUrl, mediaDirectory);
    await device.claimEntitlement(signedProof).expect(200);

    const { photo, bytes } = await uploadBoxWithPhoto(device);

    await device.downloadMedia(photo.id).expect(200, bytes);
  });

  test('rejects a proof of the fake store', async ({ databaseUrl, mediaDirectory }) => {
    const { device } = await signInToProductionServer(databaseUrl, mediaDirectory);

    expectError(await device.claimEntitlement(createFakeProof()), 422, 'invalid_proof');
  });

  test('exits with the names of the missing settings', async () => {
    expect(await spawnEntryPoint('src/index.ts', {}).result).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^Invalid configuration.*\n {2}DATABASE_URL: Required/),
    });
  });
});

describe('dev entry', () => {
  test('creates its database', async ({ mediaDirectory }) => {
    const server = await spawnDevServer(reserveDatabaseUrl(), mediaDirectory);

    await server.http.get('/health').expect(200);
  });

  test('allows only the origin of the preview', async ({ databaseUrl, mediaDirectory }) => {
    const server = await spawnDevServer(databaseUrl, mediaDirectory);
    const getAllowedOrigin = async (origin) => {
      const response = await server.http.get('/health').set('Origin', origin).expect(200);
      return response.headers['access-control-allow-origin'];
    };

    expect(await getAllowedOrigin('http://localhost:8081')).toBe('http://localhost:8081');
    expect(await getAllowedOrigin('http://localhost.example.com')).toBeUndefined();
  });

  test('exits with 0 and a one-line instruction without the packages of the server', async () => {
    const scriptPath = join(await createTemporaryDirectory(), 'scripts', 'startDevServer.mjs');
    await cp(new URL('../../../scripts/startDevServer.mjs', import.meta.url), scriptPath);

    expect(await spawnEntryPoint(scriptPath, {}).result).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Sync server not started: run `npm ci --prefix server`.*\n$/),
    });
  });

  test('exits with 0 and a one-line instruction without PostgreSQL', async ({ databaseUrl }) => {
    const proxy = await startTcpProxy(databaseUrl);
    proxy.startOutage();

    const { result } = spawnEntryPoint('../scripts/startDevServer.mjs', {
      DATABASE_URL: proxy.url,
    });

    expect(await result).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/^Sync server not started: start PostgreSQL.*\n$/),
    });
  });
});

test('migrates an empty database once when instances start together', async ({ startInstance }) => {
  const environment = { DATABASE_URL: reserveDatabaseUrl() };
  await createDatabaseIfAbsent(environment.DATABASE_URL);

  const servers = await Promise.all(
    Array.from({ length: 3 }, () => startInstance({ environment })),
  );

  for (const server of servers) {
    const device = await server.signIn();
    await device.http.get('/account').expect(200);
  }
});
