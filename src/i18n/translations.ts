/** Typed namespaces. A namespace is registered when its module is first imported. */
import { useTranslation } from 'react-i18next';
import { type Formatters, getFormatters } from '@/lib/format';
import { getLanguage, i18n, type Language } from './instance';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}`
  ? Base
  : Key;

type KeyPath<Strings> = {
  [Key in keyof Strings & string]: Strings[Key] extends string
    ? WithoutPluralSuffix<Key>
    : `${Key}.${KeyPath<Strings[Key]>}`;
}[keyof Strings & string];

export type Translate<Strings> = (
  key: KeyPath<Strings>,
  values?: Record<string, string | number>,
) => string;

interface Translations<Strings> {
  /** For components: renders again when the language changes. */
  useTranslate(): Translate<Strings>;
  /** For code outside React, such as reminders and search results. */
  translate: Translate<Strings>;
}

export function defineTranslations<Strings extends object>(
  namespace: string,
  resources: Record<Language, Strings>,
): Translations<Strings> {
  for (const [language, strings] of Object.entries(resources)) {
    i18n.addResourceBundle(language, namespace, strings);
  }
  return {
    useTranslate: () => useTranslation(namespace).t as Translate<Strings>,
    translate: i18n.getFixedT(null, namespace) as Translate<Strings>,
  };
}

export function useLanguage(): Language {
  useTranslation();
  return getLanguage();
}

export function getCurrentFormatters(): Formatters {
  return getFormatters(i18n.language);
}

export function useFormatters(): Formatters {
  useTranslation();
  return getCurrentFormatters();
}
