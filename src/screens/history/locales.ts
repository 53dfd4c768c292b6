import { defineTranslations } from '@/i18n/translations';

const en = {
  title: 'History',
  search: 'Search History',
  emptyTitle: 'Nothing saved yet',
  emptyMessage:
    'Tap Save on an AI result to keep it here. It stays on this phone and opens offline.',
};

const de: typeof en = {
  title: 'Verlauf',
  search: 'Verlauf durchsuchen',
  emptyTitle: 'Noch nichts gespeichert',
  emptyMessage:
    'Tippe bei einem KI-Ergebnis auf Speichern, um es hier zu behalten. Es bleibt auf diesem Handy und öffnet sich auch offline.',
};

export const { useTranslate } = defineTranslations('history', { en, de });
