import Salad from 'lucide-react-native/icons/salad';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'calorie-tracker',
  category: 'health',
  icon: Salad,
  name: { en: 'Calorie Tracker', de: 'Kalorien' },
  keywords: {
    en: 'food meal diet nutrition macros',
    de: 'essen mahlzeit ernährung nährwerte',
  },
  requiresNetwork: false,
  permissions: ['camera'],
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () =>
    (await import('./CalorieTrackerScreen')).CalorieTrackerScreen,
};
