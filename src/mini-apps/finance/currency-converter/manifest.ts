import Coins from 'lucide-react-native/icons/coins';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'currency-converter',
  category: 'finance',
  icon: Coins,
  name: { en: 'Currency Converter', de: 'Währungen' },
  keywords: {
    en: 'money exchange rate forex dollar euro',
    de: 'geld wechselkurs umrechnen dollar euro',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./CurrencyConverterScreen')).CurrencyConverterScreen,
};
