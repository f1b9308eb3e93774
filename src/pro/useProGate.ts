import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useRecordCountsQuery } from '../hooks/useRecordCounts';
import type { PaywallTrigger } from '../navigation/routes';
import { useEntitlementStore, useGetRecordLimits } from './EntitlementProvider';

/**
 * Each function resolves to true at once when the action is allowed. Otherwise it opens the
 * Paywall and, once the Paywall has closed, resolves to whether Pro is now active.
 */
export interface ProGate {
  requirePro: (trigger: PaywallTrigger) => Promise<boolean>;
  requireBoxCapacity: () => Promise<boolean>;
  requireSpaceCapacity: () => Promise<boolean>;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const store = useEntitlementStore();
  const getRecordLimits = useGetRecordLimits();
  const { refetch: refetchRecordCounts } = useRecordCountsQuery();
  const isPaywallOpenRef = useRef(false);

  async function requirePro(trigger: PaywallTrigger) {
    // The second call of a double tap must not repeat the action after a purchase.
    if (isPaywallOpenRef.current) return false;
    if (store.getState().entitlement.active) return true;

    // Android would keep the keyboard, and the plans above it, until the transition has ended.
    Keyboard.dismiss();
    isPaywallOpenRef.current = true;
    await new Promise<void>((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
      navigation.navigate('Paywall', { trigger });
    });
    isPaywallOpenRef.current = false;
    return store.getState().entitlement.active;
  }

  // A failed count allows the action, because the creating transaction enforces the limit too.
  async function requireBoxCapacity() {
    const { data: counts } = await refetchRecordCounts();
    return !counts || counts.boxCount < getRecordLimits().maxBoxCount || requirePro('boxLimit');
  }

  async function requireSpaceCapacity() {
    const { data: counts } = await refetchRecordCounts();
    return (
      !counts || counts.spaceCount < getRecordLimits().maxSpaceCount || requirePro('spaceLimit')
    );
  }

  return { requirePro, requireBoxCapacity, requireSpaceCapacity };
}
