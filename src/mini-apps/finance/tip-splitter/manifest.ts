import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'tip-splitter',
  category: 'finance',
  icon: HandCoins,
  name: { en: 'Tip Splitter', de: 'Trinkgeld teilen' },
  keywords: {
    en: 'money split bill restaurant gratuity',
    de: 'geld rechnung aufteilen restaurant',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./TipSplitterScreen')).TipSplitterScreen,
};
