import Square from 'lucide-react-native/icons/square';
import Volume from 'lucide-react-native/icons/volume-2';
import React from 'react';
import { IconButton } from '@/components/IconButton';
import { useShowToast } from '@/components/Toast';
import { defineTranslations } from '@/i18n/translations';
import { findVoice, useListVoicesQuery } from './speech-api';
import { splitPassages } from './split-passages';
import { useSpeech } from './use-speech';

const { useTranslate } = defineTranslations('speech', {
  en: {
    listen: 'Listen',
    stop: 'Stop',
    noVoice:
      'Your phone has no voice for this language. You can add one in its settings.',
  },
  de: {
    listen: 'Anhören',
    stop: 'Stopp',
    noVoice:
      'Dein Handy hat keine Stimme für diese Sprache. Du kannst sie in seinen Einstellungen laden.',
  },
});

interface ListenButtonProps {
  text: string;
  /** A BCP 47 tag. */
  language: string;
}

export function ListenButton({
  text,
  language,
}: ListenButtonProps): React.JSX.Element {
  const t = useTranslate();
  const showToast = useShowToast();
  const { data: voices = [], isLoading } = useListVoicesQuery();
  const { isSpeaking, speakPassages, stopSpeaking } = useSpeech();
  const voice = findVoice(voices, language);
  const startSpeaking = (): unknown =>
    voice
      ? speakPassages(splitPassages(text), {
          voiceId: voice.id,
          rate: 1,
          pitch: 1,
        })
      : showToast({ message: t('noVoice') });
  return (
    <IconButton
      icon={isSpeaking ? Square : Volume}
      label={t(isSpeaking ? 'stop' : 'listen')}
      isDisabled={isLoading}
      onPress={isSpeaking ? stopSpeaking : startSpeaking}
    />
  );
}
