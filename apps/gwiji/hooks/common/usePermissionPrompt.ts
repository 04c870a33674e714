import { useEffect, useState } from 'react';
import { hasPermission, requestPermission, type DevicePermission } from '../../lib/permissions';
import { useIsAppActive } from './useIsAppActive';

export interface PermissionPrompt {
  /** Asks at first use. On refusal it resolves to false and sets `deniedPermission`. */
  ensurePermission(permission: DevicePermission): Promise<boolean>;
  deniedPermission: DevicePermission | null;
  dismissDenial(): void;
}

export function usePermissionPrompt(): PermissionPrompt {
  const [deniedPermission, setDeniedPermission] = useState<DevicePermission | null>(null);
  const isAppActive = useIsAppActive();

  // The user may grant access in the system settings and return.
  useEffect(() => {
    if (!isAppActive || !deniedPermission) return;
    void hasPermission(deniedPermission).then((isGranted) => isGranted && setDeniedPermission(null));
  }, [isAppActive, deniedPermission]);

  async function ensurePermission(permission: DevicePermission): Promise<boolean> {
    const isGranted = await requestPermission(permission);
    if (!isGranted) setDeniedPermission(permission);
    return isGranted;
  }

  return { ensurePermission, deniedPermission, dismissDenial: () => setDeniedPermission(null) };
}
