import { expect } from 'vitest';

import { createSmtpMailer } from '../../src/auth/smtpMailer.js';
import { expectError } from '../support/apiClient.js';
import { test } from '../support/fixtures.js';
import { startSmtpListener } from '../support/smtpListener.js';
import { startTcpProxy } from '../support/tcpProxy.js';

const EMAIL = 'ada+boxes@example.com';

async function startServerWithSmtp(startInstance) {
  const smtp = await startSmtpListener();
  const proxy = await startTcpProxy(smtp.url);
  const mailer = createSmtpMailer(proxy.url, 'Whichbox <sign-in@example.com>');
  return { smtp, proxy, server: await startInstance({ mailer }) };
}

test('emails a code that signs in', async ({ startInstance }) => {
  const { smtp, server } = await startServerWithSmtp(startInstance);

  await server.requestSignInCode(EMAIL);

  expect(smtp.messages).toEqual([
    {
      sender: 'sign-in@example.com',
      recipients: [EMAIL],
      source: expect.stringContaining('Subject: Your Whichbox sign-in code'),
    },
  ]);
  await server.verifySignInCode(EMAIL, smtp.readSignInCode()).expect(200);
});

test('writes the email in the requested language', async ({ startInstance }) => {
  const { smtp, server } = await startServerWithSmtp(startInstance);

  await server.http.post('/auth/request').send({ email: EMAIL, language: 'de' }).expect(204);

  expect(smtp.messages[0].source).toContain('Gib diesen Code in Whichbox ein');
});

test('recovers from an SMTP outage without counting the failed requests', async ({
  startInstance,
}) => {
  const { smtp, proxy, server } = await startServerWithSmtp(startInstance);
  proxy.startOutage();
  for (let index = 0; index < 11; index++) {
    const response = await server.http.post('/auth/request').send({ email: EMAIL });
    expectError(response, 503, 'service_unavailable');
  }

  proxy.endOutage();
  await server.requestSignInCode(EMAIL);

  await server.verifySignInCode(EMAIL, smtp.readSignInCode()).expect(200);
});

test('keeps the delivered code when sending the next one fails', async ({ startInstance }) => {
  const { smtp, proxy, server } = await startServerWithSmtp(startInstance);
  await server.requestSignInCode(EMAIL);

  proxy.startOutage();
  await server.http.post('/auth/request').send({ email: EMAIL }).expect(503);

  await server.verifySignInCode(EMAIL, smtp.readSignInCode()).expect(200);
});

test('refuses to send a password without TLS', async () => {
  const smtp = await startSmtpListener();
  const mailer = createSmtpMailer(
    smtp.url.replace('//', '//user:password@'),
    'sign-in@example.com',
  );

  const delivery = mailer.sendSignInCode({ email: EMAIL, code: '123456', language: 'en' });

  await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
});
