import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'shopping-list',
  category: 'productivity',
  icon: ShoppingBasket,
  name: { en: 'Shopping List', de: 'Einkaufsliste' },
  keywords: {
    en: 'groceries buy supermarket',
    de: 'lebensmittel kaufen supermarkt',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['list'],
  loadScreen: async () =>
    (await import('./ShoppingListScreen')).ShoppingListScreen,
  loadSearch: async () => (await import('./contributions')).searchItems,
  loadExport: async () => (await import('./contributions')).exportSource,
};
