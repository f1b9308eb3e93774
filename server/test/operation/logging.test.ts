import { expect } from 'vitest';

import { serializeError } from '../../src/logger.js';
import { createDevice, createFakeProof, expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import { createBox } from '../support/records.js';

test('logs the request id, route and status of a request', async ({ server }) => {
  const { headers } = await server.http.get('/media/123');
  await server.stop();

  expect(server.logLines.map((line) => JSON.parse(line))).toMatchObject([
    {
      req: { id: headers['x-request-id'], method: 'GET' },
      res: { route: '/media/:photoId', statusCode: 401 },
    },
  ]);
});

test('logs no email, code, token, client address or box content', async ({ server }) => {
  const email = 'ada@example.com';
  const proof = createFakeProof();
  const code = await server.requestSignInCode(email);
  const device = createDevice(server.baseUrl, (await server.verifySignInCode(email, code)).body);
  await device.claimEntitlement(proof).expect(200);
  await device.push(createBox({ notes: 'passports' }));
  await device.http.post('/sync/push').type('json').send('{"passports').expect(400);
  await device.http.get(`/${email}?token=${device.token}`).expect(404);
  await server.stop();

  expect(server.logLines).toHaveLength(6);
  for (const value of [email, `"${code}"`, device.token, proof.token, '127.0.0.1', 'passports']) {
    expect(server.logLines.join()).not.toContain(value);
  }
});

test('logs and returns no parameter of a failed query', async ({ server, device, database }) => {
  await database.execute('alter table records add constraint failing_check check (false)');
  const response = await device.http
    .post('/sync/push')
    .send({ records: [createBox({ notes: 'passports' })] });
  await database.execute('alter table records drop constraint failing_check');
  await server.stop();

  expectError(response, 500, 'internal_error');
  expect(JSON.parse(server.logLines.at(-1)).err).toMatchObject({
    type: 'DrizzleQueryError',
    cause: { code: '23514' },
  });
  expect(response.text + server.logLines.join()).not.toContain('passports');
});

test('omits a message that resembles a stack frame', () => {
  const { stack } = serializeError(new Error('Failed query\n    at passports (box.ts:1:1)'));

  expect(stack[0]).toContain('logging.test.ts');
  expect(stack.join()).not.toContain('passports');
});
