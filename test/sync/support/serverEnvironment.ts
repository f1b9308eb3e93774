import { randomUUID } from 'node:crypto';
import { startServerProcess } from '../../support/serverProcess';
import type { SyncEnvironment } from './testCloud';

export interface ServerEnvironment extends SyncEnvironment {
  stop(): Promise<void>;
}

/** Starts the real server on PostgreSQL. */
export async function startServerEnvironment(): Promise<ServerEnvironment> {
  const { url, readSignInCode, stop } = await startServerProcess();
  return {
    apiBaseUrl: url,
    fetch,
    readSignInCode,
    getCurrentTime: Date.now,
    generateId: () => randomUUID(),
    stop,
  };
}
