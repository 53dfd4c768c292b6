import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'video-script-writer',
  category: 'creative',
  icon: Clapperboard,
  name: { en: 'Video Script Writer', de: 'Videoskript' },
  keywords: {
    en: 'youtube reel storyboard screenplay',
    de: 'youtube reel drehbuch szenen',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./VideoScriptWriterScreen')).VideoScriptWriterScreen,
};
