import ScanLine from 'lucide-react-native/icons/scan-line';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'qr-scanner',
  category: 'utilities',
  icon: ScanLine,
  name: { en: 'QR & Barcode Scanner', de: 'QR- & Barcode-Scanner' },
  keywords: { en: 'scan camera code read', de: 'scannen kamera code lesen' },
  requiresNetwork: false,
  permissions: ['camera'],
  loadSearch: async () => (await import('./contributions')).searchScans,
  loadExport: async () => (await import('./contributions')).scanExport,
  loadScreen: async () => (await import('./QrScannerScreen')).QrScannerScreen,
};
