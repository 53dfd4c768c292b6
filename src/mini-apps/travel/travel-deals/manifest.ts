import Plane from 'lucide-react-native/icons/plane';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'travel-deals',
  category: 'travel',
  icon: Plane,
  name: { en: 'Travel Deals', de: 'Reiseangebote' },
  keywords: {
    en: 'flights hotels cheap booking',
    de: 'flüge hotels günstig buchen',
  },
  requiresNetwork: true,
  permissions: [],
  loadScreen: async () => (await import('./DealStack')).DealStack,
};
