import Shapes from 'lucide-react-native/icons/shapes';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'logo-maker',
  category: 'creative',
  icon: Shapes,
  name: { en: 'Logo Maker', de: 'Logo-Designer' },
  keywords: {
    en: 'brand icon design business',
    de: 'marke symbol design firma',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () => (await import('./LogoMakerScreen')).LogoMakerScreen,
};
