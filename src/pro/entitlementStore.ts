import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  Billing,
  Entitlement,
  ProductId,
  PurchaseResult,
  StoreEntitlement,
} from '../services/billing';
import type { SettingsStorage } from '../services/settingsStorage';
import { applyExpiry, FREE_ENTITLEMENT, mergeStoreEntitlement } from './entitlement';
import { readCachedEntitlement, writeCachedEntitlement } from './entitlementCache';

interface Dependencies {
  billing: Billing;
  settingsStorage: SettingsStorage;
  getCurrentTime: () => number;
}

export interface EntitlementState {
  entitlement: Entitlement;
  isCacheLoaded: boolean;
  loadCache: () => Promise<void>;
  /** Never rejects: when billing fails, the cached entitlement holds until its `expiresAt`. */
  refreshEntitlement: () => Promise<void>;
  /** Rejects when billing fails, leaving the entitlement unchanged. */
  buyProduct: (productId: ProductId) => Promise<PurchaseResult['status']>;
  /** Rejects when billing fails, leaving the entitlement unchanged. */
  restorePurchases: () => Promise<'restored' | 'nothingToRestore'>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export function createEntitlementStore({
  billing,
  settingsStorage,
  getCurrentTime,
}: Dependencies): EntitlementStore {
  let lastRequestNumber = 0;
  let appliedRequestNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    /** Ignores a response older than the one applied, so a slow refresh cannot undo a purchase. */
    async function applyResponse(response: StoreEntitlement, requestNumber: number) {
      if (requestNumber < appliedRequestNumber) return;
      appliedRequestNumber = requestNumber;
      const entitlement = mergeStoreEntitlement(get().entitlement, response);
      set({ entitlement });
      await writeCachedEntitlement(settingsStorage, entitlement);
    }

    return {
      entitlement: FREE_ENTITLEMENT,
      isCacheLoaded: false,

      async loadCache() {
        const cached = await readCachedEntitlement(settingsStorage);
        set({ entitlement: applyExpiry(cached, getCurrentTime()), isCacheLoaded: true });
      },

      async refreshEntitlement() {
        const requestNumber = ++lastRequestNumber;
        try {
          await applyResponse(await billing.getEntitlement(), requestNumber);
        } catch {
          set({ entitlement: applyExpiry(get().entitlement, getCurrentTime()) });
        }
      },

      async buyProduct(productId) {
        const result = await billing.buy(productId);
        if (result.status === 'purchased') {
          await applyResponse(result.entitlement, ++lastRequestNumber);
        }
        return result.status;
      },

      async restorePurchases() {
        const response = await billing.restore();
        await applyResponse(response, ++lastRequestNumber);
        return response.active ? 'restored' : 'nothingToRestore';
      },
    };
  });
}
