import Binary from 'lucide-react-native/icons/binary';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'base64',
  category: 'developer',
  icon: Binary,
  name: { en: 'Base64', de: 'Base64' },
  keywords: { en: 'encode decode binary', de: 'kodieren dekodieren binär' },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./Base64Screen')).Base64Screen,
};
