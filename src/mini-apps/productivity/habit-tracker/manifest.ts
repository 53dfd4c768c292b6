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
  loadScreen: async () => (await import('./HabitStack')).HabitStack,
  loadSearch: async () => (await import('./contributions')).searchHabits,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
};
