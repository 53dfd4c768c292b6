import type { en } from './en';

export const de: typeof en = {
  description: 'Eine Anlagemischung für dein Ziel und wie sie wachsen könnte.',
  goal: 'Dein Ziel',
  goalPlaceholder: 'Eigenkapital für eine Wohnung',
  horizon: 'Jahre bis dahin',
  risk: 'Risikobereitschaft',
  risks: { low: 'Gering', medium: 'Mittel', high: 'Hoch' },
  initial: 'Startbetrag ({{currency}})',
  monthly: 'Monatsbetrag ({{currency}})',
  advice: 'Anlagen können an Wert verlieren.',
  assets: {
    stocks: 'Aktien',
    bonds: 'Anleihen',
    realEstate: 'Immobilien',
    gold: 'Gold',
    cash: 'Tagesgeld',
  },
  projection: 'Hochrechnung',
  afterYears_one: 'Nach 1 Jahr',
  afterYears_other: 'Nach {{count}} Jahren',
  assumption:
    'Du zahlst {{paidIn}} ein. Angenommen sind {{rate}} pro Jahr vor Kosten, Steuern und Inflation.',
  nextSteps: 'Nächste Schritte',
};
