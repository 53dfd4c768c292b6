import Braces from 'lucide-react-native/icons/braces';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'json-formatter',
  category: 'developer',
  icon: Braces,
  name: { en: 'JSON Formatter', de: 'JSON formatieren' },
  keywords: {
    en: 'pretty print minify validate beautify code',
    de: 'einrücken verkleinern prüfen validieren code',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./JsonFormatterScreen')).JsonFormatterScreen,
};
