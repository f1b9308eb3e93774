import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SolidBadge } from '../../components/SolidBadge';
import { Toggle } from '../../components/Toggle';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useIsEnablingSync, useSyncSettingsQuery } from '../../hooks/useSync';
import { useIsPro } from '../../pro/EntitlementProvider';
import { useSyncActions } from './useSyncActions';
import { useSyncStatusText } from './useSyncStatusText';

export function SyncToggleRow() {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const isEnabling = useIsEnablingSync();
  const { data: settings } = useSyncSettingsQuery();
  const statusText = useSyncStatusText();
  const { setUpSync, disableSync, isDisabling } = useSyncActions();
  const handleChange = useExclusiveAction((isOn: boolean) => (isOn ? setUpSync() : disableSync()));
  const isOn = isEnabling || (Boolean(settings?.enabled) && !isDisabling);

  return (
    <ListRow
      icon="sync-outline"
      title={t('sync.title')}
      subtitle={statusText}
      trailing={
        <>
          {!isPro && !settings?.stopReason && (
            <SolidBadge label={t('common.pro')} color="highlight" />
          )}
          <Toggle label={t('sync.title')} isOn={isOn} onChange={handleChange} />
        </>
      }
    />
  );
}
