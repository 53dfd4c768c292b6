import KeyRound from 'lucide-react-native/icons/key-round';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'password-manager',
  category: 'security',
  icon: KeyRound,
  name: { en: 'Password Manager', de: 'Passwörter' },
  keywords: {
    en: 'login credentials keychain',
    de: 'zugangsdaten login kennwort',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./PasswordStack')).PasswordStack,
};
