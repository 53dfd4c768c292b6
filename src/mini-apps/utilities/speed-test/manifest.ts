import Gauge from 'lucide-react-native/icons/gauge';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'speed-test',
  category: 'utilities',
  icon: Gauge,
  name: { en: 'Speed Test', de: 'Speedtest' },
  keywords: {
    en: 'internet wifi bandwidth ping',
    de: 'internet wlan bandbreite ping geschwindigkeit',
  },
  requiresNetwork: true,
  permissions: [],
  loadExport: async () => (await import('./contributions')).speedExport,
  loadScreen: async () => (await import('./SpeedTestScreen')).SpeedTestScreen,
};
