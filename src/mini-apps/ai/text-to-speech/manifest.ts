import Volume2 from 'lucide-react-native/icons/volume-2';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'text-to-speech',
  category: 'ai',
  icon: Volume2,
  name: { en: 'Text to Speech', de: 'Vorlesen' },
  keywords: {
    en: 'tts read aloud voice listen',
    de: 'tts stimme sprachausgabe anhören',
  },
  requiresNetwork: false,
  permissions: [],
  accepts: ['text'],
  loadScreen: async () =>
    (await import('./TextToSpeechScreen')).TextToSpeechScreen,
};
