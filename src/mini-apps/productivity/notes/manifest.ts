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
  loadScreen: async () => (await import('./NotesScreen')).NotesScreen,
};
