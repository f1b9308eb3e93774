import { ApiError } from '../apiError.js';
import type { Entitlement, PurchaseProof, Store } from './schemas.js';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.whichbox';

export interface VerifiedPurchase extends Entitlement {
  /** Constant across the renewals and restores of one purchase. */
  purchaseId: string;
}

export interface PurchaseVerifier {
  /** Returns what the store attests, or throws `invalid_proof`. The caller checks `expiresAt`. */
  verifyPurchase(proof: PurchaseProof): Promise<VerifiedPurchase>;
}

/** A store without configuration has no entry. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

export function assertProof(condition: unknown, message: string): asserts condition {
  if (!condition) throw new ApiError('invalid_proof', message);
}
