import FileUser from 'lucide-react-native/icons/file-user';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'resume-builder',
  category: 'ai',
  icon: FileUser,
  name: { en: 'Résumé Builder', de: 'Lebenslauf' },
  keywords: {
    en: 'resume cv job application career',
    de: 'cv bewerbung job karriere',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () =>
    (await import('@/templates/career/presenter')).presenter,
  loadScreen: async () =>
    (await import('./ResumeBuilderScreen')).ResumeBuilderScreen,
};
