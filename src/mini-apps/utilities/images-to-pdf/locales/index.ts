import { defineTranslations } from '@/i18n/translations';
import { de } from './de';
import { en } from './en';

export const { useTranslate, translate } = defineTranslations('images-to-pdf', {
  en,
  de,
});
