import FileSearch from 'lucide-react-native/icons/file-search';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'contract-analyzer',
  category: 'ai',
  icon: FileSearch,
  name: { en: 'Contract Analyzer', de: 'Vertrags-Check' },
  keywords: {
    en: 'legal lease agreement terms clause review',
    de: 'recht mietvertrag agb klausel prüfen',
  },
  requiresNetwork: true,
  permissions: ['camera'],
  accepts: ['pdf'],
  loadScreen: async () =>
    (await import('./ContractAnalyzerScreen')).ContractAnalyzerScreen,
  loadResultPresenter: async () => (await import('./presenter')).presenter,
};
