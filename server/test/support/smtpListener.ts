import { text as readText } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { listenOnLoopback, LOOPBACK_ADDRESS } from './resources.js';

/** Starts an SMTP server that records its messages until the current test ends. */
export async function startSmtpListener() {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({
        sender: envelope.mailFrom.address,
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await readText(stream),
      });
      callback();
    },
  });
  const port = await listenOnLoopback(smtpServer.server);
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  return {
    url: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    messages,
    readSignInCode: () => messages.at(-1).source.match(/^\d{6}$/m)[0],
  };
}
