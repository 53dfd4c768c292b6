import { defineTranslations } from '@/i18n/translations';
import { de } from './de';
import { en } from './en';

export const { useTranslate, translate } = defineTranslations('pdf-tool', {
  en,
  de,
});
