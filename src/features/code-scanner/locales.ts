import { defineTranslations } from '@/i18n/translations';

const en = {
  hint: 'Point the camera at a code',
  torchOn: 'Turn on the light',
  torchOff: 'Turn off the light',
  fromPhoto: 'Scan from a photo',
  noCode: 'No code was found in that photo.',
  permission:
    'Sundry needs the camera to read codes. Pictures stay on your phone.',
};

const de: typeof en = {
  hint: 'Richte die Kamera auf einen Code',
  torchOn: 'Licht einschalten',
  torchOff: 'Licht ausschalten',
  fromPhoto: 'Aus Foto scannen',
  noCode: 'In diesem Foto wurde kein Code gefunden.',
  permission:
    'Sundry braucht die Kamera, um Codes zu lesen. Bilder bleiben auf deinem Handy.',
};

export const { useTranslate } = defineTranslations('code-scanner', { en, de });
