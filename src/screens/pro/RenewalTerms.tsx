import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import type { Product } from '../../services/billing';

interface Props {
  product: Product;
}

export function RenewalTerms({ product: { plan, displayPrice: price, trialDayCount } }: Props) {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textMuted" align="center">
      {trialDayCount === null
        ? t(`pro.renewalTerms.${plan}`, { price })
        : t('pro.renewalTerms.trial', { price, count: trialDayCount })}
    </AppText>
  );
}
