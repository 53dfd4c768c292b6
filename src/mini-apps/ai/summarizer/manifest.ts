import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'summarizer',
  category: 'ai',
  icon: ScrollText,
  name: { en: 'Summarizer', de: 'Zusammenfassen' },
  keywords: {
    en: 'summary tldr shorten article document',
    de: 'zusammenfassung kürzen artikel dokument',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  accepts: ['text', 'pdf'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () => (await import('./SummarizerScreen')).SummarizerScreen,
};
