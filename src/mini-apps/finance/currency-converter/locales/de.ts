import type { en } from './en';

export const de: typeof en = {
  from: 'Von',
  to: 'Nach',
  currencyButton: '{{side}}: {{name}}',
  result: 'Ergebnis: {{amount}}',
  swap: 'Währungen tauschen',
  ratesFrom: 'Kurse vom {{date}}',
  offline: 'Du bist offline. Es gelten die Kurse vom {{date}}.',
  refreshFailed:
    'Neue Kurse sind nicht erreichbar. Es gelten die Kurse vom {{date}}.',
  noRate:
    'Zwischen {{from}} und {{to}} gibt es keinen Kurs. Wähle eine andere Währung.',
  noRatesTitle: 'Noch keine Kurse',
  noRatesOffline:
    'Du bist offline. Geh einmal online, um die Kurse zu laden. Danach funktioniert der Rechner auch offline.',
  pinned: 'Angeheftet',
  pinnedCurrencies: 'Angeheftete Währungen',
  noPinned:
    'Hefte deine wichtigsten Währungen an, um alle auf einmal zu sehen.',
};
