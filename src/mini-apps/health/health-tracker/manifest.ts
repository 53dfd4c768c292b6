import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'health-tracker',
  category: 'health',
  icon: HeartPulse,
  name: { en: 'Health Tracker', de: 'Vitalwerte' },
  keywords: {
    en: 'weight blood pressure glucose pulse vitals',
    de: 'gewicht blutdruck blutzucker puls',
  },
  requiresNetwork: false,
  permissions: [],
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () =>
    (await import('./HealthTrackerScreen')).HealthTrackerScreen,
};
