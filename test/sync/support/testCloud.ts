import { createHash } from 'node:crypto';
import { listRecords } from '../../../dev/fakeBackend/cloudCopy';
import { createFakeBackend } from '../../../dev/fakeBackend/createFakeBackend';

export const DAY_MS = 24 * 60 * 60_000;
export const EMAIL = 'ada@example.com';

/** What the devices of a test share. */
export interface SyncEnvironment {
  apiBaseUrl: string;
  fetch: typeof fetch;
  readSignInCode(email: string): Promise<string>;
  getCurrentTime(): number;
  generateId(): string;
}

export interface TestCloudOptions {
  pageSize?: number;
}

export type TestCloud = ReturnType<typeof createTestCloud>;

/** Returns UUIDs that are unordered and the same on every run. */
function createIdGenerator() {
  let idCount = 0;
  return () =>
    createHash('md5')
      .update(String(idCount++))
      .digest('hex')
      .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The fake backend, with a clock that only the test advances. */
export function createTestCloud({ pageSize }: TestCloudOptions = {}) {
  let currentTime = Date.UTC(2027, 0, 1);
  const getCurrentTime = () => currentTime;
  const generateId = createIdGenerator();
  const codesByEmail = new Map<string, string>();
  const backend = createFakeBackend({
    getCurrentTime,
    generateId,
    pageSize,
    onSignInCode: (email, code) => codesByEmail.set(email, code),
  });
  const getAccount = (email = EMAIL) => backend.findAccount(email)!;

  return {
    apiBaseUrl: 'https://api.whichbox.test',
    fetch: backend.fetch,
    setFault: backend.setFault,
    readSignInCode: async (email: string) => codesByEmail.get(email)!,
    getCurrentTime,
    generateId,
    getAccount,
    listRecords: (email = EMAIL) => listRecords(getAccount(email).cloudCopy),
    advanceTime(durationMs = 1_000) {
      currentTime += durationMs;
    },
  };
}
