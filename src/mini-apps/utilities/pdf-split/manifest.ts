import Scissors from 'lucide-react-native/icons/scissors';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'pdf-split',
  category: 'utilities',
  icon: Scissors,
  name: { en: 'PDF Split', de: 'PDF teilen' },
  keywords: { en: 'extract pages document', de: 'trennen seiten dokument' },
  requiresNetwork: false,
  permissions: [],
  accepts: ['pdf'],
  loadScreen: async () => (await import('./PdfSplitScreen')).PdfSplitScreen,
};
