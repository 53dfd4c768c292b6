import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'notes',
  category: 'productivity',
  icon: StickyNote,
  name: { en: 'Notes', de: 'Notizen' },
  keywords: {
    en: 'memo write markdown notebook',
    de: 'memo schreiben markdown notizbuch',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['text'],
  loadScreen: async () => (await import('./NotesStack')).NotesStack,
  loadSearch: async () => (await import('./contributions')).searchNotes,
  loadExport: async () => (await import('./contributions')).exportSource,
  loadAccountData: async () =>
    (await import('./contributions')).accountDataSource,
  loadBackgroundTask: async () =>
    (await import('./sync/NotesSyncTask')).NotesSyncTask,
};
