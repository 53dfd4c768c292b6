import Send from 'lucide-react-native/icons/send';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'file-transfer',
  category: 'utilities',
  icon: Send,
  name: { en: 'File Transfer', de: 'Dateien senden' },
  keywords: {
    en: 'share wifi bluetooth send',
    de: 'teilen wlan bluetooth übertragen',
  },
  requiresNetwork: false,
  permissions: ['bluetooth', 'camera'],
  accepts: ['pdf', 'image', 'audio'],
  loadScreen: async () =>
    (await import('./FileTransferScreen')).FileTransferScreen,
};
