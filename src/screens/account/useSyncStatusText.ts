import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../hooks/useIsConnected';
import {
  useIsEnablingSync,
  useSyncActivity,
  useSyncSettingsQuery,
  useSyncStateQuery,
} from '../../hooks/useSync';
import { useStopCause } from './useStopCause';

export function useSyncStatusText(): string {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isConnected = useIsConnected();
  const isEnabling = useIsEnablingSync();
  const isEnabled = useSyncSettingsQuery().data?.enabled ?? false;
  const stopCause = useStopCause();
  const { isSyncing, progress } = useSyncActivity();
  const { data: state, isError } = useSyncStateQuery({ enabled: isEnabled && isFocused });

  if (isEnabling) return t('sync.status.connecting');
  if (stopCause) return t(`sync.stopped.${stopCause}.status`);
  if (!isEnabled) return t('sync.status.off');
  if (isError) return t('sync.status.problems.device');
  if (progress?.phase === 'pull') return t('sync.progress.pull', { ...progress });
  if (!state || (isSyncing && isConnected)) return t('sync.status.syncing');

  const problem = isConnected ? state.lastError : 'offline';
  const parts: string[] = problem ? [t(`sync.status.problems.${problem}`)] : [];
  if (state.pendingChangeCount > 0) {
    parts.push(t('sync.status.pendingChanges', { count: state.pendingChangeCount }));
  } else if (state.pendingUploadCount > 0) {
    parts.push(t('sync.status.pendingUploads', { count: state.pendingUploadCount }));
  }
  if (parts.length > 0) return parts.join(' · ');

  if (state.lastPullAt === null) return t('sync.status.syncing');
  return t('sync.status.upToDate', { date: new Date(state.lastPullAt) });
}
