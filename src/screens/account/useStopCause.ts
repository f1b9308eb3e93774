import { useSyncSettingsQuery } from '../../hooks/useSync';
import { useEntitlement } from '../../pro/EntitlementProvider';
import type { SyncStopReason } from '../../sync/syncTypes';

export type StopCause = SyncStopReason | 'paymentFailed' | 'purchaseUnconfirmed';

/** Returns why sync needs the user. `proEnded` is refined when the device still has Pro. */
export function useStopCause(): StopCause | null {
  const { data: settings } = useSyncSettingsQuery();
  const { active, inGracePeriod } = useEntitlement();
  if (!settings) return null;

  const { stopReason, enabled } = settings;
  if (stopReason === 'signInRequired' && !enabled) return null;
  if (stopReason === 'proEnded' && active)
    return inGracePeriod ? 'paymentFailed' : 'purchaseUnconfirmed';
  return stopReason;
}
