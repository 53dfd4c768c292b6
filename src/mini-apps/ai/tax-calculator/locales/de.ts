import type { en } from './en';

export const de: typeof en = {
  explain: 'Mit KI erklären',
  country: 'Land',
  countries: { us: 'USA', uk: 'Großbritannien' },
  year: 'Steuerjahr',
  status: 'Veranlagung',
  statuses: {
    single: 'Ledig',
    married_filing_jointly: 'Verheiratet, gemeinsam',
    married_filing_separately: 'Verheiratet, getrennt',
    head_of_household: 'Haushaltsvorstand',
  },
  wages: 'Jahresbrutto ({{currency}})',
  spouseWages: 'Jahresbrutto des Ehepartners',
  gross: 'Brutto',
  taxFree: 'Steuerfrei',
  bracket: 'Stufe {{rate}}',
  bracketDetail: 'auf {{amount}}',
  incomeTax: 'Einkommensteuer',
  contributions: {
    socialSecurity: 'Social Security',
    medicare: 'Medicare',
    nationalInsurance: 'National Insurance',
  },
  takeHome: 'Netto',
  summary: '{{monthly}} im Monat · {{rate}} für Steuern und Abgaben',
  usScope:
    'US-Bundessteuer für {{year}} ({{status}}). Ohne Steuern der Bundesstaaten, Gutschriften, weitere Abzüge, AMT, Kapitalerträge und Selbstständigkeit.',
  ukScope:
    'Britische Steuer für {{year}}. Ohne schottische Sätze, Zinsen und Dividenden, Marriage Allowance, Studienkredite und Selbstständigkeit.',
  advice: 'Frag vor der Erklärung eine Steuerberatung.',
  calculation: 'Berechnung',
};
