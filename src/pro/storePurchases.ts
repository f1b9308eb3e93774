import type { NativePurchase } from '../../modules/store-billing';
import type { ProPlan, PurchaseProof, StoreEntitlement } from '../services/billing';
import { FREE_ENTITLEMENT } from './entitlement';
import { getProductId } from './products';

const PLANS_BY_PRECEDENCE: ProPlan[] = ['lifetime', 'annual', 'monthly'];

/** Returns the entitlement of the longest plan among the completed, unrevoked `purchases`. */
export function deriveEntitlement(
  purchases: NativePurchase[],
  store: PurchaseProof['store'],
  currentTime: number,
): StoreEntitlement {
  for (const plan of PLANS_BY_PRECEDENCE) {
    const productId = getProductId(plan);
    const purchase = purchases.find(
      (candidate) => candidate.productId === productId && candidate.state === 'purchased',
    );
    if (!purchase) continue;

    // StoreKit lists an expired subscription only while it is in the billing grace period.
    const inGracePeriod = purchase.expiresAt !== undefined && purchase.expiresAt <= currentTime;
    const expiresAt = (inGracePeriod ? purchase.gracePeriodExpiresAt : purchase.expiresAt) ?? null;
    const trialUsed = purchase.isFreeTrial ?? false;
    return {
      tier: plan,
      active: true,
      expiresAt,
      trialUsed,
      trialEndsAt: trialUsed && !inGracePeriod ? expiresAt : null,
      willRenew: purchase.willRenew,
      inGracePeriod,
      lastVerified: currentTime,
      proof: { store, productId, token: purchase.token },
    };
  }
  return { ...FREE_ENTITLEMENT, lastVerified: currentTime, proof: null };
}
