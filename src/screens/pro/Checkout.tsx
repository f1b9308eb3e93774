import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { SkeletonList } from '../../components/SkeletonList';
import { PRO_PLANS } from '../../pro/products';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { PaywallLinks } from './PaywallLinks';
import { PLAN_OPTION_HEIGHT, PlanOption } from './PlanOption';
import { PurchaseOutcomeNotice } from './PurchaseOutcomeNotice';
import { RenewalTerms } from './RenewalTerms';
import { StoreUnavailable } from './StoreUnavailable';
import type { CheckoutState } from './useCheckout';

interface Props {
  checkout: CheckoutState;
}

/** The plans, the Buy button, the renewal terms and the links of the Paywall. */
export function Checkout({ checkout }: Props) {
  const { t } = useTranslation();
  const { products, selectedProduct, isStoreUnavailable, runningAction } = checkout;

  return (
    <View style={styles.container}>
      <View style={styles.planArea}>
        {products && (
          <View role="radiogroup" aria-label={t('pro.planListLabel')} style={styles.planList}>
            {products.map((product) => (
              <PlanOption
                key={product.productId}
                product={product}
                isSelected={product === selectedProduct}
                onSelect={() => checkout.selectPlan(product.plan)}
              />
            ))}
          </View>
        )}
        {checkout.isLoadingProducts && (
          <SkeletonList rowCount={PRO_PLANS.length} rowHeight={PLAN_OPTION_HEIGHT} />
        )}
        {isStoreUnavailable && <StoreUnavailable />}
      </View>
      <PurchaseOutcomeNotice outcome={checkout.outcome} />
      {isStoreUnavailable ? (
        <Button
          label={t('common.retry')}
          icon="refresh"
          variant="highlight"
          onPress={checkout.refetchProducts}
        />
      ) : (
        <Button
          label={t(`pro.buy.${selectedProduct?.plan ?? 'annual'}`)}
          variant="highlight"
          isLoading={runningAction === 'purchase'}
          isDisabled={!selectedProduct || runningAction === 'restore'}
          onPress={() => selectedProduct && checkout.buyProduct(selectedProduct.productId)}
        />
      )}
      <View>
        <View style={styles.terms}>
          {selectedProduct && <RenewalTerms product={selectedProduct} />}
        </View>
        <PaywallLinks
          isRestoring={runningAction === 'restore'}
          isRestoreDisabled={runningAction !== null}
          onRestore={checkout.restorePurchases}
        />
      </View>
    </View>
  );
}

// The minimum heights keep the button in position while the products load.
const styles = StyleSheet.create({
  container: { gap: 12 },
  planArea: { minHeight: PRO_PLANS.length * (PLAN_OPTION_HEIGHT + spacing.list) - spacing.list },
  planList: { gap: spacing.list },
  terms: { minHeight: 2 * typography.caption.lineHeight },
});
