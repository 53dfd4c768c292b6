import Landmark from 'lucide-react-native/icons/landmark';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'loan-calculator',
  category: 'finance',
  icon: Landmark,
  name: { en: 'Loan Calculator', de: 'Kreditrechner' },
  keywords: {
    en: 'money mortgage interest payment amortization',
    de: 'geld darlehen hypothek zinsen tilgung',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./LoanStack')).LoanStack,
};
