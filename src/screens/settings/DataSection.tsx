import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SolidBadge } from '../../components/SolidBadge';
import { useIsPro } from '../../pro/EntitlementProvider';
import { useProGate } from '../../pro/useProGate';
import { usePurchaseActions } from '../../pro/usePurchases';
import { PurchaseOutcomeNotice } from '../pro/PurchaseOutcomeNotice';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const { requirePro } = useProGate();
  const { runningAction, outcome, restorePurchases } = usePurchaseActions();
  const isRestoring = runningAction === 'restore';
  const proBadge = isPro ? undefined : <SolidBadge label={t('common.pro')} color="highlight" />;

  async function openExport() {
    if (await requirePro('exportCsv')) navigation.navigate('ExportCsv');
  }

  async function openImport() {
    if (await requirePro('importCsv')) navigation.navigate('ImportCsv');
  }

  return (
    <Section title={t('settings.data.title')}>
      <ListGroup>
        <ListRow
          icon="share-outline"
          title={t('settings.data.exportCsv')}
          trailing={proBadge}
          onPress={openExport}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.data.importCsv')}
          trailing={proBadge}
          onPress={openImport}
        />
        <ListRow
          icon="refresh-outline"
          title={t(isRestoring ? 'pro.links.restoring' : 'settings.data.restorePurchases')}
          isDisabled={isRestoring}
          onPress={restorePurchases}
        />
      </ListGroup>
      <PurchaseOutcomeNotice outcome={outcome} />
    </Section>
  );
}
