import { defineTranslations } from '@/i18n/translations';

const en = {
  appearance: 'Appearance',
  language: 'Language',
  system: 'System',
  privacy: 'Privacy',
  about: 'About',
  version: 'Version',
  permissions: 'Permissions and notifications',
  terms: 'Terms of use',
  privacyPolicy: 'Privacy policy',
  storageNote:
    'Your entries are stored encrypted on this phone. What you send to an AI tool is erased from the server within 24 hours.',
};

const de: typeof en = {
  appearance: 'Darstellung',
  language: 'Sprache',
  system: 'System',
  privacy: 'Datenschutz',
  about: 'Über Sundry',
  version: 'Version',
  permissions: 'Berechtigungen und Mitteilungen',
  terms: 'Nutzungsbedingungen',
  privacyPolicy: 'Datenschutzerklärung',
  storageNote:
    'Deine Einträge liegen verschlüsselt auf diesem Handy. Was du an ein KI-Tool sendest, wird binnen 24 Stunden vom Server gelöscht.',
};

export const { useTranslate } = defineTranslations('settings', { en, de });
