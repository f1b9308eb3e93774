import { z } from 'zod';
import type { Entitlement } from '../services/billing';
import type { SettingsStorage } from '../services/settingsStorage';
import { FREE_ENTITLEMENT } from './entitlement';
import { PRO_PLANS } from './products';

const CACHE_KEY = 'entitlement';

const entitlementSchema = z.object({
  tier: z.enum(['free', ...PRO_PLANS]),
  active: z.boolean(),
  expiresAt: z.number().nullable(),
  trialUsed: z.boolean(),
  trialEndsAt: z.number().nullable(),
  willRenew: z.boolean(),
  inGracePeriod: z.boolean(),
  lastVerified: z.number(),
});

/** Returns the free entitlement when the cache is missing or unreadable. */
export async function readCachedEntitlement(storage: SettingsStorage): Promise<Entitlement> {
  try {
    const json = await storage.getItem(CACHE_KEY);
    return json === null ? FREE_ENTITLEMENT : entitlementSchema.parse(JSON.parse(json));
  } catch {
    return FREE_ENTITLEMENT;
  }
}

export async function writeCachedEntitlement(
  storage: SettingsStorage,
  entitlement: Entitlement,
): Promise<void> {
  try {
    await storage.setItem(CACHE_KEY, JSON.stringify(entitlement));
  } catch {
    // A write failure must not fail a completed purchase. The next refresh writes again.
  }
}
