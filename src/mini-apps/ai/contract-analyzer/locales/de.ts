import type { en } from './en';

export const de: typeof en = {
  description:
    'Eine klare Zusammenfassung und die Klauseln, die du vor der Unterschrift prüfen solltest.',
  text: 'Oder Vertragstext einfügen',
  role: 'Deine Seite',
  rolePlaceholder: 'Mieterin, Arbeitnehmer, Käuferin …',
  concerns: 'Was macht dir Sorgen?',
  concernsPlaceholder: 'Kann ich früher kündigen?',
  advice: 'Hol dir vor der Unterschrift Rechtsrat.',
  clauses: 'Zu prüfende Klauseln',
  noClauses: 'Keine Klausel ist aufgefallen.',
  pages_one: '1 Seite',
  pages_other: '{{count}} Seiten',
  unverified_one:
    '1 weiterer Hinweis wurde weggelassen, weil sein Zitat nicht im Dokument steht.',
  unverified_other:
    '{{count}} weitere Hinweise wurden weggelassen, weil ihre Zitate nicht im Dokument stehen.',
  risks: {
    high: 'Hohes Risiko',
    medium: 'Mittleres Risiko',
    low: 'Geringes Risiko',
  },
};
