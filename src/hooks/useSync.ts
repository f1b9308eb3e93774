import { useIsMutating, useMutation, useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../services/ServicesProvider';
import { readStoredState } from '../sync/storedState';
import type { SyncEngine } from '../sync/syncEngine';
import type { SyncState } from '../sync/syncTypes';
import { SYNC_KEY, type SyncActivity, type SyncRuntime } from './createSyncRuntime';
import { useRepositoryContext } from './DatabaseProvider';

export type SyncSettings = Pick<SyncState, 'email' | 'ownerEmail' | 'enabled' | 'stopReason'>;

export const SyncRuntimeContext = createContext<SyncRuntime | null>(null);

export function useSyncRuntime(): SyncRuntime {
  const runtime = use(SyncRuntimeContext);
  if (!runtime) throw new Error('useSyncRuntime requires a SyncProvider ancestor');
  return runtime;
}

/** False in a build without a server address. */
export function useIsSyncAvailable(): boolean {
  return useServices().apiBaseUrl !== '';
}

/** Reads one row, so it is cheap enough for the launch. `email` is null when signed out. */
export function useSyncSettingsQuery() {
  const context = useRepositoryContext();
  return useQuery({
    queryKey: [...SYNC_KEY, 'settings'],
    staleTime: Infinity,
    async queryFn(): Promise<SyncSettings> {
      const { email, ownerEmail, enabled, stopReason } = await readStoredState(context);
      return { email, ownerEmail, enabled, stopReason };
    },
  });
}

/** Counts the queued records and files, so enable it only while the result is on screen. */
export function useSyncStateQuery({ enabled }: { enabled: boolean }) {
  const { engine } = useSyncRuntime();
  return useQuery({ queryKey: [...SYNC_KEY, 'state'], queryFn: () => engine.getState(), enabled });
}

export function useSyncActivity(): SyncActivity {
  return useStore(useSyncRuntime().activityStore);
}

/** The mutation stays pending until the sync queries show its result. */
export function useSyncMutation<Variables = void>(
  name: string,
  callEngine: (engine: SyncEngine, variables: Variables) => Promise<void>,
) {
  const { engine, invalidateSyncQueries } = useSyncRuntime();
  return useMutation({
    mutationKey: [...SYNC_KEY, name],
    mutationFn: (variables: Variables) => callEngine(engine, variables),
    onSettled: invalidateSyncQueries,
  });
}

/** `confirmAccountChange` is called if the local records were last synced with another account. */
export function useEnableSync(confirmAccountChange: (state: SyncState) => Promise<boolean>) {
  return useSyncMutation('enableSync', async (engine) => {
    if ((await engine.enableSync()) === 'enabled') return;
    if (!(await confirmAccountChange(await engine.getState()))) return;
    await engine.enableSync({ isAccountChangeConfirmed: true });
  });
}

export function useIsEnablingSync(): boolean {
  return useIsMutating({ mutationKey: [...SYNC_KEY, 'enableSync'] }) > 0;
}

export function useDisableSync() {
  return useSyncMutation('disableSync', (engine) => engine.disableSync());
}

export function useDeleteCloudCopy() {
  return useSyncMutation('deleteCloudCopy', (engine) => engine.deleteCloudCopy());
}
