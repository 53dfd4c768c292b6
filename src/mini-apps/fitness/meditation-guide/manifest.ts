import Flower2 from 'lucide-react-native/icons/flower-2';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'meditation-guide',
  category: 'fitness',
  icon: Flower2,
  name: { en: 'Meditation Guide', de: 'Meditation' },
  keywords: {
    en: 'mindfulness breathe calm relax timer',
    de: 'achtsamkeit atmen ruhe entspannen',
  },
  requiresNetwork: false,
  permissions: [],
  loadReminders: async () => (await import('./contributions')).listReminders,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () =>
    (await import('./MeditationGuideScreen')).MeditationGuideScreen,
};
