import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'event-reminders',
  category: 'productivity',
  icon: CalendarHeart,
  name: { en: 'Event Reminders', de: 'Anlässe' },
  keywords: {
    en: 'birthday anniversary countdown date',
    de: 'geburtstag jahrestag countdown termin',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  loadScreen: async () => (await import('./EventStack')).EventStack,
  loadSearch: async () => (await import('./contributions')).searchEvents,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
};
