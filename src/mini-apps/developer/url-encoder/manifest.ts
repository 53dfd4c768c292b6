import LinkIcon from 'lucide-react-native/icons/link';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'url-encoder',
  category: 'developer',
  icon: LinkIcon,
  name: { en: 'URL Encoder', de: 'URL kodieren' },
  keywords: {
    en: 'percent escape decode link query',
    de: 'prozent dekodieren link adresse',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./UrlEncoderScreen')).UrlEncoderScreen,
};
