import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'ciphertext',
  category: 'security',
  icon: LockKeyhole,
  name: { en: 'Ciphertext', de: 'Geheimtext' },
  keywords: {
    en: 'encrypt decrypt aes secret',
    de: 'verschlüsseln entschlüsseln aes geheim',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['text'],
  loadScreen: async () => (await import('./CiphertextScreen')).CiphertextScreen,
};
