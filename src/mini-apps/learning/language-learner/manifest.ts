import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'language-learner',
  category: 'learning',
  icon: GraduationCap,
  name: { en: 'Language Learner', de: 'Sprachen lernen' },
  keywords: {
    en: 'spanish french german vocabulary lesson',
    de: 'spanisch französisch deutsch vokabeln lektion',
  },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () => (await import('./LanguageStack')).LanguageStack,
  loadToday: async () => (await import('./contributions')).todaySource,
  loadExport: async () => (await import('./contributions')).exportSource,
};
