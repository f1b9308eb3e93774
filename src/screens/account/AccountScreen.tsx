import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useIsSyncAvailable, useSyncSettingsQuery } from '../../hooks/useSync';
import type { StackScreenProps } from '../../navigation/routes';
import { AccountDetails } from './AccountDetails';
import { SignInFlow } from './signIn/SignInFlow';
import { useSyncActions } from './useSyncActions';

type Props = StackScreenProps<'Account'>;

export function AccountScreen(props: Props) {
  const { t } = useTranslation();
  const isSyncAvailable = useIsSyncAvailable();
  return (
    <Screen>
      <ScreenHeader title={t('sync.account.title')} />
      {isSyncAvailable ? (
        <AccountContent {...props} />
      ) : (
        <ScreenBody>
          <EmptyState
            icon="cloud-offline-outline"
            tone="neutral"
            title={t('sync.unavailable.title')}
            message={t('sync.unavailable.message')}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

function AccountContent({ route, navigation }: Props) {
  const { data: settings, isError, refetch } = useSyncSettingsQuery();
  const { enableSync } = useSyncActions();

  function handleSignedIn() {
    if (!route.params?.enablesSync || !navigation.isFocused()) return;
    navigation.goBack();
    void enableSync();
  }

  if (!settings) {
    return (
      <ScreenBody>
        {isError ? <ErrorState onRetry={() => refetch()} /> : <SkeletonList rowCount={2} />}
      </ScreenBody>
    );
  }
  if (settings.email)
    return <AccountDetails email={settings.email} isSyncEnabled={settings.enabled} />;

  const expiredEmail = settings.stopReason === 'signInRequired' ? settings.ownerEmail : null;
  return <SignInFlow initialEmail={expiredEmail ?? ''} onSignedIn={handleSignedIn} />;
}
