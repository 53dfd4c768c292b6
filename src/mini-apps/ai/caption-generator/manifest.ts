import Hash from 'lucide-react-native/icons/hash';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'caption-generator',
  category: 'ai',
  icon: Hash,
  name: { en: 'Caption Generator', de: 'Captions' },
  keywords: {
    en: 'hashtag social post instagram tiktok',
    de: 'bildunterschrift hashtag social beitrag instagram',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./CaptionGeneratorScreen')).CaptionGeneratorScreen,
};
