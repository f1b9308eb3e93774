import { connect, createServer } from 'node:net';

import { onTestFinished } from 'vitest';

import { listenOnLoopback, LOOPBACK_ADDRESS } from './resources.js';

const DEFAULT_POSTGRESQL_PORT = 5432;

/** Forwards connections to the host of `targetUrl`, so that a test can simulate its outage. */
export async function startTcpProxy(targetUrl) {
  const target = new URL(targetUrl);
  const sockets = new Set();
  let isReachable = true;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  function startOutage() {
    isReachable = false;
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((clientSocket) => {
    if (!isReachable) return clientSocket.resetAndDestroy();
    const targetSocket = connect(Number(target.port || DEFAULT_POSTGRESQL_PORT), target.hostname);
    forwardSocket(clientSocket, targetSocket);
    forwardSocket(targetSocket, clientSocket);
  });
  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_ADDRESS}:${await listenOnLoopback(server)}`;
  onTestFinished(() => {
    startOutage();
    server.close();
  });

  return {
    url: url.href,
    startOutage,
    endOutage() {
      isReachable = true;
    },
  };
}
