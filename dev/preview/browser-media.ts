import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import type { ClipPlayer } from '@/services/clip-player';
import type { CodeReader } from '@/services/code-reader';
import { FakeSpeechSynthesizer } from '../stand-ins/fake-speech';

const SPEECH_MS_PER_CHARACTER = 65;
const FORMAT_NAMES: Record<string, string> = {
  QRCode: 'qr-code',
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
  Code128: 'code-128',
};

prepareZXingModule({ overrides: { locateFile: () => '/static/zxing.wasm' } });

export const browserCodeReader: CodeReader = {
  async readCodes(image) {
    const results = await readBarcodes(await (await fetch(image.uri)).blob());
    return results.map(({ format, text }) => ({
      format: FORMAT_NAMES[format.replace('-', '')] ?? format.toLowerCase(),
      text,
    }));
  },
};

const audio = new Audio();

export const browserClipPlayer: ClipPlayer = {
  play(file, { onProgress, onEnd }) {
    Object.assign(audio, {
      src: file.uri,
      ontimeupdate: () => onProgress(audio.currentTime),
      onended: onEnd,
    });
    return audio.play();
  },
  pause: async () => audio.pause(),
  resume: () => audio.play(),
  stop: async () => audio.pause(),
};

export const browserSpeechSynthesizer = new FakeSpeechSynthesizer(
  SPEECH_MS_PER_CHARACTER,
  {
    speak: (text, { voiceId, rate, pitch }) =>
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), {
          lang: voiceId,
          rate,
          pitch,
        }),
      ),
    stop: () => speechSynthesis.cancel(),
  },
);
