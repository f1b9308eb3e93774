import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { useDisableSync, useEnableSync, useSyncSettingsQuery } from '../../hooks/useSync';
import { useProGate } from '../../pro/useProGate';
import { useOutcomeToast } from './useOutcomeToast';

/** Each action shows its own error and never rejects. */
export function useSyncActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const showOutcome = useOutcomeToast();
  const { requirePro } = useProGate();
  const { data: settings } = useSyncSettingsQuery();
  const disableMutation = useDisableSync();
  const enableMutation = useEnableSync(({ email, ownerEmail }) =>
    requestConfirmation({
      icon: 'cloud-upload-outline',
      title: t('sync.accountChange.title'),
      message: t('sync.accountChange.message', { email, ownerEmail }),
      confirmLabel: t('sync.accountChange.confirm'),
    }),
  );

  const enableSync = () => showOutcome(enableMutation.mutateAsync());
  const disableSync = () => showOutcome(disableMutation.mutateAsync());

  /** Enables sync, after the Paywall and sign-in if necessary. */
  async function setUpSync() {
    if (!(await requirePro('sync'))) return;
    if (settings?.email) await enableSync();
    else navigation.navigate('Account', { enablesSync: true });
  }

  return { setUpSync, enableSync, disableSync, isDisabling: disableMutation.isPending };
}
