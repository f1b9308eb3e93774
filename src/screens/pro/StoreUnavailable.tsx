import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export function StoreUnavailable() {
  const { t } = useTranslation();
  useAnnouncement(t('pro.storeUnavailable.title'));
  return (
    <Card role="alert" style={styles.card}>
      <IconTile icon="cloud-offline-outline" tone="danger" />
      <AppText variant="heading" align="center">
        {t('pro.storeUnavailable.title')}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {t('pro.storeUnavailable.message')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
});
