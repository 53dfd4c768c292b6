import MapIcon from 'lucide-react-native/icons/map';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'travel-planner',
  category: 'travel',
  icon: MapIcon,
  name: { en: 'Travel Planner', de: 'Reiseplaner' },
  keywords: {
    en: 'trip itinerary vacation holiday packing',
    de: 'reise urlaub route packliste',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./TravelPlannerScreen')).TravelPlannerScreen,
};
