import Footprints from 'lucide-react-native/icons/footprints';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'pedometer',
  category: 'fitness',
  icon: Footprints,
  name: { en: 'Pedometer', de: 'Schrittzähler' },
  keywords: {
    en: 'steps walk distance activity',
    de: 'schritte gehen strecke aktivität',
  },
  requiresNetwork: false,
  permissions: ['motion'],
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadBackgroundTask: async () => (await import('./StepSync')).StepSync,
  loadScreen: async () => (await import('./PedometerScreen')).PedometerScreen,
};
