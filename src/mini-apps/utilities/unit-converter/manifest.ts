import Scale from 'lucide-react-native/icons/scale';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'unit-converter',
  category: 'utilities',
  icon: Scale,
  name: { en: 'Unit Converter', de: 'Einheiten' },
  keywords: {
    en: 'convert length weight temperature metric',
    de: 'umrechnen länge gewicht temperatur',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./UnitConverterScreen')).UnitConverterScreen,
};
