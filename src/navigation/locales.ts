import { defineTranslations } from '@/i18n/translations';

const en = {
  crashTitle: 'This tool ran into a problem',
  crashMessage: 'What you saved is safe, and the rest of Sundry still works.',
  unknownTitle: "This tool isn't in Sundry",
  unknownMessage: 'The link may be for a newer version of the app.',
};

const de: typeof en = {
  crashTitle: 'In diesem Tool ist ein Problem aufgetreten',
  crashMessage:
    'Was du gespeichert hast, ist sicher, und der Rest von Sundry funktioniert weiter.',
  unknownTitle: 'Dieses Tool gibt es in Sundry nicht',
  unknownMessage: 'Der Link ist vielleicht für eine neuere Version der App.',
};

export const { useTranslate } = defineTranslations('navigation', { en, de });
