import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'image-generator',
  category: 'ai',
  icon: WandSparkles,
  name: { en: 'Image Generator', de: 'Bildgenerator' },
  keywords: {
    en: 'picture art draw photo create',
    de: 'bild kunst zeichnen foto erstellen',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./ImageGeneratorScreen')).ImageGeneratorScreen,
};
