import Timer from 'lucide-react-native/icons/timer';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'focus-timer',
  category: 'productivity',
  icon: Timer,
  name: { en: 'Focus Timer', de: 'Fokus-Timer' },
  keywords: {
    en: 'pomodoro work break study',
    de: 'pomodoro arbeit pause lernen',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  loadScreen: async () => (await import('./FocusTimerScreen')).FocusTimerScreen,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
};
