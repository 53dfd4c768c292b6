import GlassWater from 'lucide-react-native/icons/glass-water';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'water-tracker',
  category: 'health',
  icon: GlassWater,
  name: { en: 'Water Tracker', de: 'Wasser' },
  keywords: { en: 'drink hydration glass', de: 'trinken flüssigkeit glas' },
  requiresNetwork: false,
  permissions: [],
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () =>
    (await import('./WaterTrackerScreen')).WaterTrackerScreen,
};
