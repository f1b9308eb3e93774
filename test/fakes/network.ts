import type { Network } from '../../src/services/network';

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(value) {
      if (value === isConnected) return;
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
