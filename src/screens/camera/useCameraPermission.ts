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

  const handlePermissionRead = useEffectEvent((currentPermission: CameraPermission) => {
    setPermission(currentPermission);
    if (currentPermission !== 'granted' && !hasRequestedRef.current) void requestPermission();
  });

  useEffect(() => {
    if (!isVisible) return;
    camera.getPermission().then(handlePermissionRead, () => handlePermissionRead('undetermined'));
  }, [camera, isVisible]);

  return { permission, requestPermission };
}
