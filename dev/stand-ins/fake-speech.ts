import type {
  RecognitionListener,
  SpeakOptions,
  SpeechRecognizer,
  SpeechSynthesizer,
  Voice,
} from '@/services/speech';

/** Records what it is asked to say, and takes `msPerCharacter` to say it. */
export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  voices: Voice[] = ['en-US', 'en-GB', 'de-DE', 'es-ES', 'fr-FR'].map(
    (language, index) => ({
      id: language,
      name: `Sample voice ${index + 1}`,
      language,
    }),
  );
  readonly utterances: (SpeakOptions & { text: string })[] = [];
  private finishUtterance?: () => void;

  /** `output` makes the speech audible where a real engine exists. */
  constructor(
    public msPerCharacter = 0,
    private readonly output?: {
      speak(text: string, options: SpeakOptions): void;
      stop(): void;
    },
  ) {}

  listVoices = async (): Promise<Voice[]> => this.voices;

  speak(text: string, options: SpeakOptions): Promise<void> {
    this.utterances.push({ text, ...options });
    this.output?.speak(text, options);
    return new Promise(resolve => {
      this.finishUtterance = resolve;
      setTimeout(resolve, (text.length * this.msPerCharacter) / options.rate);
    });
  }

  async stop(): Promise<void> {
    this.output?.stop();
    this.finishUtterance?.();
  }
}

export class FakeSpeechRecognizer implements SpeechRecognizer {
  hasEngine = true;
  listener?: RecognitionListener;

  isAvailable = async (): Promise<boolean> => this.hasEngine;
  start = async (
    _locale: string,
    listener: RecognitionListener,
  ): Promise<void> => void (this.listener = listener);
  stop = async (): Promise<void> => void (this.listener = undefined);

  /** Delivers one utterance, followed by a pause. */
  dictateText(text: string): void {
    this.listener?.onText(text);
    this.listener?.onEnd('finished');
  }
}
