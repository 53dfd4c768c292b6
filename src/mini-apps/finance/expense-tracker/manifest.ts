import Wallet from 'lucide-react-native/icons/wallet';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'expense-tracker',
  category: 'finance',
  icon: Wallet,
  name: { en: 'Expense Tracker', de: 'Ausgaben' },
  keywords: {
    en: 'money budget spending cost receipt bank csv import',
    de: 'geld budget haushaltsbuch kosten beleg bank kontoauszug csv',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['expense'],
  loadScreen: async () => (await import('./ExpenseStack')).ExpenseStack,
  loadSearch: async () => (await import('./contributions')).searchExpenses,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadBackgroundTask: async () =>
    (await import('./PendingRatesTask')).PendingRatesTask,
};
