import type { PropsWithChildren } from 'react';
import { useStartup } from '../../hooks/app/useStartup';

/** Renders nothing behind the splash screen until fonts and local data are loaded. */
export function StartupGate({ children }: PropsWithChildren) {
  return useStartup() ? children : null;
}
