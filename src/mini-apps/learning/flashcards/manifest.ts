import Layers from 'lucide-react-native/icons/layers';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'flashcards',
  category: 'learning',
  icon: Layers,
  name: { en: 'Flashcards', de: 'Karteikarten' },
  keywords: {
    en: 'study anki memorize deck',
    de: 'lernen anki stapel wiederholen',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./FlashcardStack')).FlashcardStack,
  loadSearch: async () => (await import('./contributions')).searchCards,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
};
