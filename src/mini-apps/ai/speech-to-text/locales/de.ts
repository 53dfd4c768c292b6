import type { en } from './en';

export const de: typeof en = {
  mode: 'Quelle',
  modes: { dictate: 'Diktieren', file: 'Audiodatei' },
  transcribe: 'Transkribieren',
  splitSentences: 'Ein Satz pro Zeile',
  transcript: 'Abschrift',
  placeholder: 'Deine Worte erscheinen hier.',
  start: 'Diktat starten',
  stop: 'Diktat beenden',
  listening: 'Ich höre zu …',
  hint: 'Tippe zum Diktieren. Es kostet keinen Credit.',
  failed:
    'Das Diktat wurde unterbrochen. Dein Text bleibt erhalten; tippe auf das Mikrofon.',
  unavailable:
    'Dieses Handy hat keine Spracherkennung. Du kannst aber eine Audiodatei transkribieren.',
};
