import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { CameraPermission } from '../../services/camera';
import { useServices } from '../../services/ServicesProvider';

/**
 * Reads the permission each time `isVisible` becomes true, since the user may have changed it in
 * the system settings, and requests it the first time. `permission` is null until it has been read.
 */
export function useCameraPermission(isVisible: boolean) {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);
  const hasRequestedRef = useRef(false);

  async function requestPermission() {
    hasRequestedRef.current = true;
    setPermission(await camera.requestPermission().catch(() => 'denied' as const));
  }

  const refreshPermission = useEffectEvent(async () => {
    const currentPermission = await camera.getPermission().catch(() => 'undetermined' as const);
    setPermission(currentPermission);
    if (currentPermission !== 'granted' && !hasRequestedRef.current) await requestPermission();
  });

  useEffect(() => {
    if (isVisible) void refreshPermission();
  }, [isVisible]);

  return { permission, requestPermission };
}
