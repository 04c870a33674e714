import { useEffect, useState } from 'react';
import { hasPermission, requestPermission, type DevicePermission } from '../../lib/permissions';
import { useIsAppActive } from './useIsAppActive';

export interface PermissionPrompt {
  /** Asks at first use. On refusal it resolves to false and sets `deniedPermission`. */
  ensurePermission(permission: DevicePermission): Promise<boolean>;
  /** The refusal to explain now. */
  deniedPermission: DevicePermission | null;
  dismissDenial(): void;
  /** Stays true after the explanation is dismissed, so a control can show that its feature is off. */
  isDenied(permission: DevicePermission): boolean;
}

export function usePermissionPrompt(): PermissionPrompt {
  const [deniedPermissions, setDeniedPermissions] = useState<DevicePermission[]>([]);
  const [lastPermission, setLastPermission] = useState<DevicePermission | null>(null);
  const isAppActive = useIsAppActive();

  // The user may grant access in the system settings and return.
  useEffect(() => {
    if (!isAppActive) return;
    for (const permission of deniedPermissions) {
      void hasPermission(permission).then(
        (isGranted) =>
          isGranted && setDeniedPermissions((names) => names.filter((name) => name !== permission)),
      );
    }
  }, [isAppActive, deniedPermissions]);

  async function ensurePermission(permission: DevicePermission): Promise<boolean> {
    if (await requestPermission(permission)) return true;
    setDeniedPermissions((names) => [...new Set([...names, permission])]);
    setLastPermission(permission);
    return false;
  }

  return {
    ensurePermission,
    deniedPermission: deniedPermissions.find((name) => name === lastPermission) ?? null,
    dismissDenial: () => setLastPermission(null),
    isDenied: (permission) => deniedPermissions.includes(permission),
  };
}
