import Calculator from 'lucide-react-native/icons/calculator';
import type { MiniAppManifest } from '@/features/catalog/manifest';
import { IS_DISGUISED } from './preferences';

export const manifest: MiniAppManifest = {
  id: 'calculator-vault',
  category: 'security',
  icon: Calculator,
  name: { en: 'Calculator Vault', de: 'Rechner-Tresor' },
  alias: { name: { en: 'Calculator', de: 'Rechner' }, isEnabled: IS_DISGUISED },
  keywords: { en: 'calculate math', de: 'rechnen mathe taschenrechner' },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./CalculatorVaultScreen')).CalculatorVaultScreen,
};
