import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en-US',
  fallbackLng: 'en',
  resources: {},
  initAsync: false,
  // React Native renders strings as text, so nothing needs HTML escaping.
  interpolation: { escapeValue: false },
});

/** Returns the tag for strings and formats: the app's language with the device's region. */
export function resolveLocale(
  deviceLocale: string,
  preferredLanguage: Language | 'system',
): string {
  const [deviceLanguage, ...subtags] = deviceLocale.split('-');
  const requestedLanguage =
    preferredLanguage === 'system' ? deviceLanguage : preferredLanguage;
  const language =
    LANGUAGES.find(candidate => candidate === requestedLanguage) ?? 'en';
  const region = subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag));
  return region ? `${language}-${region}` : language;
}

export function getLanguage(): Language {
  return i18n.language.slice(0, 2) as Language;
}
