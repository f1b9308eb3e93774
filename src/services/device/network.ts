import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Network } from '../network';

/** An unknown state (`null`) counts as connected, so that a request is at least tried. */
const isStateConnected = (state: NetInfoState) => state.isConnected !== false;

export function createDeviceNetwork(): Network {
  // The reachability probe would poll a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => isStateConnected(await NetInfo.fetch()),
    subscribe(listener) {
      // NetInfo also reports the state at subscription, and changes such as the signal strength.
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isConnected = isStateConnected(state);
        if (wasConnected !== undefined && wasConnected !== isConnected) listener(isConnected);
        wasConnected = isConnected;
      });
    },
  };
}
