import { createContext, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { FREE_RECORD_LIMITS, PRO_RECORD_LIMITS } from '../config/limits';
import type { Entitlement } from '../services/billing';
import { useServices } from '../services/ServicesProvider';
import type { RecordLimits } from '../types/records';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { startEntitlementRefresh } from './startEntitlementRefresh';

const EntitlementContext = createContext<EntitlementStore | null>(null);

interface Props {
  children: ReactNode;
}

/** Renders `children` once the cached entitlement is loaded, without waiting for the app store. */
export function EntitlementProvider({ children }: Props) {
  const { billing, settingsStorage, getCurrentTime } = useServices();
  const [store] = useState(() =>
    createEntitlementStore({ billing, settingsStorage, getCurrentTime }),
  );
  const isCacheLoaded = useStore(store, (state) => state.isCacheLoaded);

  useEffect(() => {
    if (isCacheLoaded) return startEntitlementRefresh(store, billing, getCurrentTime);
    void store.getState().loadCache();
  }, [isCacheLoaded, store, billing, getCurrentTime]);

  return <EntitlementContext value={store}>{isCacheLoaded ? children : null}</EntitlementContext>;
}

export function useEntitlementStore(): EntitlementStore {
  const store = use(EntitlementContext);
  if (!store) throw new Error('useEntitlementStore requires an EntitlementProvider ancestor');
  return store;
}

export function useEntitlement(): Entitlement {
  return useStore(useEntitlementStore(), (state) => state.entitlement);
}

export function useIsPro(): boolean {
  return useStore(useEntitlementStore(), (state) => state.entitlement.active);
}

/** False during the App Store's billing grace period, because the proof has already expired. */
export function useCanSync(): boolean {
  return useStore(
    useEntitlementStore(),
    ({ entitlement }) => entitlement.active && !entitlement.inGracePeriod,
  );
}

/** The returned function reads the entitlement when called, so it reflects a new purchase. */
export function useGetRecordLimits(): () => RecordLimits {
  const store = useEntitlementStore();
  return useCallback(
    () => (store.getState().entitlement.active ? PRO_RECORD_LIMITS : FREE_RECORD_LIMITS),
    [store],
  );
}
