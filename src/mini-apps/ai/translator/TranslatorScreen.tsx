import isEqual from 'lodash-es/isEqual';
import React from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chips';
import { Section } from '@/components/Section';
import { useLanguage } from '@/i18n/translations';
import { type Preference, usePreference } from '@/store/preferences';
import { AiToolScreen } from '@/templates/ai/AiToolScreen';
import { AttachmentField } from '@/templates/ai/AttachmentField';
import { PromptField } from '@/templates/ai/PromptField';
import { preferAttachment, useAiForm } from '@/templates/ai/use-ai-form';
import { type LanguagePair, LanguagePairCard } from './LanguagePairCard';
import { AUTO_DETECT, getLanguageName } from './languages';
import { useTranslate } from './locales';
import { presenter } from './presenter';

const RECENT_PAIRS: Preference<LanguagePair[]> = {
  key: 'translator.recentPairs',
  defaultValue: [],
};
const MAX_RECENT_PAIR_COUNT = 5;

export function TranslatorScreen(): React.JSX.Element {
  const t = useTranslate();
  const firstPair = {
    sourceLanguage: AUTO_DETECT,
    targetLanguage: useLanguage() === 'en' ? 'es' : 'en',
  };
  const [recentPairs, setRecentPairs] = usePreference(RECENT_PAIRS);
  const form = useAiForm(
    'translator',
    { text: '', ...(recentPairs[0] ?? firstPair) },
    preferAttachment,
  );
  const [sourceLanguage, targetLanguage] = useWatch({
    control: form.control,
    name: ['sourceLanguage', 'targetLanguage'],
  });
  const pair = { sourceLanguage, targetLanguage };
  const otherPairs = recentPairs.filter(
    recentPair => !isEqual(recentPair, pair),
  );

  const setPair = (newPair: LanguagePair): void => {
    form.setValue('sourceLanguage', newPair.sourceLanguage);
    form.setValue('targetLanguage', newPair.targetLanguage);
  };

  const submit = (): void => {
    setRecentPairs([pair, ...otherPairs].slice(0, MAX_RECENT_PAIR_COUNT));
    form.submit();
  };

  return (
    <AiToolScreen
      form={{ ...form, submit }}
      presenter={presenter}
      submitLabel={t('translate')}
    >
      <LanguagePairCard pair={pair} onChange={setPair} />
      {!form.attachment && (
        <PromptField
          control={form.control}
          name="text"
          label={t('text')}
          placeholder={t('textPlaceholder')}
          maxLength={5000}
          multiline
        />
      )}
      <AttachmentField value={form.attachment} onChange={form.setAttachment} />
      {otherPairs.length > 0 && (
        <Section title={t('recent')}>
          <View className="flex-row flex-wrap gap-x-2">
            {otherPairs.map(recentPair => {
              const label = `${getLanguageName(
                recentPair.sourceLanguage,
              )} → ${getLanguageName(recentPair.targetLanguage)}`;
              return (
                <Chip
                  key={label}
                  label={label}
                  onPress={() => setPair(recentPair)}
                />
              );
            })}
          </View>
        </Section>
      )}
    </AiToolScreen>
  );
}
