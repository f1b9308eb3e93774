import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenBody } from '../../components/ScreenBody';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { BenefitList } from './BenefitList';

interface Props {
  onContinue: () => void;
}

export function PurchaseSuccess({ onContinue }: Props) {
  const { t } = useTranslation();
  useAnnouncement(t('pro.success.title'));
  return (
    <Screen>
      <ScreenBody
        footer={
          <Button label={t('pro.success.continue')} variant="highlight" onPress={onContinue} />
        }
      >
        <EmptyState
          icon="sparkles"
          tone="highlight"
          title={t('pro.success.title')}
          message={t('pro.success.message')}
        >
          <BenefitList />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
