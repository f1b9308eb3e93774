import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { useIsEnablingSync, useSyncActivity, useSyncRuntime } from '../../hooks/useSync';
import { useStopCause, type StopCause } from './useStopCause';
import { useSyncActions } from './useSyncActions';

/** Renders nothing unless sync has stopped and needs the user. */
export function SyncStoppedBanner() {
  const stopCause = useStopCause();
  return stopCause && <StopNotice stopCause={stopCause} />;
}

interface Props {
  stopCause: StopCause;
}

function StopNotice({ stopCause }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { syncNow } = useSyncRuntime();
  const { setUpSync, disableSync } = useSyncActions();
  const isEnabling = useIsEnablingSync();
  const { isSyncing } = useSyncActivity();

  const recoveryActions: Record<StopCause, () => unknown> = {
    // Signing in resumes sync. `enablesSync` would upload a cloud copy deleted in the meantime.
    signInRequired: () => navigation.navigate('Account'),
    proEnded: () => navigation.navigate('Paywall', { trigger: 'sync' }),
    paymentFailed: () => navigation.navigate('Tabs', { screen: 'Settings' }),
    purchaseUnconfirmed: setUpSync,
    cloudCopyDeleted: setUpSync,
    storageLimit: syncNow,
  };

  return (
    <Notice
      tone="highlight"
      icon="cloud-offline-outline"
      title={t(`sync.stopped.${stopCause}.title`)}
      message={t(`sync.stopped.${stopCause}.message`)}
    >
      <ButtonRow>
        <Button
          variant="outline"
          label={t(stopCause === 'cloudCopyDeleted' ? 'sync.dismiss' : 'sync.turnOff')}
          onPress={disableSync}
        />
        <Button
          variant="highlight"
          label={t(`sync.stopped.${stopCause}.action`)}
          isLoading={stopCause === 'storageLimit' ? isSyncing : isEnabling}
          onPress={recoveryActions[stopCause]}
        />
      </ButtonRow>
    </Notice>
  );
}
