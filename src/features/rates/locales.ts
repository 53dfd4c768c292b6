import { defineTranslations } from '@/i18n/translations';

const en = { currency: 'Currency', currencyValue: 'Currency: {{currency}}' };
const de: typeof en = {
  currency: 'Währung',
  currencyValue: 'Währung: {{currency}}',
};

export const { useTranslate } = defineTranslations('rates', { en, de });
