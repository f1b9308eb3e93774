import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../../src/api/apiClient';
import type { SyncRecord } from '../../../src/api/apiTypes';
import type { SyncEnvironment } from '../support/testCloud';
import { buildProof } from '../support/testDevice';

export function createClient({ apiBaseUrl, fetch }: SyncEnvironment, token?: string) {
  return createApiClient({ baseUrl: apiBaseUrl, fetch, token });
}

export async function requestCode(environment: SyncEnvironment) {
  const email = `${randomUUID()}@example.com`;
  const api = createClient(environment);
  await api.requestSignInCode(email);
  return { api, email, code: await environment.readSignInCode(email) };
}

/** Signs in to a new account without Pro. The sync and media calls use its first `syncEpoch`. */
export async function createFreeSession(environment: SyncEnvironment) {
  const { email, code } = await requestCode(environment);
  const { token, account } = await createClient(environment).verifySignInCode(email, code);
  const api = createClient(environment, token);
  const { syncEpoch } = account;
  return {
    ...api,
    account,
    pull: (since = 0, limit?: number) => api.pullRecords(syncEpoch, { since, limit }),
    push: (records: SyncRecord[], ifUnchangedSince?: number) =>
      api.pushRecords(syncEpoch, { records, ifUnchangedSince }),
    upload: (mediaId: string, bytes: Uint8Array) => api.uploadMedia(syncEpoch, mediaId, bytes),
    download: (mediaId: string) => api.downloadMedia(syncEpoch, mediaId),
  };
}

export async function createProSession(environment: SyncEnvironment) {
  const session = await createFreeSession(environment);
  await session.claimEntitlement(buildProof(randomUUID()));
  return session;
}
