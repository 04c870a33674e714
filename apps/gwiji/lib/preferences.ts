import type { Locale } from '@gwiji/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ThemeName } from '../constants/theme';
import { logFailure } from './errors';

const PREFERENCES_KEY = 'gwiji.preferences';

export interface Preferences {
  themeName: ThemeName;
  locale: Locale;
  isBalanceHidden: boolean;
  /** The uid that the Auth SDK last reported. */
  lastUserId: string | null;
  /** The server time minus the device time, as last measured. */
  clockOffsetMs: number;
}

export type PreferenceStore = StoreApi<Preferences>;

export function createPreferenceStore(): PreferenceStore {
  const store = createStore<Preferences>(() => ({
    themeName: 'dark',
    locale: getLocales()[0].languageCode === 'sw' ? 'sw' : 'en',
    isBalanceHidden: false,
    lastUserId: null,
    clockOffsetMs: 0,
  }));
  store.subscribe((preferences) => {
    AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)).catch(
      logFailure('Saving preferences'),
    );
  });
  return store;
}

export async function loadPreferences(store: PreferenceStore): Promise<void> {
  const json = await AsyncStorage.getItem(PREFERENCES_KEY);
  if (json) store.setState(JSON.parse(json) as Partial<Preferences>);
}
