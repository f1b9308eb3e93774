import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useCanSync } from '../pro/EntitlementProvider';
import { useServices } from '../services/ServicesProvider';
import { createSyncRuntime } from './createSyncRuntime';
import { useRepositoryContext } from './DatabaseProvider';
import { useIsAppActive } from './useIsAppActive';
import {
  SyncRuntimeContext,
  useSyncMutation,
  useSyncRuntime,
  useSyncSettingsQuery,
} from './useSync';

interface Props {
  children: ReactNode;
}

/** Renders `children` at once. While sync is off, it reads only the row of sync settings. */
export function SyncProvider({ children }: Props) {
  const queryClient = useQueryClient();
  const repositoryContext = useRepositoryContext();
  const services = useServices();
  const [runtime] = useState(() => createSyncRuntime(queryClient, repositoryContext, services));

  return (
    <SyncRuntimeContext value={runtime}>
      {children}
      <SyncLifecycle />
    </SyncRuntimeContext>
  );
}

/** Schedules cycles while sync is on and the app is in the foreground, and pauses without Pro. */
function SyncLifecycle() {
  const { startScheduling } = useSyncRuntime();
  const { data: settings } = useSyncSettingsQuery();
  const canSync = useCanSync();
  const isAppActive = useIsAppActive();
  const { mutate: applyProStatus } = useSyncMutation('applyProStatus', (engine, isPro: boolean) =>
    engine.applyProStatus(isPro),
  );
  const isSignedIn = Boolean(settings?.email);
  const isSyncOn = isSignedIn && settings?.enabled;
  const shouldSchedule = isSyncOn && canSync && isAppActive;

  useEffect(() => {
    if (isSyncOn && !canSync) applyProStatus(false);
  }, [applyProStatus, canSync, isSyncOn]);

  // Independent of `isSyncOn`: resuming after each 403 from the server would loop.
  useEffect(() => {
    if (isSignedIn && canSync && isAppActive) applyProStatus(true);
  }, [applyProStatus, canSync, isAppActive, isSignedIn]);

  useEffect(() => {
    if (shouldSchedule) return startScheduling();
  }, [shouldSchedule, startScheduling]);

  return null;
}
