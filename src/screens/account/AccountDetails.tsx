import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/ConfirmationProvider';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenBody } from '../../components/ScreenBody';
import { useDeleteAccount, useSignOut } from '../../hooks/useAccount';
import { useIsEnablingSync } from '../../hooks/useSync';
import { AccountHeadline } from './AccountHeadline';
import { useOutcomeToast } from './useOutcomeToast';
import { useSyncActions } from './useSyncActions';

interface Props {
  email: string;
  isSyncEnabled: boolean;
}

export function AccountDetails({ email, isSyncEnabled }: Props) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const showOutcome = useOutcomeToast();
  const { setUpSync } = useSyncActions();
  const isEnablingSync = useIsEnablingSync();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();

  async function confirmAndSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: t('sync.signOut.title'),
      message: t('sync.signOut.message'),
      confirmLabel: t('sync.signOut.action'),
    });
    if (isConfirmed) await showOutcome(signOut.mutateAsync());
  }

  async function confirmAndDeleteAccount() {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('sync.deleteAccount.title'),
      message: t('sync.deleteAccount.message', { email }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await showOutcome(deleteAccount.mutateAsync(), t('sync.deleteAccount.done'));
  }

  return (
    <ScreenBody>
      <AccountHeadline icon="person" title={t('sync.account.signedIn')} message={email} />
      {isSyncEnabled ? (
        <Notice
          tone="accent"
          icon="cloud-done-outline"
          title={t('sync.account.syncOnTitle')}
          message={t('sync.account.syncOnMessage')}
        />
      ) : (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('sync.account.syncOffTitle')}
          message={t('sync.account.syncOffMessage')}
        >
          <Button label={t('sync.turnOn')} isLoading={isEnablingSync} onPress={setUpSync} />
        </Notice>
      )}
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          title={t('sync.signOut.action')}
          onPress={confirmAndSignOut}
        />
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t(deleteAccount.isPending ? 'sync.deleting' : 'sync.deleteAccount.action')}
          isDisabled={deleteAccount.isPending}
          onPress={confirmAndDeleteAccount}
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {t('sync.account.footnote')}
      </AppText>
    </ScreenBody>
  );
}
