import ListTree from 'lucide-react-native/icons/list-tree';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'yaml-formatter',
  category: 'developer',
  icon: ListTree,
  name: { en: 'YAML Formatter', de: 'YAML formatieren' },
  keywords: {
    en: 'yml convert config validate',
    de: 'yml umwandeln konfiguration prüfen',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./YamlFormatterScreen')).YamlFormatterScreen,
};
