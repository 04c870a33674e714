// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { en } from '../locales/en';
import { sw } from '../locales/sw';
import type { PreferenceStore } from './preferences';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns an instance that follows the `locale` preference. */
export function createI18n(preferences: PreferenceStore): i18n {
  const instance = createInstance();
  void instance.init({
    lng: preferences.getState().locale,
    resources: { en: { translation: en }, sw: { translation: sw } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  preferences.subscribe(({ locale }) => {
    if (locale !== instance.language) void instance.changeLanguage(locale);
  });
  return instance;
}
