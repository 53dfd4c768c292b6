import Eraser from 'lucide-react-native/icons/eraser';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'background-remover',
  category: 'creative',
  icon: Eraser,
  name: { en: 'Background Remover', de: 'Freistellen' },
  keywords: {
    en: 'cutout transparent photo erase png',
    de: 'hintergrund entfernen transparent foto',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  accepts: ['image'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./BackgroundRemoverScreen')).BackgroundRemoverScreen,
};
