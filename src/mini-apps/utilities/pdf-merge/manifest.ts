import Merge from 'lucide-react-native/icons/merge';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'pdf-merge',
  category: 'utilities',
  icon: Merge,
  name: { en: 'PDF Merge', de: 'PDF verbinden' },
  keywords: { en: 'combine join document', de: 'zusammenfügen dokument' },
  requiresNetwork: false,
  permissions: [],
  accepts: ['pdf'],
  loadScreen: async () => (await import('./PdfMergeScreen')).PdfMergeScreen,
};
