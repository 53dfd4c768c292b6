import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { MiniAppManifest } from '@/features/catalog/manifest';

export const manifest: MiniAppManifest = {
  id: 'speech-to-text',
  category: 'ai',
  icon: AudioLines,
  name: { en: 'Speech to Text', de: 'Diktieren' },
  keywords: {
    en: 'dictation transcribe voice transcript',
    de: 'diktat transkribieren sprache abschrift',
  },
  requiresNetwork: false,
  permissions: ['microphone', 'speech'],
  accepts: ['audio'],
  loadResultPresenter: async () => (await import('./presenter')).presenter,
  loadScreen: async () =>
    (await import('./SpeechToTextScreen')).SpeechToTextScreen,
};
