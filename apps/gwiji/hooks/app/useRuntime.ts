import { createContext } from 'react';
import { useStore } from 'zustand';
import type { Preferences } from '../../lib/preferences';
import type { Runtime } from '../../lib/runtime';
import type { AppServices } from '../../services/appServices';
import { useRequiredContext } from '../common/useRequiredContext';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): AppServices {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().connectivity, (state) => state.isOnline);
}

export function usePreference<Name extends keyof Preferences>(name: Name) {
  const { preferences } = useRuntime();
  const value = useStore(preferences, (state) => state[name]);
  const setValue = (nextValue: Preferences[Name]) => preferences.setState({ [name]: nextValue });
  return [value, setValue] as const;
}
