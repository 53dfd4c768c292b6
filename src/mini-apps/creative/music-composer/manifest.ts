import Piano from 'lucide-react-native/icons/piano';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'music-composer',
  category: 'creative',
  icon: Piano,
  name: { en: 'Music Composer', de: 'Komponieren' },
  keywords: {
    en: 'song melody tune midi jingle',
    de: 'musik lied melodie midi',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./MusicComposerScreen')).MusicComposerScreen,
};
