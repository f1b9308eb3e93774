import { openRepositoryContext } from '../../../src/database/repositoryContext';
import type { PurchaseProof } from '../../../src/services/billing';
import { createSyncEngine } from '../../../src/sync/syncEngine';
import type { SyncProgress } from '../../../src/sync/syncTypes';
import { createFakeFileStorage } from '../../fakes/fileStorage';
import { createFakeImageEncoder } from '../../fakes/imageEncoder';
import { createFakeSqlConnection } from '../../fakes/sqlConnection';
import { createFakeTokenStorage } from '../../fakes/tokenStorage';
import { EMAIL, type SyncEnvironment } from './testCloud';
import { createTestTransport } from './testTransport';

export type TestDevice = Awaited<ReturnType<typeof createDevice>>;

export function buildProof(purchaseId: string, expiresAt?: number): PurchaseProof {
  const productId = expiresAt ? 'whichbox_pro_monthly' : 'whichbox_pro_lifetime';
  const token = `fake:${purchaseId}:${productId}:${expiresAt ?? 'never'}`;
  return { store: 'appStore', productId, token };
}

/** A signed-out device with Lifetime Pro. It is also the context of its repositories. */
export async function createDevice(
  environment: SyncEnvironment,
  connection = createFakeSqlConnection(),
) {
  const { apiBaseUrl, generateId } = environment;
  const fileStorage = createFakeFileStorage();
  const transport = createTestTransport(environment.fetch);
  const clock = { skewMs: 0 };
  const store = { proof: buildProof(generateId()) as PurchaseProof | null, isReachable: true };
  const events = { recordsChangedCount: 0, progress: [] as SyncProgress[] };

  const context = {
    ...(await openRepositoryContext(connection, {
      fileStorage,
      imageEncoder: createFakeImageEncoder(fileStorage),
      generateId,
      getCurrentTime: () => environment.getCurrentTime() + clock.skewMs,
    })),
    apiBaseUrl,
    fetch: transport.fetch,
    fileStorage,
    tokenStorage: createFakeTokenStorage(),
    async getPurchaseProof() {
      if (!store.isReachable) throw new Error('The store is unreachable');
      return store.proof;
    },
    onRecordsChanged: () => (events.recordsChangedCount += 1),
    onProgress: (progress: SyncProgress) => events.progress.push(progress),
  };

  const device = {
    ...context,
    connection,
    transport,
    clock,
    store,
    events,
    engine: createSyncEngine(context),
    /** Discards everything that is not in the database, the files or the token storage. */
    restart() {
      device.engine = createSyncEngine(context);
    },
    async signIn(email = EMAIL) {
      await device.engine.requestSignInCode(email);
      await device.engine.verifySignInCode(email, await environment.readSignInCode(email));
    },
  };
  return device;
}

/** A signed-in device with sync on, before its first cycle. */
export async function createEnabledDevice(environment: SyncEnvironment, email = EMAIL) {
  const device = await createDevice(environment);
  await device.signIn(email);
  await device.engine.enableSync();
  return device;
}

/** Runs one cycle on each of `devices`, in order. */
export async function runCycles(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.engine.runCycle();
}
