import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'medical-records',
  category: 'health',
  icon: ClipboardPlus,
  name: { en: 'Medical Records', de: 'Befunde' },
  keywords: {
    en: 'doctor documents lab results prescriptions',
    de: 'arzt dokumente labor rezepte akte',
  },
  requiresNetwork: false,
  permissions: ['camera'],
  loadExport: async () => (await import('./contributions')).exportSource,
  loadAttachments: async () =>
    (await import('./contributions')).listAttachments,
  loadScreen: async () =>
    (await import('./MedicalRecordsScreen')).MedicalRecordsScreen,
};
