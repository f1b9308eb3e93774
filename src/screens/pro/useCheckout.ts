import { useState } from 'react';
import { useProductsQuery, usePurchaseActions } from '../../pro/usePurchases';
import type { ProPlan } from '../../services/billing';

export type CheckoutState = ReturnType<typeof useCheckout>;

/** Held by the screen, because `Checkout` remounts when a window resize pins or unpins it. */
export function useCheckout() {
  const { data: products, isFetching, refetch: refetchProducts } = useProductsQuery();
  const purchaseActions = usePurchaseActions();
  const [selectedPlan, setSelectedPlan] = useState<ProPlan>('annual');

  return {
    ...purchaseActions,
    products,
    selectedProduct: products?.find(({ plan }) => plan === selectedPlan) ?? products?.[0],
    isLoadingProducts: !products && isFetching,
    isStoreUnavailable: !products && !isFetching,
    refetchProducts,
    selectPlan(plan: ProPlan) {
      if (purchaseActions.runningAction !== 'purchase') setSelectedPlan(plan);
    },
  };
}
