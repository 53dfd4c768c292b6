import sortBy from 'lodash-es/sortBy';
import type { SelectOption } from '@/components/SelectSheet';
import { getLanguage } from '@/i18n/instance';
import { foldText } from '@/lib/text';
import languageNames from './language-names.json';
import { translate } from './locales';

export const AUTO_DETECT = 'auto';
const RIGHT_TO_LEFT_CODES = [
  'ar',
  'ckb',
  'dv',
  'fa',
  'he',
  'ps',
  'sd',
  'ug',
  'ur',
  'yi',
];
// Names from the Unicode CLDR, bundled because Hermes has no Intl.DisplayNames.
const NAMES_BY_CODE: Record<
  string,
  { en: string; de: string; native: string } | undefined
> = languageNames;

export function getLanguageName(code: string): string {
  return code === AUTO_DETECT
    ? translate('detect')
    : NAMES_BY_CODE[code]?.[getLanguage()] ?? code;
}

export function isRightToLeft(code: string): boolean {
  return RIGHT_TO_LEFT_CODES.includes(code);
}

export function listLanguageOptions(): SelectOption<string>[] {
  const options = Object.entries(languageNames).map(([code, names]) => ({
    value: code,
    label: names[getLanguage()],
    subtitle: names.native,
    keywords: `${names.en} ${names.native}`,
  }));
  return sortBy(options, option => foldText(option.label));
}
