import TableIcon from 'lucide-react-native/icons/table';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'csv-formatter',
  category: 'developer',
  icon: TableIcon,
  name: { en: 'CSV Formatter', de: 'CSV formatieren' },
  keywords: {
    en: 'table spreadsheet tsv convert',
    de: 'tabelle tsv umwandeln',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./CsvFormatterScreen')).CsvFormatterScreen,
};
