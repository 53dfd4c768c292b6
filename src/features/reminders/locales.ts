import { defineTranslations } from '@/i18n/translations';

const en = {
  channelName: 'Reminders',
  overflowTitle: 'More reminders are waiting',
  overflowBody: 'Open Sundry to keep getting them.',
};
const de: typeof en = {
  channelName: 'Erinnerungen',
  overflowTitle: 'Weitere Erinnerungen warten',
  overflowBody: 'Öffne Sundry, um sie weiter zu erhalten.',
};

export const { translate } = defineTranslations('reminders', { en, de });
