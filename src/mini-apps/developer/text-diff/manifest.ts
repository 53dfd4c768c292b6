import Diff from 'lucide-react-native/icons/diff';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'text-diff',
  category: 'developer',
  icon: Diff,
  name: { en: 'Text Diff', de: 'Textvergleich' },
  keywords: {
    en: 'compare difference changes',
    de: 'vergleichen unterschied änderungen diff',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./TextDiffScreen')).TextDiffScreen,
};
