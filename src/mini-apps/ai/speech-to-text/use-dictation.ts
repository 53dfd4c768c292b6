import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '@/services/services-context';
import type { RecognitionListener } from '@/services/speech';

// A silent microphone is switched off instead of being restarted forever.
const MAX_SILENT_UTTERANCE_COUNT = 3;

interface Dictation {
  text: string;
  state: 'idle' | 'listening' | 'failed' | 'unavailable';
  setText(text: string): void;
  startListening(): void;
  stopListening(): void;
}

/** The platform ends an utterance at each pause, so listening restarts until the user stops it. */
export function useDictation(locale: string, isAllowed: boolean): Dictation {
  const { speechRecognizer, crashReporter } = useServices();
  const [text, setText] = useState('');
  const [state, setState] = useState<Dictation['state']>('idle');
  const getText = useEffectEvent(() => text);
  if (state === 'listening' && !isAllowed) {
    setState('idle');
  }

  useEffect(() => {
    if (state !== 'listening') {
      return;
    }
    let currentText = getText();
    let activeUtterance: symbol | undefined;

    const listenForUtterance = (silentCount: number): void => {
      const utterance = (activeUtterance = Symbol('utterance'));
      const precedingText = currentText;
      const listener: RecognitionListener = {
        onText(utteranceText) {
          if (activeUtterance === utterance) {
            currentText =
              precedingText +
              (/\S$/.test(precedingText) ? ' ' : '') +
              utteranceText;
            setText(currentText);
          }
        },
        onEnd(reason) {
          if (activeUtterance !== utterance) {
            return;
          }
          const newSilentCount =
            currentText === precedingText ? silentCount + 1 : 0;
          if (
            reason === 'error' ||
            newSilentCount === MAX_SILENT_UTTERANCE_COUNT
          ) {
            setState(reason === 'error' ? 'failed' : 'idle');
          } else {
            listenForUtterance(newSilentCount);
          }
        },
      };
      speechRecognizer
        .start(locale, listener)
        .catch(() => listener.onEnd('error'));
    };

    listenForUtterance(0);
    return () => {
      activeUtterance = undefined;
      speechRecognizer.stop().catch(crashReporter.reportError);
    };
  }, [state, locale, speechRecognizer, crashReporter]);

  return {
    text,
    state,
    setText,
    startListening: async () =>
      setState(
        (await speechRecognizer.isAvailable()) ? 'listening' : 'unavailable',
      ),
    stopListening: () => setState('idle'),
  };
}
