import { MutationObserver, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { RepositoryContext } from '../database/repositoryContext';
import type { AppServices } from '../services/appServices';
import { createSyncEngine } from '../sync/syncEngine';
import { createSyncScheduler } from '../sync/syncScheduler';
import type { SyncProgress } from '../sync/syncTypes';
import { mergeSyncProgress } from './mergeSyncProgress';
import { invalidateRecordQueries, RECORDS_KEY } from './useRecords';

/** The prefix of every sync query key and mutation key. */
export const SYNC_KEY = ['sync'] as const;

/** Limits refetching while a cycle stores many pages or files. */
const RECORD_REFRESH_INTERVAL_MS = 1_000;

export interface SyncActivity {
  /** False during a poll that finds nothing, so that the status does not flicker. */
  isSyncing: boolean;
  progress: SyncProgress | null;
}

const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, progress: null };

export type SyncRuntime = ReturnType<typeof createSyncRuntime>;

/** Connects the sync engine and its scheduler to react-query. Creating it performs no I/O. */
export function createSyncRuntime(
  queryClient: QueryClient,
  repositoryContext: RepositoryContext,
  { apiBaseUrl, billing, fetch, fileStorage, network, tokenStorage }: AppServices,
) {
  const activityStore = createStore(() => IDLE_ACTIVITY);
  let recordRefreshTimer: ReturnType<typeof setTimeout> | undefined;

  const invalidateSyncQueries = () => queryClient.invalidateQueries({ queryKey: SYNC_KEY });

  function flushRecordRefresh() {
    if (recordRefreshTimer === undefined) return;
    clearTimeout(recordRefreshTimer);
    recordRefreshTimer = undefined;
    invalidateRecordQueries(queryClient);
  }

  const engine = createSyncEngine({
    ...repositoryContext,
    apiBaseUrl,
    fetch,
    fileStorage,
    tokenStorage,
    getPurchaseProof: async () => (await billing.getEntitlement()).proof,
    onStateChanged: () => void invalidateSyncQueries(),
    onRecordsChanged() {
      recordRefreshTimer ??= setTimeout(flushRecordRefresh, RECORD_REFRESH_INTERVAL_MS);
    },
    onProgress(progress) {
      activityStore.setState((activity) => ({
        isSyncing: true,
        progress: mergeSyncProgress(activity.progress, progress),
      }));
    },
  });

  const cycleMutation = new MutationObserver(queryClient, {
    mutationKey: [...SYNC_KEY, 'runCycle'],
    mutationFn: () => engine.runCycle(),
    async onSettled(result) {
      flushRecordRefresh();
      if (result === 'incomplete') return;
      await invalidateSyncQueries();
      activityStore.setState(IDLE_ACTIVITY, true);
    },
  });
  const scheduler = createSyncScheduler(() => cycleMutation.mutate());

  function syncNow() {
    activityStore.setState({ isSyncing: true });
    scheduler.syncNow();
  }

  /** Syncs now, after edits, on reconnect and periodically. Returns the function that stops it. */
  function startScheduling() {
    const removeMutationListener = queryClient.getMutationCache().subscribe((event) => {
      const hasSucceeded = event.type === 'updated' && event.action.type === 'success';
      if (!hasSucceeded || event.mutation.options.mutationKey?.[0] !== RECORDS_KEY[0]) return;
      scheduler.notifyEdit();
      void invalidateSyncQueries();
    });
    const removeNetworkListener = network.subscribe((isConnected) => {
      if (isConnected) syncNow();
    });
    activityStore.setState({ isSyncing: true });
    scheduler.start();

    return () => {
      scheduler.stop();
      removeMutationListener();
      removeNetworkListener();
    };
  }

  return { engine, activityStore, invalidateSyncQueries, syncNow, startScheduling };
}
