export type ProPlan = 'monthly' | 'annual' | 'lifetime';

export type ProductId = `whichbox_pro_${ProPlan}`;

export interface Product {
  productId: ProductId;
  plan: ProPlan;
  /** The recurring or one-time price, formatted by the store. */
  displayPrice: string;
  /** The same price in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Null unless this store account is eligible for a free trial of the product. */
  trialDayCount: number | null;
}

/** Times are epoch milliseconds. */
export interface Entitlement {
  /** A plan together with `active: false` means that Pro has lapsed. */
  tier: 'free' | ProPlan;
  active: boolean;
  /** Null for Lifetime, and on Google Play, whose purchases carry no expiry. */
  expiresAt: number | null;
  trialUsed: boolean;
  trialEndsAt: number | null;
  willRenew: boolean;
  /** The App Store is retrying a failed renewal: Pro stays active and sync pauses. */
  inGracePeriod: boolean;
  lastVerified: number;
}

/** The body of `PUT /entitlement`. `token` is an App Store JWS or a Play purchase token. */
export interface PurchaseProof {
  store: 'appStore' | 'playStore';
  productId: ProductId;
  token: string;
}

export interface StoreEntitlement extends Entitlement {
  /** Null unless the entitlement is active. */
  proof: PurchaseProof | null;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' | 'pending' };

/** The app store's billing. Every promise rejects when the store is unreachable or refuses. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  buy(productId: ProductId): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so call it only in response to a tap. */
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  /**
   * Calls `listener` when a purchase changes outside `buy`, such as an approval, renewal or
   * refund. Returns a function that removes the listener.
   */
  addPurchaseListener(listener: () => void): () => void;
  /** The store's page for changing or cancelling a subscription. */
  manageSubscriptionUrl: string;
}
