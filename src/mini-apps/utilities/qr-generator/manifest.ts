import QrCode from 'lucide-react-native/icons/qr-code';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'qr-generator',
  category: 'utilities',
  icon: QrCode,
  name: { en: 'QR Generator', de: 'QR-Generator' },
  keywords: {
    en: 'code create wifi link contact',
    de: 'code erstellen wlan link kontakt',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['text'],
  loadScreen: async () =>
    (await import('./QrGeneratorScreen')).QrGeneratorScreen,
};
