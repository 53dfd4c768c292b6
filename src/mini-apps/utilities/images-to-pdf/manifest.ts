import FileImage from 'lucide-react-native/icons/file-image';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'images-to-pdf',
  category: 'utilities',
  icon: FileImage,
  name: { en: 'Images to PDF', de: 'Bilder zu PDF' },
  keywords: {
    en: 'scan photo document convert',
    de: 'scannen foto dokument umwandeln',
  },
  requiresNetwork: false,
  permissions: ['camera'],
  accepts: ['image'],
  loadScreen: async () =>
    (await import('./ImagesToPdfScreen')).ImagesToPdfScreen,
};
