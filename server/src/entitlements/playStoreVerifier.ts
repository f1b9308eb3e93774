import type { AuthClient } from 'google-auth-library';
import { z } from 'zod';

import { rethrowAsUnavailable } from '../apiError.js';
import { APPLICATION_ID, assertProof, type PurchaseVerifier } from './purchaseVerifier.js';
import { LIFETIME_PRODUCT_ID, productIdSchema, type Entitlement } from './schemas.js';

/** Google's statuses for a token that is malformed or another app's, unknown, or long expired. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** Printable ASCII other than the dot segments, which a URL would resolve. */
const PURCHASE_TOKEN_PATTERN = /^(?!\.\.?$)[!-~]+$/;
const PURCHASE_STATE_PURCHASED = 0;
/** A cancelled subscription does not renew, but is paid for until its expiryTime. */
const ENTITLED_SUBSCRIPTION_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const productPurchaseSchema = z.object({
  purchaseState: z.int().optional(),
  productId: z.string().optional(),
});

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string().optional(),
  lineItems: z.array(z.unknown()).default([]),
});

const proLineItemSchema = z
  .object({ productId: productIdSchema, expiryTime: z.iso.datetime({ offset: true }) })
  .transform(({ productId, expiryTime }) => ({ productId, expiresAt: Date.parse(expiryTime) }));

/** Verifies a purchase token with the Google Play Developer API at `apiOrigin`. */
export function createPlayStoreVerifier(
  authClient: AuthClient,
  apiOrigin: string,
): PurchaseVerifier {
  const purchasesUrl = `${apiOrigin}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function fetchPurchase(resourcePath: string, token: string): Promise<unknown> {
    const { status, data } = await authClient
      .request<unknown>({
        url: `${purchasesUrl}/${resourcePath}/tokens/${encodeURIComponent(token)}`,
        validateStatus: (code) => code === 200 || INVALID_TOKEN_STATUSES.includes(code),
      })
      .catch(rethrowAsUnavailable('Google Play'));
    assertProof(status === 200, `Google Play rejected the purchase token: status=${status}`);
    return data;
  }

  async function verifyLifetime(token: string): Promise<Entitlement> {
    const { purchaseState, productId = LIFETIME_PRODUCT_ID } = productPurchaseSchema.parse(
      await fetchPurchase(`products/${LIFETIME_PRODUCT_ID}`, token),
    );
    assertProof(productId === LIFETIME_PRODUCT_ID, 'The token belongs to another product.');
    assertProof(
      purchaseState === PURCHASE_STATE_PURCHASED,
      `The purchase is cancelled or pending: purchaseState=${purchaseState}`,
    );
    return { productId, expiresAt: null };
  }

  async function verifySubscription(token: string): Promise<Entitlement> {
    const { subscriptionState = '', lineItems } = subscriptionPurchaseSchema.parse(
      await fetchPurchase('subscriptionsv2', token),
    );
    assertProof(
      ENTITLED_SUBSCRIPTION_STATES.includes(subscriptionState),
      `The subscription is not active: subscriptionState=${subscriptionState}`,
    );
    const [latestEntitlement] = lineItems
      .flatMap((lineItem) => proLineItemSchema.safeParse(lineItem).data ?? [])
      .sort((first, second) => second.expiresAt - first.expiresAt);
    assertProof(latestEntitlement, 'The subscription has no line item with a known productId.');
    return latestEntitlement;
  }

  return {
    async verifyPurchase({ productId, token }) {
      assertProof(PURCHASE_TOKEN_PATTERN.test(token), 'The purchase token is malformed.');
      const verifyToken = productId === LIFETIME_PRODUCT_ID ? verifyLifetime : verifySubscription;
      return { purchaseId: token, ...(await verifyToken(token)) };
    },
  };
}
