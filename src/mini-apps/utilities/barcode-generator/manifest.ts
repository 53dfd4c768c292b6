import Barcode from 'lucide-react-native/icons/barcode';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'barcode-generator',
  category: 'utilities',
  icon: Barcode,
  name: { en: 'Barcode Generator', de: 'Barcode-Generator' },
  keywords: { en: 'ean upc code128 label', de: 'strichcode ean upc etikett' },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./BarcodeGeneratorScreen')).BarcodeGeneratorScreen,
};
