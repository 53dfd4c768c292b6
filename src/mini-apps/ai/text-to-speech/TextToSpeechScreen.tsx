import PauseIcon from 'lucide-react-native/icons/pause';
import PlayIcon from 'lucide-react-native/icons/play';
import React, { useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ListRow } from '@/components/ListRow';
import { SelectSheet } from '@/components/SelectSheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { findVoice, useListVoicesQuery } from '@/features/speech/speech-api';
import { splitPassages } from '@/features/speech/split-passages';
import { useSpeech } from '@/features/speech/use-speech';
import { useFormatters } from '@/i18n/translations';
import { type Preference, usePreference } from '@/store/preferences';
import { InputSection } from '@/templates/text-tool/InputSection';
import { useTextInput } from '@/templates/text-tool/use-text-input';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { useTranslate } from './locales';

const SETTINGS: Preference<{
  voiceId?: string;
  ratePercent: number;
  pitchPercent: number;
}> = {
  key: 'text-to-speech.settings',
  defaultValue: { ratePercent: 100, pitchPercent: 100 },
};
const PERCENT_RANGE = { min: 50, max: 200, step: 10 };

export function TextToSpeechScreen(): React.JSX.Element {
  const t = useTranslate();
  const { locale, formatPercent } = useFormatters();
  const input = useTextInput();
  const { data: voices = [], isLoading } = useListVoicesQuery();
  const [settings, setSettings] = usePreference(SETTINGS);
  const [isChoosingVoice, setIsChoosingVoice] = useState(false);
  const { isSpeaking, passageIndex, speakPassages, stopSpeaking } = useSpeech();
  // Set from Play until Stop, or until the end of the text.
  const [passages, setPassages] = useState<string[]>();
  const [isPaused, setIsPaused] = useState(false);
  const voice =
    voices.find(({ id }) => id === settings.voiceId) ??
    findVoice(voices, locale) ??
    voices[0];
  const isReading = !!passages && (isSpeaking || isPaused);

  const startReading = (newSettings = settings): void => {
    const newPassages = isReading ? passages : splitPassages(input.text);
    setPassages(newPassages);
    setIsPaused(false);
    const options = {
      voiceId: newSettings.voiceId ?? voice.id,
      rate: newSettings.ratePercent / 100,
      pitch: newSettings.pitchPercent / 100,
    };
    speakPassages(newPassages, options, isReading ? passageIndex : 0);
  };

  const haltReading = (canResume: boolean): void => {
    stopSpeaking();
    setIsPaused(canResume);
  };

  const changeSettings = (changes: Partial<typeof settings>): void => {
    const newSettings = { ...settings, voiceId: voice?.id, ...changes };
    setSettings(newSettings);
    if (isSpeaking) {
      startReading(newSettings);
    }
  };

  const footer = (
    <>
      {isSpeaking ? (
        <Button
          icon={PauseIcon}
          label={t('pause')}
          onPress={() => haltReading(true)}
        />
      ) : (
        <Button
          icon={PlayIcon}
          label={t(isReading ? 'resume' : 'play')}
          isDisabled={!voice || input.text.trim() === ''}
          onPress={() => startReading({ ...settings, voiceId: voice.id })}
        />
      )}
      {isReading && (
        <Button
          variant="plain"
          label={t('stop')}
          onPress={() => haltReading(false)}
        />
      )}
    </>
  );

  return (
    <MiniAppScreen footer={footer}>
      {!isLoading && !voice && (
        <Banner tone="warning" message={t('noVoices')} />
      )}
      {isReading ? (
        <Card className="min-h-[194px] justify-between gap-4">
          <Text variant="subtitle" weight="medium">
            {passages[passageIndex].trim()}
          </Text>
          <ProgressBar
            percent={((passageIndex + 1) * 100) / passages.length}
            color={CATEGORY_COLORS.ai}
            label={t('progress')}
          />
        </Card>
      ) : (
        <InputSection input={input} placeholder={t('placeholder')} isProse />
      )}
      <RowGroup>
        {voice && (
          <ListRow
            title={t('voice')}
            trailing={voice.name}
            hasChevron
            onPress={() => setIsChoosingVoice(true)}
          />
        )}
        {(['ratePercent', 'pitchPercent'] as const).map(name => (
          <ListRow
            key={name}
            title={t(name)}
            control={
              <Stepper
                label={t(name)}
                {...PERCENT_RANGE}
                value={settings[name]}
                valueText={formatPercent(settings[name])}
                onChange={value => changeSettings({ [name]: value })}
              />
            }
          />
        ))}
      </RowGroup>
      {isChoosingVoice && (
        <SelectSheet
          title={t('voice')}
          options={voices.map(({ id, name, language }) => ({
            value: id,
            label: name,
            subtitle: language,
            keywords: language,
          }))}
          value={voice.id}
          onSelect={voiceId => changeSettings({ voiceId })}
          onClose={() => setIsChoosingVoice(false)}
        />
      )}
    </MiniAppScreen>
  );
}
