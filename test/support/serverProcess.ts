import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const HOST = '127.0.0.1';
const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const INSTANCE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432';

export interface ServerProcess {
  url: string;
  databaseUrl: string;
  /** Resolves to the oldest code for `email` that no earlier call has returned. */
  readSignInCode(email: string): Promise<string>;
  /** Also deletes the server's database and media. */
  stop(): Promise<void>;
}

function getDatabaseUrl(databaseName: string) {
  const url = new URL(INSTANCE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminStatement(statement: string) {
  const { Client } = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('pg');
  const client = new Client(getDatabaseUrl('postgres'));
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Starts the server's dev entry on a free port, with a database and media directory of its own. */
export async function startServerProcess(): Promise<ServerProcess> {
  const databaseName = `whichbox_app_test_${randomBytes(6).toString('hex')}`;
  await runAdminStatement(`create database ${databaseName}`);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'whichbox-media-'));

  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/index.ts'], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      HOST,
      PORT: '0',
      DATABASE_URL: getDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      LOG_LEVEL: 'warn',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const unreadLines: string[] = [];
  const output = createInterface(child.stdout).on('line', (line) => unreadLines.push(line));

  /** Consumes the first line that starts with `prefix`, and returns the rest of that line. */
  async function readLine(prefix: string): Promise<string> {
    const index = unreadLines.findIndex((line) => line.startsWith(prefix));
    if (index >= 0) return unreadLines.splice(index, 1)[0].slice(prefix.length);
    if (child.stdout.closed) throw new Error(`The server exited:\n${unreadLines.join('\n')}`);
    await Promise.race([once(output, 'line'), closed]);
    return readLine(prefix);
  }

  async function stop() {
    child.kill();
    await closed;
    await runAdminStatement(`drop database ${databaseName} with (force)`);
    await rm(mediaDirectory, { recursive: true });
  }

  const port = await readLine('Server listening on port ').catch(async (error) => {
    await stop();
    throw error;
  });
  return {
    url: `http://${HOST}:${port}`,
    databaseUrl: getDatabaseUrl(databaseName),
    readSignInCode: (email) => readLine(`Sign-in code for ${email}: `),
    stop,
  };
}
