import Minimize2 from 'lucide-react-native/icons/minimize-2';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'pdf-compress',
  category: 'utilities',
  icon: Minimize2,
  name: { en: 'PDF Compress', de: 'PDF verkleinern' },
  keywords: {
    en: 'shrink reduce size document',
    de: 'komprimieren größe dokument',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['pdf'],
  loadScreen: async () =>
    (await import('./PdfCompressScreen')).PdfCompressScreen,
};
