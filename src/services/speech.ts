export interface Voice {
  id: string;
  name: string;
  /** A BCP 47 tag. */
  language: string;
}

export interface SpeakOptions {
  voiceId: string;
  /** Multiples of the normal value, from 0.5 to 2. */
  rate: number;
  pitch: number;
}

export interface SpeechSynthesizer {
  /** The installed voices. */
  listVoices(): Promise<Voice[]>;
  /** Resolves when `text`, of at most 3,000 characters, has been spoken or was stopped. */
  speak(text: string, options: SpeakOptions): Promise<void>;
  stop(): Promise<void>;
}

export interface RecognitionListener {
  /** Receives the whole text of the current utterance, which later calls may revise. */
  onText(text: string): void;
  /** The platform ends an utterance after a pause, or after about a minute. */
  onEnd(reason: 'finished' | 'silence' | 'error'): void;
}

/** Needs the microphone and speech permissions. */
export interface SpeechRecognizer {
  isAvailable(): Promise<boolean>;
  start(locale: string, listener: RecognitionListener): Promise<void>;
  /** The listener gets no further call. */
  stop(): Promise<void>;
}
