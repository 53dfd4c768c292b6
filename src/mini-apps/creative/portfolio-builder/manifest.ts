import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'portfolio-builder',
  category: 'creative',
  icon: LayoutTemplate,
  name: { en: 'Portfolio Builder', de: 'Portfolio' },
  keywords: {
    en: 'showcase projects website work',
    de: 'mappe projekte webseite arbeiten',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['image'],
  loadScreen: async () => (await import('./PortfolioStack')).PortfolioStack,
  loadSearch: async () => (await import('./contributions')).searchProjects,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadAttachments: async () => (await import('./contributions')).listImages,
};
