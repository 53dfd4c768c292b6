import Heading from 'lucide-react-native/icons/heading';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'markdown-formatter',
  category: 'developer',
  icon: Heading,
  name: { en: 'Markdown Formatter', de: 'Markdown formatieren' },
  keywords: {
    en: 'md tidy preview readme',
    de: 'md aufräumen vorschau readme',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./MarkdownFormatterScreen')).MarkdownFormatterScreen,
};
