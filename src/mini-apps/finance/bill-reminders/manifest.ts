import Receipt from 'lucide-react-native/icons/receipt';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'bill-reminders',
  category: 'finance',
  icon: Receipt,
  name: { en: 'Bill Reminders', de: 'Rechnungen' },
  keywords: {
    en: 'money due payment subscription rent',
    de: 'geld fällig zahlung abo miete',
  },
  requiresNetwork: false,
  permissions: ['notifications'],
  loadScreen: async () => (await import('./BillStack')).BillStack,
  loadSearch: async () => (await import('./contributions')).searchBills,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
};
