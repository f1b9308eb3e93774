import { expect } from 'vitest';

import { expectError } from '../support/apiClient.js';
import { blockRequest } from '../support/databaseLocks.js';
import { test } from '../support/fixtures.js';
import { createBox } from '../support/records.js';
import { startTcpProxy } from '../support/tcpProxy.js';

/** The pool has one connection, so a leaked client would block every later request. */
async function startServerBehindProxy(startInstance, databaseUrl) {
  const proxy = await startTcpProxy(databaseUrl);
  const server = await startInstance({
    environment: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: '1' },
  });
  return { proxy, server, device: await server.signInWithPro() };
}

test('returns 503 during an outage and recovers after it', async ({
  startInstance,
  databaseUrl,
}) => {
  const { proxy, server, device } = await startServerBehindProxy(startInstance, databaseUrl);

  proxy.startOutage();
  expectError(await server.http.get('/health'), 503, 'service_unavailable');
  expectError(await server.verifySignInCode('ada@example.com', '0'), 503, 'service_unavailable');
  expectError(await device.http.get('/sync/pull?since=0'), 503, 'service_unavailable');

  proxy.endOutage();
  await server.http.get('/health').expect(200);
  expect(await device.push(createBox())).toEqual([{ status: 'accepted' }]);
});

test('recovers from a connection lost inside a transaction', async ({
  startInstance,
  databaseUrl,
  database,
}) => {
  const { proxy, device } = await startServerBehindProxy(startInstance, databaseUrl);

  const response = await blockRequest(database, {
    statement: 'lock table records in share mode',
    sendRequest: () => device.http.post('/sync/push').send({ records: [createBox()] }),
    onBlocked: proxy.startOutage,
  });
  expectError(response, 503, 'service_unavailable');

  proxy.endOutage();
  const box = createBox();
  await device.push(box);
  expect(await device.pullAllRecords()).toEqual([box]);
});
