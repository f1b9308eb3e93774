import { AppState } from 'react-native';
import type { Billing } from '../services/billing';
import type { EntitlementStore } from './entitlementStore';

/** Limits the refresh rate when the store reports an active entitlement that has expired. */
const MIN_REFRESH_DELAY_MS = 10_000;
/** `setTimeout` overflows above 2^31 - 1 ms, which is less than a month. */
const MAX_REFRESH_DELAY_MS = 24 * 60 * 60 * 1000;

/**
 * Refreshes the entitlement now, on foreground, when a purchase changes and at `expiresAt`.
 * Returns a function that stops refreshing.
 */
export function startEntitlementRefresh(
  store: EntitlementStore,
  billing: Billing,
  getCurrentTime: () => number,
): () => void {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function refreshEntitlement() {
    void store.getState().refreshEntitlement();
  }

  const removeStoreListener = store.subscribe(({ entitlement: { active, expiresAt } }) => {
    clearTimeout(expiryTimer);
    if (!active || expiresAt === null) return;
    const delayMs = Math.max(expiresAt - getCurrentTime(), MIN_REFRESH_DELAY_MS);
    expiryTimer = setTimeout(refreshEntitlement, Math.min(delayMs, MAX_REFRESH_DELAY_MS));
  });
  const removePurchaseListener = billing.addPurchaseListener(refreshEntitlement);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') refreshEntitlement();
  });
  refreshEntitlement();

  return () => {
    clearTimeout(expiryTimer);
    removeStoreListener();
    removePurchaseListener();
    appStateSubscription.remove();
  };
}
