import type { ProductId, ProPlan } from '../services/billing';

/** Plans in the order in which the Paywall lists them. */
export const PRO_PLANS: readonly ProPlan[] = ['annual', 'monthly', 'lifetime'];

export function getProductId(plan: ProPlan): ProductId {
  return `whichbox_pro_${plan}`;
}

/** Returns undefined for a `productId` that is not a Pro product. */
export function findPlan(productId: string): ProPlan | undefined {
  return PRO_PLANS.find((plan) => getProductId(plan) === productId);
}
