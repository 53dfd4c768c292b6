import MoonStar from 'lucide-react-native/icons/moon-star';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'sleep-optimizer',
  category: 'fitness',
  icon: MoonStar,
  name: { en: 'Sleep Optimizer', de: 'Schlaf' },
  keywords: {
    en: 'bedtime night rest insomnia',
    de: 'schlafenszeit nacht erholung',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () =>
    (await import('./SleepOptimizerScreen')).SleepOptimizerScreen,
};
