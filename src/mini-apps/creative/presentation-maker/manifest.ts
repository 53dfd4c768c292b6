import Presentation from 'lucide-react-native/icons/presentation';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'presentation-maker',
  category: 'creative',
  icon: Presentation,
  name: { en: 'Presentation Maker', de: 'Präsentation' },
  keywords: {
    en: 'slides deck powerpoint pptx talk',
    de: 'folien powerpoint pptx vortrag',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./PresentationMakerScreen')).PresentationMakerScreen,
};
