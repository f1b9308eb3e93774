import type { Entitlement, StoreEntitlement } from '../services/billing';

export type ProStatus = 'free' | 'trial' | 'active' | 'gracePeriod' | 'lifetime' | 'lapsed';

export const FREE_ENTITLEMENT: Entitlement = {
  tier: 'free',
  active: false,
  expiresAt: null,
  trialUsed: false,
  trialEndsAt: null,
  willRenew: false,
  inGracePeriod: false,
  lastVerified: 0,
};

function isPast(time: number | null, currentTime: number): boolean {
  return time !== null && time <= currentTime;
}

/** Returns `cached` with its plan and trial ended if they have expired by `currentTime`. */
export function applyExpiry(cached: Entitlement, currentTime: number): Entitlement {
  return {
    ...cached,
    active: cached.active && !isPast(cached.expiresAt, currentTime),
    trialEndsAt: isPast(cached.trialEndsAt, currentTime) ? null : cached.trialEndsAt,
  };
}

/**
 * Returns the entitlement to cache after the store has responded. The response alone decides
 * `active`; `cached` supplies the history that stores omit, namely the lapsed plan and the trial.
 * The proof is dropped, because it can claim the purchase and the cache is not secure storage.
 */
export function mergeStoreEntitlement(
  cached: Entitlement,
  { proof, ...response }: StoreEntitlement,
): Entitlement {
  const trialUsed = cached.trialUsed || response.trialUsed;
  if (!response.active) {
    const expiresAt = isPast(cached.expiresAt, response.lastVerified) ? cached.expiresAt : null;
    return response.tier === 'free'
      ? { ...response, tier: cached.tier, expiresAt, trialUsed }
      : { ...response, trialUsed };
  }

  const isSamePlan = cached.active && cached.tier === response.tier;
  const isTrialRunning = isSamePlan && !isPast(cached.trialEndsAt, response.lastVerified);
  const trialEndsAt = response.trialEndsAt ?? (isTrialRunning ? cached.trialEndsAt : null);
  return { ...response, trialEndsAt, trialUsed };
}

export function getProStatus(entitlement: Entitlement): ProStatus {
  if (entitlement.tier === 'free') return 'free';
  if (!entitlement.active) return 'lapsed';
  if (entitlement.tier === 'lifetime') return 'lifetime';
  if (entitlement.inGracePeriod) return 'gracePeriod';
  return entitlement.trialEndsAt === null ? 'active' : 'trial';
}
