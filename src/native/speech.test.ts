import Voice from '@react-native-voice/voice';
import Tts from 'react-native-tts';
import { speechRecognizer } from './speech-recognizer';
import { speechSynthesizer } from './speech-synthesizer';

jest.mock('@react-native-voice/voice', () => ({
  destroy: jest.fn(),
  start: jest.fn(),
}));
jest.mock('react-native-tts', () => {
  const listeners = {};
  const noOperation = jest.fn();
  return {
    getInitStatus: noOperation,
    setIgnoreSilentSwitch: noOperation,
    setDefaultVoice: noOperation,
    setDefaultPitch: noOperation,
    setDefaultRate: jest.fn(),
    voices: async () => [
      { id: 'local' },
      { id: 'remote', networkConnectionRequired: true },
    ],
    addListener(name, listener) {
      listeners[name] = listener;
      return { remove: noOperation };
    },
    async speak() {
      setTimeout(() => listeners['tts-finish']({ utteranceId: 7 }));
      return 7;
    },
  };
});

it("maps the normal rate to iOS's own scale", async () => {
  await speechSynthesizer.speak('Hello', {
    voiceId: 'local',
    rate: 1,
    pitch: 1,
  });
  expect(Tts.setDefaultRate).toHaveBeenCalledWith(0.5, true);
});

it('offers no voice that would send text to a server', async () => {
  expect((await speechSynthesizer.listVoices()).map(voice => voice.id)).toEqual(
    ['local'],
  );
});

it.each([
  ['7/No match', 'silence'],
  ['2/Network error', 'error'],
])('reports the recognizer error %s as %s', async (message, expected) => {
  const onEnd = jest.fn();
  await speechRecognizer.start('en-US', { onText: jest.fn(), onEnd });
  Voice.onSpeechError({ error: { message } });
  expect(onEnd).toHaveBeenCalledWith(expected);
});
