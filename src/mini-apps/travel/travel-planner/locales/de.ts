import type { en } from './en';

export const de: typeof en = {
  description: 'Ein Plan für jeden Tag mit Budget und Packliste.',
  destination: 'Wohin geht es?',
  destinationPlaceholder: 'Lissabon',
  startDate: 'Erster Tag',
  days: 'Tage',
  travelers: 'Reisende',
  budget: 'Budget',
  budgets: { low: 'Sparsam', moderate: 'Mittel', high: 'Großzügig' },
  interests: 'Interessen',
  interestsPlaceholder: 'Essen, Museen, leichte Wanderungen',
  estimate_one:
    'Schätzung für 1 Person: {{activities}} für Aktivitäten und {{lodging}} für die Unterkunft, ohne Anreise.',
  estimate_other:
    'Schätzung für {{count}} Personen: {{activities}} für Aktivitäten und {{lodging}} für die Unterkunft, ohne Anreise. Preise unten gelten pro Person.',
  packingList: 'Packliste',
};
