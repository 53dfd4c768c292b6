import { defineTranslations } from '@/i18n/translations';
import { de } from './de';
import { en } from './en';

export const { useTranslate, translate } = defineTranslations(
  'barcode-generator',
  { en, de },
);
