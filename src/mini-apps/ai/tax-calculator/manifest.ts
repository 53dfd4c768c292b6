import Percent from 'lucide-react-native/icons/percent';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'tax-calculator',
  category: 'ai',
  icon: Percent,
  name: { en: 'Tax Calculator', de: 'Steuerrechner' },
  keywords: {
    en: 'money income salary take-home paycheck',
    de: 'geld einkommen gehalt netto brutto',
  },
  requiresNetwork: false,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./TaxCalculatorScreen')).TaxCalculatorScreen,
};
