import ListChecks from 'lucide-react-native/icons/list-checks';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'tasks',
  category: 'productivity',
  icon: ListChecks,
  name: { en: 'Tasks', de: 'Aufgaben' },
  keywords: {
    en: 'todo to-do project checklist reminder',
    de: 'todo projekt checkliste erinnerung',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  accepts: ['list'],
  loadScreen: async () => (await import('./TaskStack')).TaskStack,
  loadSearch: async () => (await import('./contributions')).searchTasks,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
};
