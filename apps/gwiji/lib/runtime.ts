import type { i18n } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../services/appServices';
import { JsonTable } from './cache/jsonTable';
import { migrateDatabase } from './cache/migrations';
import { QueryCache } from './cache/queryCache';
import { createI18n } from './i18n';
import { createPreferenceStore, loadPreferences, type PreferenceStore } from './preferences';

export type ConnectivityStore = StoreApi<{ isOnline: boolean }>;

/** State that lives as long as the process, whoever is signed in. */
export interface Runtime {
  services: AppServices;
  preferences: PreferenceStore;
  connectivity: ConnectivityStore;
  i18n: i18n;
  /** Caches the documents that need no sign-in. */
  publicQueryCache: QueryCache;
}

export function createRuntime(services: AppServices): Runtime {
  const preferences = createPreferenceStore();
  const connectivity = createStore(() => ({ isOnline: true }));
  services.networkMonitor.subscribe((isOnline) => {
    if (isOnline !== connectivity.getState().isOnline) connectivity.setState({ isOnline });
  });

  return {
    services,
    preferences,
    connectivity,
    i18n: createI18n(preferences),
    publicQueryCache: new QueryCache(new JsonTable(services.localDatabase, 'cached_queries', 'public')),
  };
}

/** Loads what the first screen needs from the device. It makes no network request. */
export async function prepareRuntime({ services, preferences }: Runtime): Promise<void> {
  await Promise.all([migrateDatabase(services.localDatabase), loadPreferences(preferences)]);
}
