import Globe from 'lucide-react-native/icons/globe';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'world-clock',
  category: 'travel',
  icon: Globe,
  name: { en: 'World Clock', de: 'Weltuhr' },
  keywords: {
    en: 'time zone meeting city travel',
    de: 'zeitzone termin stadt reise',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./WorldClockScreen')).WorldClockScreen,
};
