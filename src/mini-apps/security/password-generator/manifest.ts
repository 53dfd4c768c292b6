import Dices from 'lucide-react-native/icons/dices';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'password-generator',
  category: 'security',
  icon: Dices,
  name: { en: 'Password Generator', de: 'Passwort-Generator' },
  keywords: {
    en: 'random passphrase strong',
    de: 'zufall passphrase kennwort sicher',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./PasswordGeneratorScreen')).PasswordGeneratorScreen,
};
