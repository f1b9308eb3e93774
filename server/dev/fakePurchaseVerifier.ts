import { assertProof, type PurchaseVerifier } from '../src/entitlements/purchaseVerifier.js';
import { productIdSchema } from '../src/entitlements/schemas.js';

const FAKE_TOKEN_PATTERN = /^fake:(.+):(\w+):(\d{1,14}|never)$/;

/** Accepts the fake store's tokens: `fake:<purchaseId>:<productId>:<expiresAt or never>`. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    async verifyPurchase({ token }) {
      const [, purchaseId, productName, expiry] = FAKE_TOKEN_PATTERN.exec(token) ?? [];
      const productId = productIdSchema.safeParse(productName).data;
      assertProof(purchaseId && productId, 'The token was not issued by the fake store.');
      return { purchaseId, productId, expiresAt: expiry === 'never' ? null : Number(expiry) };
    },
  };
}
