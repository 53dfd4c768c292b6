import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'investment-tracker',
  category: 'finance',
  icon: TrendingUp,
  name: { en: 'Investment Tracker', de: 'Depot' },
  keywords: {
    en: 'money stocks crypto portfolio shares',
    de: 'geld aktien krypto portfolio wertpapiere',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./InvestmentStack')).InvestmentStack,
  loadSearch: async () => (await import('./contributions')).searchHoldings,
  loadExport: async () => (await import('./contributions')).exportSource,
};
