import { useRef } from 'react';

/** Wraps `action` so that calls made while its promise is pending are ignored (a double tap). */
export function useExclusiveAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): (...parameters: Parameters) => Promise<void> {
  const isRunningRef = useRef(false);

  return async (...parameters) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...parameters);
    } finally {
      isRunningRef.current = false;
    }
  };
}
