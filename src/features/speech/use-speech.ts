import { useCallback, useEffect, useRef, useState } from 'react';
import { useShowError } from '@/components/Toast';
import { useServices } from '@/services/services-context';
import type { SpeakOptions } from '@/services/speech';

interface Speech {
  isSpeaking: boolean;
  /** The passage being spoken, or at which speech was stopped. 0 after the last one. */
  passageIndex: number;
  speakPassages(
    passages: string[],
    options: SpeakOptions,
    startIndex?: number,
  ): Promise<void>;
  stopSpeaking(): void;
}

/** Speaks passages in turn, and stops when the caller unmounts. To resume, start again at `passageIndex`. */
export function useSpeech(): Speech {
  const { speechSynthesizer, crashReporter } = useServices();
  const showError = useShowError();
  const [state, setState] = useState({ isSpeaking: false, passageIndex: 0 });
  const activeRun = useRef<symbol>(undefined);

  const stopSpeaking = useCallback(() => {
    if (activeRun.current) {
      activeRun.current = undefined;
      setState(current => ({ ...current, isSpeaking: false }));
      speechSynthesizer.stop().catch(crashReporter.reportError);
    }
  }, [speechSynthesizer, crashReporter]);
  useEffect(() => stopSpeaking, [stopSpeaking]);

  const speakPassages: Speech['speakPassages'] = async (
    passages,
    options,
    startIndex = 0,
  ) => {
    const run = (activeRun.current = Symbol('run'));
    try {
      await speechSynthesizer.stop();
      for (
        let index = startIndex;
        index < passages.length && activeRun.current === run;
        index++
      ) {
        setState({ isSpeaking: true, passageIndex: index });
        if (passages[index].trim() !== '') {
          await speechSynthesizer.speak(passages[index], options);
        }
      }
    } catch (error) {
      showError(error);
    }
    if (activeRun.current === run) {
      activeRun.current = undefined;
      setState({ isSpeaking: false, passageIndex: 0 });
    }
  };

  return { ...state, speakPassages, stopSpeaking };
}
