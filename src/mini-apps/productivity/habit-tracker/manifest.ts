import Flame from 'lucide-react-native/icons/flame';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'habit-tracker',
  category: 'productivity',
  icon: Flame,
  name: { en: 'Habit Tracker', de: 'Gewohnheiten' },
  keywords: {
    en: 'streak routine daily goal',
    de: 'serie routine täglich ziel',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  loadScreen: async () =>
    (await import('./HabitTrackerScreen')).HabitTrackerScreen,
};
