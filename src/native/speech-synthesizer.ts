import { Platform } from 'react-native';
import Tts from 'react-native-tts';
import type { SpeechSynthesizer } from '@/services/speech';

// AVSpeechUtterance's normal rate is 0.5, and it refuses 1.
const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_MULTIPLE = 0.2;

function waitForUtterance(startSpeaking: () => unknown): Promise<void> {
  return new Promise((resolve, reject) => {
    const utteranceId = Promise.resolve(startSpeaking());
    const eventNames =
      Platform.OS === 'ios'
        ? ['tts-finish', 'tts-cancel']
        : ['tts-finish', 'tts-cancel', 'tts-error'];
    // The library's own removeEventListener calls a method that React Native has removed.
    const subscriptions = eventNames.map(name =>
      Tts.addListener(name, async event => {
        if (
          String((event as { utteranceId: unknown }).utteranceId) ===
          String(await utteranceId)
        ) {
          subscriptions.forEach(subscription => subscription.remove());
          return name === 'tts-error'
            ? reject(new Error('The speech engine reported tts-error.'))
            : resolve();
        }
      }),
    );
    utteranceId.catch(error => {
      subscriptions.forEach(subscription => subscription.remove());
      reject(error);
    });
  });
}

export const speechSynthesizer: SpeechSynthesizer = {
  async listVoices() {
    await Tts.getInitStatus();
    return (await Tts.voices())
      .filter(voice => !voice.notInstalled && !voice.networkConnectionRequired)
      .map(({ id, name, language }) => ({ id, name, language }));
  },
  async speak(text, { voiceId, rate, pitch }) {
    await Tts.getInitStatus();
    await Tts.setIgnoreSilentSwitch('ignore');
    await Tts.setDefaultVoice(voiceId);
    await Tts.setDefaultRate(
      Platform.OS === 'ios'
        ? IOS_NORMAL_RATE + (rate - 1) * IOS_RATE_PER_MULTIPLE
        : rate,
      true,
    );
    // iOS accepts only a pitch strictly between 0.5 and 2.
    await Tts.setDefaultPitch(Math.min(1.99, Math.max(0.51, pitch)));
    await waitForUtterance(() => Tts.speak(text));
  },
  async stop() {
    await Tts.stop(false);
  },
};
