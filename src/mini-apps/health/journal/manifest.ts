import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'journal',
  category: 'health',
  icon: NotebookPen,
  name: { en: 'Journal', de: 'Tagebuch' },
  keywords: {
    en: 'diary mood feelings mental health',
    de: 'journal stimmung gefühle psyche',
  },
  requiresNetwork: false,
  permissions: [],
  loadSearch: async () => (await import('./contributions')).searchEntries,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadScreen: async () => (await import('./JournalScreen')).JournalScreen,
};
