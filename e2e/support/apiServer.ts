import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { type AddressInfo, createServer } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { waitForSignInCode } from './signInCode';

const HOST = '127.0.0.1';
const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const INSTANCE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export interface ApiServer {
  /** Pass this to `openApp` as `apiUrl`. */
  url: string;
  /** Returns the latest code that the server printed for `email`. */
  readSignInCode(email: string): Promise<string>;
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(INSTANCE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminStatement(sql: string) {
  const { Client } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('pg');
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

async function findFreePort() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

export async function startApiServer(mediaDirectory: string): Promise<ApiServer> {
  const databaseName = `whichbox_e2e_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${databaseName}`);

  const port = await findFreePort();
  const url = `http://${HOST}:${port}`;
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST,
      PORT: String(port),
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(serverProcess, 'exit');
  let log = '';
  serverProcess.stdout.on('data', (chunk) => (log += chunk));

  async function stop() {
    serverProcess.kill();
    await exitPromise;
    await runAdminStatement(`drop database ${databaseName} with (force)`);
  }

  try {
    await expect(() => fetch(url)).toPass({ timeout: 90_000 });
  } catch (error) {
    await stop();
    throw new Error(`The dev server did not start:\n${log}`, { cause: error });
  }
  return { url, stop, readSignInCode: (email) => waitForSignInCode(() => log, email) };
}
