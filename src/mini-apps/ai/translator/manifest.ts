import Languages from 'lucide-react-native/icons/languages';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'translator',
  category: 'ai',
  icon: Languages,
  name: { en: 'Translator', de: 'Übersetzer' },
  keywords: {
    en: 'translate language dictionary travel',
    de: 'übersetzen sprache wörterbuch reise',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  accepts: ['text'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () => (await import('./TranslatorScreen')).TranslatorScreen,
};
