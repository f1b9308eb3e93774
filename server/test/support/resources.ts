import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { DEFAULT_ENVIRONMENT } from '../../dev/defaultEnvironment.js';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the URL of a database that does not exist yet, on the instance of DATABASE_URL. */
export function generateDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_ENVIRONMENT.DATABASE_URL);
  url.pathname = `/whichbox_test_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/** The directory is removed when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'whichbox-test-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the port on which `server` listens. */
export async function listenOnLoopback(server, port = 0) {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return server.address().port;
}

export async function findUnusedPorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer());
  const ports = await Promise.all(servers.map((server) => listenOnLoopback(server)));
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
