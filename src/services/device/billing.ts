import { Platform } from 'react-native';
import {
  loadStoreBillingModule,
  type NativePurchase,
  type StoreBillingModule,
} from '../../../modules/store-billing';
import { findPlan, getProductId, PRO_PLANS } from '../../pro/products';
import { createProduct, getTrialDayCount, selectOffer } from '../../pro/storeOffers';
import { deriveEntitlement } from '../../pro/storePurchases';
import { runWithTimeout } from '../../utils/runWithTimeout';
import { DAY_MS } from '../../utils/time';
import type { Billing, ProductId, ProPlan, PurchaseProof, PurchaseResult } from '../billing';

/** Applies to the calls that show no UI. The purchase and sign-in sheets wait for the user. */
const STORE_TIMEOUT_MS = 15_000;

const MANAGE_SUBSCRIPTION_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  playStore: 'https://play.google.com/store/account/subscriptions',
};

export function createDeviceBilling(
  nativeModule: StoreBillingModule | null = loadStoreBillingModule(),
  store: PurchaseProof['store'] = Platform.OS === 'ios' ? 'appStore' : 'playStore',
): Billing {
  function getModule(): StoreBillingModule {
    if (!nativeModule) throw new Error('Native module StoreBilling is not linked');
    return nativeModule;
  }

  async function fetchOffer(plan: ProPlan) {
    const offers = await runWithTimeout(
      () => getModule().getOffers(getProductId(plan), plan !== 'lifetime'),
      STORE_TIMEOUT_MS,
    );
    return selectOffer(plan, offers);
  }

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. A failure does not
   * withhold Pro, and every later `getEntitlement` call retries it.
   */
  function acknowledgePurchases(purchases: NativePurchase[]): void {
    const acknowledgements = purchases
      .filter((purchase) => purchase.state === 'purchased' && purchase.needsAcknowledgement)
      .map((purchase) => getModule().acknowledgePurchase?.(purchase.token));
    void Promise.allSettled(acknowledgements);
  }

  async function getProducts() {
    const offers = await Promise.all(PRO_PLANS.map(fetchOffer));
    const products = offers.flatMap((offer, index) =>
      offer ? [createProduct(PRO_PLANS[index], offer)] : [],
    );
    if (products.length === 0) throw new Error(`Store returned no Pro product: store=${store}`);
    return products;
  }

  async function getEntitlement() {
    const purchases = await runWithTimeout(() => getModule().getPurchases(), STORE_TIMEOUT_MS);
    acknowledgePurchases(purchases);
    return deriveEntitlement(purchases, store, Date.now());
  }

  async function buy(productId: ProductId): Promise<PurchaseResult> {
    const plan = findPlan(productId);
    const offer = plan && (await fetchOffer(plan));
    if (!offer) throw new Error(`Store has no offer: productId=${productId}`);

    const { outcome, purchases = [] } = await getModule().purchaseProduct(
      productId,
      plan !== 'lifetime',
      offer.offerToken ?? null,
    );
    if (outcome === 'cancelled' || outcome === 'pending') return { status: outcome };
    if (purchases.some((purchase) => purchase.state === 'pending')) return { status: 'pending' };

    acknowledgePurchases(purchases);
    const entitlement =
      outcome === 'alreadyOwned'
        ? await getEntitlement()
        : deriveEntitlement(purchases, store, Date.now());
    if (!entitlement.active) throw new Error(`Purchase is not active: productId=${productId}`);

    // A Play purchase does not say that it is a trial, so the offer is the only source.
    const trialDayCount = getTrialDayCount(offer);
    if (store === 'playStore' && outcome === 'completed' && trialDayCount !== null) {
      const trialEndsAt = purchases[0].purchasedAt + trialDayCount * DAY_MS;
      return { status: 'purchased', entitlement: { ...entitlement, trialUsed: true, trialEndsAt } };
    }
    return { status: 'purchased', entitlement };
  }

  return {
    getProducts,
    buy,
    async restore() {
      await getModule().syncPurchases?.();
      return getEntitlement();
    },
    getEntitlement,
    addPurchaseListener(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
    manageSubscriptionUrl: MANAGE_SUBSCRIPTION_URLS[store],
  };
}
