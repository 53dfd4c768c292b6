import KeySquare from 'lucide-react-native/icons/key-square';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'jwt-decoder',
  category: 'developer',
  icon: KeySquare,
  name: { en: 'JWT Decoder', de: 'JWT dekodieren' },
  keywords: {
    en: 'token claims bearer oauth',
    de: 'token claims bearer oauth',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./JwtDecoderScreen')).JwtDecoderScreen,
};
