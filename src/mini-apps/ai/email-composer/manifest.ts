import Mail from 'lucide-react-native/icons/mail';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'email-composer',
  category: 'ai',
  icon: Mail,
  name: { en: 'Email Composer', de: 'E-Mail schreiben' },
  keywords: {
    en: 'write reply letter message draft',
    de: 'email antwort brief nachricht entwurf',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  loadScreen: async () =>
    (await import('./EmailComposerScreen')).EmailComposerScreen,
  loadResultPresenter: async () => (await import('./presenter')).presenter,
};
