import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'cover-letter-writer',
  category: 'ai',
  icon: FilePenLine,
  name: { en: 'Cover Letter Writer', de: 'Anschreiben' },
  keywords: {
    en: 'job application career motivation',
    de: 'bewerbung job karriere motivationsschreiben',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () =>
    (await import('@/templates/career/presenter')).presenter,
  loadScreen: async () =>
    (await import('./CoverLetterWriterScreen')).CoverLetterWriterScreen,
};
