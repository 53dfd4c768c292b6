import Voice, { type SpeechResultsEvent } from '@react-native-voice/voice';
import { Platform } from 'react-native';
import type { SpeechRecognizer } from '@/services/speech';

// Android's ERROR_SPEECH_TIMEOUT and ERROR_NO_MATCH; iOS's "No speech detected" and "Retry".
const SILENCE_ERROR_PATTERN = /^(6|7|1110|203)\//;

export const speechRecognizer: SpeechRecognizer = {
  isAvailable: async () => !!(await Voice.isAvailable()),
  async start(locale, { onText, onEnd }) {
    // The library binds its handlers in start(), and releases them in destroy().
    await Voice.destroy();
    const reportText = ({ value }: SpeechResultsEvent): void =>
      void (value?.[0] && onText(value[0]));
    Voice.onSpeechPartialResults = reportText;
    // Android sends its final result after onSpeechEnd; iOS sends results continuously before it.
    Voice.onSpeechResults = event => {
      reportText(event);
      if (Platform.OS === 'android') {
        onEnd('finished');
      }
    };
    Voice.onSpeechEnd = () => Platform.OS === 'ios' && onEnd('finished');
    Voice.onSpeechError = ({ error }) =>
      onEnd(
        SILENCE_ERROR_PATTERN.test(error?.message ?? '') ? 'silence' : 'error',
      );
    await Voice.start(locale);
  },
  async stop() {
    await Voice.destroy();
  },
};
