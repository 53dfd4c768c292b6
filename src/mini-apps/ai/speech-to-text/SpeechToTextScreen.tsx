import { useIsFocused } from '@react-navigation/native';
import MicIcon from 'lucide-react-native/icons/mic';
import SquareIcon from 'lucide-react-native/icons/square';
import React, { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { TextActionBar } from '@/features/send-to/TextActionBar';
import { useFormatters } from '@/i18n/translations';
import { PermissionBanner } from '@/permissions/PermissionExplanation';
import { usePermission } from '@/permissions/use-permission';
import type { LocalFile } from '@/services/files';
import { useIsForeground } from '@/services/use-is-foreground';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { useAiForm } from '@/templates/ai/use-ai-form';
import { useTranslate } from './locales';
import { presenter } from './presenter';
import { useDictation } from './use-dictation';

const MODES = ['dictate', 'file'] as const;

export function SpeechToTextScreen(): React.JSX.Element {
  const t = useTranslate();
  const { locale } = useFormatters();
  const form = useAiForm('speech-to-text', { splitSentences: false });
  const [chosenMode, setChosenMode] = useState<(typeof MODES)[number]>();
  const mode = chosenMode ?? (form.attachment ? 'file' : 'dictate');
  const isFocused = useIsFocused();
  const dictation = useDictation(
    locale,
    useIsForeground() && isFocused && mode === 'dictate',
  );
  const microphone = usePermission('microphone');
  const speech = usePermission('speech');
  const isListening = dictation.state === 'listening';
  const modeControl = (
    <SegmentedControl
      label={t('mode')}
      options={MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
      value={mode}
      onChange={setChosenMode}
    />
  );

  if (mode === 'file') {
    const changeAttachment = (file: LocalFile | null): void => {
      setChosenMode('file');
      form.setAttachment(file);
    };
    return (
      <AiToolScreen
        form={form}
        presenter={presenter}
        submitLabel={t('transcribe')}
        canSubmit={!!form.attachment}
      >
        {modeControl}
        <AttachmentField
          kind="audio"
          value={form.attachment}
          onChange={changeAttachment}
        />
        <RowGroup>
          <Controller
            control={form.control}
            name="splitSentences"
            render={({ field }) => (
              <SwitchRow
                title={t('splitSentences')}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </RowGroup>
      </AiToolScreen>
    );
  }

  const startDictation = async (): Promise<void> => {
    if (
      (await microphone.requestPermission()) &&
      (await speech.requestPermission())
    ) {
      dictation.startListening();
    }
  };

  return (
    <MiniAppScreen footer={<TextActionBar text={dictation.text} />}>
      {modeControl}
      {microphone.status === 'granted' ? (
        <PermissionBanner name="speech" status={speech.status} />
      ) : (
        <PermissionBanner name="microphone" status={microphone.status} />
      )}
      {(dictation.state === 'failed' || dictation.state === 'unavailable') && (
        <Banner tone="danger" message={t(dictation.state)} />
      )}
      <TextInput
        aria-label={t('transcript')}
        placeholder={t('placeholder')}
        value={dictation.text}
        onChangeText={dictation.setText}
        readOnly={isListening}
        multiline
        className="min-h-[160px] grow rounded-card bg-card p-4 text-[18px]"
      />
      <View className="items-center gap-2 pt-2">
        <Pressable
          role="button"
          aria-label={t(isListening ? 'stop' : 'start')}
          onPress={isListening ? dictation.stopListening : startDictation}
          className={`h-20 w-20 items-center justify-center rounded-full active:opacity-70 ${
            isListening ? 'bg-destructive' : 'bg-primary'
          }`}
        >
          <Icon
            icon={isListening ? SquareIcon : MicIcon}
            size={32}
            tone="white"
            isFilled={isListening}
          />
        </Pressable>
        <Text variant="secondary" tone="muted" aria-live="polite">
          {t(isListening ? 'listening' : 'hint')}
        </Text>
      </View>
    </MiniAppScreen>
  );
}
