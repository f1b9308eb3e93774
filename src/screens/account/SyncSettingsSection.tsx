import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useIsSyncAvailable, useSyncSettingsQuery } from '../../hooks/useSync';
import { DeleteCloudCopyRow } from './DeleteCloudCopyRow';
import { SyncNowRow } from './SyncNowRow';
import { SyncToggleRow } from './SyncToggleRow';

export function SyncSettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSyncAvailable = useIsSyncAvailable();
  const { data: settings } = useSyncSettingsQuery();
  const isSignedIn = Boolean(settings?.email);

  return (
    <Section title={t('sync.sectionTitle')}>
      <ListGroup>
        {isSyncAvailable ? (
          <SyncToggleRow />
        ) : (
          <ListRow
            icon="sync-outline"
            title={t('sync.title')}
            subtitle={t('sync.unavailable.status')}
          />
        )}
        {isSignedIn && settings?.enabled && <SyncNowRow />}
        <ListRow
          icon="person-outline"
          title={t('sync.account.title')}
          subtitle={settings?.email ?? t('sync.account.signedOut')}
          onPress={() => navigation.navigate('Account')}
        />
        {isSignedIn && <DeleteCloudCopyRow />}
      </ListGroup>
    </Section>
  );
}
