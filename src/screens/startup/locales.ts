import { defineTranslations } from '@/i18n/translations';

const en = {
  title: "Your data can't be opened",
  startFresh: 'Start fresh',
  startFreshMessage:
    'Sundry starts with no entries. The old file stays on this phone, but the app no longer shows it.',
  reasons: {
    database_key_missing:
      "The key that protects it isn't on this phone. This can happen after moving to a new device.",
    database_too_new:
      'It was saved by a newer version of Sundry. Update the app to open it.',
    unknown:
      'Nothing was changed. Unlock your phone, check that it has free space and try again.',
  },
};

const de: typeof en = {
  title: 'Deine Daten lassen sich nicht öffnen',
  startFresh: 'Neu anfangen',
  startFreshMessage:
    'Sundry startet ohne Einträge. Die alte Datei bleibt auf diesem Handy, wird aber nicht mehr angezeigt.',
  reasons: {
    database_key_missing:
      'Der Schlüssel dazu ist nicht auf diesem Handy. Das kann nach einem Gerätewechsel passieren.',
    database_too_new:
      'Sie stammen von einer neueren Sundry-Version. Aktualisiere die App, um sie zu öffnen.',
    unknown:
      'Es wurde nichts verändert. Entsperre dein Handy, prüfe den freien Speicher und versuche es erneut.',
  },
};

export const { useTranslate } = defineTranslations('startup', { en, de });
