import { FREE_ENTITLEMENT } from '../../src/pro/entitlement';
import { findPlan, getProductId, PRO_PLANS } from '../../src/pro/products';
import type {
  Billing,
  Product,
  ProductId,
  ProPlan,
  StoreEntitlement,
} from '../../src/services/billing';
import { DAY_MS } from '../../src/utils/time';

const TRIAL_DAY_COUNT = 3;
const PRICES: Record<ProPlan, number> = { monthly: 2.49, annual: 14.99, lifetime: 39.99 };

interface FakePurchase {
  plan: ProPlan;
  /** Days from the start of the scenario until expiry; null for Lifetime. */
  remainingDayCount: number | null;
}

const SCENARIO_PURCHASES = {
  free: null,
  trialUsed: null,
  /** Lifetime was bought on another device and appears only after `restore`. */
  restorable: null,
  trial: { plan: 'annual', remainingDayCount: TRIAL_DAY_COUNT },
  monthly: { plan: 'monthly', remainingDayCount: 30 },
  annual: { plan: 'annual', remainingDayCount: 365 },
  notRenewing: { plan: 'annual', remainingDayCount: 20 },
  gracePeriod: { plan: 'annual', remainingDayCount: 16 },
  lifetime: { plan: 'lifetime', remainingDayCount: null },
  expired: { plan: 'annual', remainingDayCount: -1 },
} satisfies Record<string, FakePurchase | null>;

/** What the store account owns. */
export type EntitlementScenario = keyof typeof SCENARIO_PURCHASES;
export const ENTITLEMENT_SCENARIOS = Object.keys(SCENARIO_PURCHASES) as EntitlementScenario[];

/**
 * How the store responds. The first four are outcomes of `buy`. With `offline` every call rejects,
 * and with `unresponsive` no call settles.
 */
export const STORE_BEHAVIORS = [
  'succeed',
  'cancel',
  'pending',
  'decline',
  'offline',
  'unresponsive',
] as const;
export type StoreBehavior = (typeof STORE_BEHAVIORS)[number];

export interface FakeBillingOptions {
  scenario?: EntitlementScenario;
  behavior?: StoreBehavior;
  getCurrentTime?: () => number;
}

export interface FakeBilling extends Billing {
  getScenario(): EntitlementScenario;
  /** Replaces what the account owns and notifies the purchase listeners. */
  setScenario(scenario: EntitlementScenario): void;
  setBehavior(behavior: StoreBehavior): void;
}

export function createFakeBilling({
  scenario = 'free',
  behavior = 'succeed',
  getCurrentTime = () => Date.now(),
}: FakeBillingOptions = {}): FakeBilling {
  // The server binds a purchase id to one account, so no two fakes may share one.
  const purchaseId = Math.random().toString(36).slice(2);
  const listeners = new Set<() => void>();
  let scenarioStartTime = getCurrentTime();

  function setScenario(nextScenario: EntitlementScenario): void {
    scenario = nextScenario;
    scenarioStartTime = getCurrentTime();
    listeners.forEach((listener) => listener());
  }

  async function connectToStore(): Promise<void> {
    if (behavior === 'offline') throw new Error('Fake store is unreachable: behavior=offline');
    if (behavior === 'unresponsive') await new Promise(() => {});
  }

  function isTrialEligible(plan: ProPlan): boolean {
    return plan === 'annual' && scenario === 'free';
  }

  function createProduct(plan: ProPlan): Product {
    return {
      productId: getProductId(plan),
      plan,
      displayPrice: `$${PRICES[plan]}`,
      price: PRICES[plan],
      currencyCode: 'USD',
      trialDayCount: isTrialEligible(plan) ? TRIAL_DAY_COUNT : null,
    };
  }

  function createEntitlement(): StoreEntitlement {
    const lastVerified = getCurrentTime();
    const trialUsed = scenario === 'trial' || scenario === 'trialUsed';
    const inactiveEntitlement = { ...FREE_ENTITLEMENT, trialUsed, lastVerified, proof: null };
    const purchase: FakePurchase | null = SCENARIO_PURCHASES[scenario];
    if (!purchase) return inactiveEntitlement;

    const { plan, remainingDayCount } = purchase;
    const expiresAt =
      remainingDayCount === null ? null : scenarioStartTime + remainingDayCount * DAY_MS;
    if (expiresAt !== null && expiresAt <= lastVerified) {
      return { ...inactiveEntitlement, tier: plan, expiresAt };
    }

    const productId = getProductId(plan);
    const token = `fake:${purchaseId}:${productId}:${expiresAt ?? 'never'}`;
    return {
      tier: plan,
      active: true,
      expiresAt,
      trialUsed,
      trialEndsAt: scenario === 'trial' ? expiresAt : null,
      willRenew: plan !== 'lifetime' && scenario !== 'notRenewing',
      inGracePeriod: scenario === 'gracePeriod',
      lastVerified,
      proof: { store: 'appStore', productId, token },
    };
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRO_PLANS.map(createProduct);
    },
    async buy(productId: ProductId) {
      await connectToStore();
      const plan = findPlan(productId);
      if (!plan || behavior === 'decline') {
        throw new Error(`Fake store declined the purchase: productId=${productId}`);
      }
      if (behavior === 'cancel') return { status: 'cancelled' };
      if (behavior === 'pending') return { status: 'pending' };
      setScenario(isTrialEligible(plan) ? 'trial' : plan);
      return { status: 'purchased', entitlement: createEntitlement() };
    },
    async restore() {
      await connectToStore();
      if (scenario === 'restorable') setScenario('lifetime');
      return createEntitlement();
    },
    async getEntitlement() {
      await connectToStore();
      return createEntitlement();
    },
    addPurchaseListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    manageSubscriptionUrl: 'https://store.example/subscriptions',
    getScenario: () => scenario,
    setScenario,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
  };
}
