import type { QueryExecutor } from '../database/database';
import type { RepositoryContext } from '../database/repositoryContext';
import { syncState } from '../database/syncSchema';

export type StoredState = Omit<typeof syncState.$inferSelect, 'id'>;

const ROW_ID = 1;

const INITIAL_STATE: StoredState = {
  userId: null,
  email: null,
  ownerUserId: null,
  ownerEmail: null,
  enabled: false,
  stopReason: null,
  lastError: null,
  lastPushAt: null,
  lastPullAt: null,
  syncEpoch: null,
  cursor: 0,
  purgedThrough: 0,
  fullPullStatus: null,
  serverOffsetMs: 0,
};

export async function selectStoredState(executor: QueryExecutor): Promise<StoredState> {
  return (await executor.select().from(syncState).get()) ?? INITIAL_STATE;
}

export async function upsertStoredState(
  executor: QueryExecutor,
  changes: Partial<StoredState>,
): Promise<void> {
  await executor
    .insert(syncState)
    .values({ id: ROW_ID, ...changes })
    .onConflictDoUpdate({ target: syncState.id, set: changes });
}

export function readStoredState({ database }: RepositoryContext): Promise<StoredState> {
  return database.runQuery(selectStoredState);
}

export function writeStoredState(
  { database }: RepositoryContext,
  changes: Partial<StoredState>,
): Promise<void> {
  return database.runQuery((executor) => upsertStoredState(executor, changes));
}
