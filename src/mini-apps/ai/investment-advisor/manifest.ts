import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'investment-advisor',
  category: 'ai',
  icon: Lightbulb,
  name: { en: 'Investment Advisor', de: 'Anlageideen' },
  keywords: {
    en: 'money invest allocation retirement savings',
    de: 'geld anlegen aufteilung rente sparen',
  },
  requiresNetwork: true,
  permissions: [],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./InvestmentAdvisorScreen')).InvestmentAdvisorScreen,
};
