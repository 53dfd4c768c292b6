import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'hash-generator',
  category: 'developer',
  icon: FingerprintPattern,
  name: { en: 'Hash Generator', de: 'Hash-Generator' },
  keywords: {
    en: 'checksum md5 sha256 hmac digest',
    de: 'prüfsumme md5 sha256 hmac',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./HashGeneratorScreen')).HashGeneratorScreen,
};
