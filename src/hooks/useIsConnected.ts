import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesProvider';

/** True until the device reports that it has no connection. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    void network.isConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
}
