import { defineTranslations } from '@/i18n/translations';

const en = {
  generate: 'Generate',
  regenerate: 'Regenerate',
  saved: 'Saved',
  savedToHistory: 'Saved to History',
  history: 'History',
  uploading: 'Uploading…',
  working: 'Working on it…',
  leaveHint: 'You can leave this screen. The result will wait here.',
  cost: 'Uses 1 credit',
  costWithBalance: 'Uses 1 credit · {{left}} of {{limit}} left this month',
  costUnlimited: 'Included in your plan',
  costGuest: 'Sign in to get free AI credits',
  notCharged: 'No credit was used.',
  notAdvice: 'This is not professional advice.',
  required: 'Fill this in first.',
  tooLong: 'Use at most {{limit}} characters.',
  optional: '{{label}} (optional)',
  enlarge: 'View full screen',
  attach: {
    document: 'Attach a file or photo',
    photo: 'Add a photo',
    scan: 'Add a PDF or photo',
    audio: 'Choose a recording',
  },
  attachLimit: 'Up to 10 MB',
  chooseFile: 'Choose a file',
  choosePhoto: 'Choose a photo',
  takePhoto: 'Take a photo',
  errors: {
    quota_exceeded: "You've used all your AI credits.",
    file_too_large: 'This file is larger than the 10 MB limit.',
    image_too_large:
      'This photo has too many pixels. Use one of up to 50 megapixels.',
    image_unreadable: "This image can't be read. Use a JPEG, PNG or WebP.",
    storage_full:
      "You've uploaded a lot today. Space frees up within 24 hours.",
    queue_unavailable: "Sundry's server is busy. Try again in a moment.",
    refused: 'The AI declined this request. Try wording it differently.',
    output_truncated:
      'The answer was cut off. Try again, or ask for something shorter.',
    output_invalid: "The answer wasn't usable. Please try again.",
    input_too_long:
      'This is too long for the AI to read in one go. Split it into parts.',
    file_expired: 'The attachment has expired. Please try again.',
    file_unsupported:
      "This tool can't read this kind of file. Documents can be PDF, DOCX, text or a photo.",
    file_damaged: "This file is damaged and can't be read.",
    file_encrypted:
      'This PDF has a password. Save a copy without it and try again.',
    file_without_text: 'No text was found in this file.',
    too_many_scanned_pages:
      'This PDF has more than 6 scanned pages. Split it into parts.',
    invalid_request:
      "Something in the form can't be sent. Check it and try again.",
  },
};

const de: typeof en = {
  generate: 'Erstellen',
  regenerate: 'Neu',
  saved: 'Gespeichert',
  savedToHistory: 'Im Verlauf gespeichert',
  history: 'Verlauf',
  uploading: 'Wird hochgeladen …',
  working: 'In Arbeit …',
  leaveHint: 'Du kannst diese Seite verlassen. Das Ergebnis wartet hier.',
  cost: 'Kostet 1 Credit',
  costWithBalance:
    'Kostet 1 Credit · noch {{left}} von {{limit}} in diesem Monat',
  costUnlimited: 'In deinem Tarif enthalten',
  costGuest: 'Melde dich für kostenlose KI-Credits an',
  notCharged: 'Es wurde kein Credit verbraucht.',
  notAdvice: 'Dies ist keine professionelle Beratung.',
  required: 'Fülle zuerst dieses Feld aus.',
  tooLong: 'Verwende höchstens {{limit}} Zeichen.',
  optional: '{{label}} (optional)',
  enlarge: 'Im Vollbild ansehen',
  attach: {
    document: 'Datei oder Foto anhängen',
    photo: 'Foto hinzufügen',
    scan: 'PDF oder Foto hinzufügen',
    audio: 'Aufnahme wählen',
  },
  attachLimit: 'Bis 10 MB',
  chooseFile: 'Datei wählen',
  choosePhoto: 'Foto wählen',
  takePhoto: 'Foto aufnehmen',
  errors: {
    quota_exceeded: 'Deine KI-Credits sind aufgebraucht.',
    file_too_large: 'Diese Datei ist größer als die erlaubten 10 MB.',
    image_too_large:
      'Dieses Foto hat zu viele Pixel. Verwende eines mit bis zu 50 Megapixeln.',
    image_unreadable:
      'Dieses Bild lässt sich nicht lesen. Verwende JPEG, PNG oder WebP.',
    storage_full:
      'Du hast heute viel hochgeladen. Binnen 24 Stunden wird wieder Platz frei.',
    queue_unavailable:
      'Der Sundry-Server ist ausgelastet. Versuche es gleich noch einmal.',
    refused: 'Die KI hat diese Anfrage abgelehnt. Formuliere sie anders.',
    output_truncated:
      'Die Antwort wurde abgeschnitten. Versuche es erneut oder bitte um etwas Kürzeres.',
    output_invalid:
      'Die Antwort war nicht brauchbar. Bitte versuche es erneut.',
    input_too_long:
      'Das ist zu lang, um es in einem Stück zu lesen. Teile es auf.',
    file_expired: 'Der Anhang ist abgelaufen. Bitte versuche es erneut.',
    file_unsupported:
      'Dieses Tool kann diesen Dateityp nicht lesen. Dokumente können PDF, DOCX, Text oder ein Foto sein.',
    file_damaged: 'Diese Datei ist beschädigt und lässt sich nicht lesen.',
    file_encrypted:
      'Dieses PDF hat ein Passwort. Speichere eine Kopie ohne Passwort und versuche es erneut.',
    file_without_text: 'In dieser Datei wurde kein Text gefunden.',
    too_many_scanned_pages:
      'Dieses PDF hat mehr als 6 gescannte Seiten. Teile es auf.',
    invalid_request:
      'Etwas im Formular lässt sich nicht senden. Prüfe es und versuche es erneut.',
  },
};

export type AiErrorCode = keyof typeof en.errors;

export function isAiErrorCode(code: string): code is AiErrorCode {
  return code in en.errors;
}

export const { useTranslate, translate } = defineTranslations('ai', { en, de });
