import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'workout-planner',
  category: 'fitness',
  icon: Dumbbell,
  name: { en: 'Workout Planner', de: 'Trainingsplan' },
  keywords: {
    en: 'exercise gym training fitness sport',
    de: 'training übungen studio fitness sport',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./WorkoutPlannerScreen')).WorkoutPlannerScreen,
};
