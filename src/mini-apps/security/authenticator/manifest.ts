import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'authenticator',
  category: 'security',
  icon: ShieldCheck,
  name: { en: 'Authenticator', de: 'Authenticator' },
  keywords: {
    en: '2fa totp otp two-factor code',
    de: '2fa totp otp zwei-faktor code',
  },
  requiresNetwork: false,
  permissions: ['camera'],
  accepts: ['otpauth'],
  loadScreen: async () =>
    (await import('./AuthenticatorStack')).AuthenticatorStack,
};
