import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'timestamp-converter',
  category: 'developer',
  icon: CalendarClock,
  name: { en: 'Timestamp Converter', de: 'Zeitstempel' },
  keywords: { en: 'unix epoch date iso time', de: 'unix epoch datum iso zeit' },
  requiresNetwork: false,
  permissions: [],
  loadScreen: async () =>
    (await import('./TimestampConverterScreen')).TimestampConverterScreen,
};
