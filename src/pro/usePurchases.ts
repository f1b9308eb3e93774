import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ProductId } from '../services/billing';
import { useServices } from '../services/ServicesProvider';
import { useEntitlementStore } from './EntitlementProvider';

export type PurchaseOutcome =
  | 'purchased'
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

type PurchaseAction = 'purchase' | 'restore';

/** Not cached after unmount, because prices and trial eligibility change with the store account. */
export function useProductsQuery() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
}

/** The actions never reject; `outcome` reports how the latest one ended, until the screen blurs. */
export function usePurchaseActions() {
  const { haptics } = useServices();
  const store = useEntitlementStore();
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);

  useFocusEffect(useCallback(() => () => setOutcome(null), []));

  async function runAction(action: PurchaseAction, callStore: () => Promise<PurchaseOutcome>) {
    setRunningAction(action);
    setOutcome(null);
    const result = await callStore().catch(() => `${action}Failed` as const);
    if (result === 'purchased' || result === 'restored') haptics.playFeedback('success');
    setOutcome(result);
    setRunningAction(null);
  }

  return {
    runningAction,
    outcome,
    buyProduct: (productId: ProductId) =>
      runAction('purchase', () => store.getState().buyProduct(productId)),
    restorePurchases: () => runAction('restore', store.getState().restorePurchases),
  };
}
