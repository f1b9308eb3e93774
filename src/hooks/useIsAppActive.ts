import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** False in the background. iOS's `inactive` state, as under a system prompt, counts as active. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
}

/** False in the background and in iOS's `inactive` state, which precedes it. */
export function useIsAppInteractive(): boolean {
  return useSyncExternalStore(
    subscribe,
    () => AppState.currentState !== 'background' && AppState.currentState !== 'inactive',
  );
}
