import HeartHandshakeIcon from 'lucide-react-native/icons/heart-handshake';
import Trash2Icon from 'lucide-react-native/icons/trash-2';
import React, { useEffect, useEffectEvent, useState } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { foldText } from '@/lib/text';
import { useServices } from '@/services/services-context';
import { AdviceBanner } from '@/templates/ai/AdviceBanner';
import { GenerateFooter } from '@/templates/ai/GenerateFooter';
import { isRunActive } from '@/templates/ai/runs-slice';
import { useAiTool } from '@/templates/ai/use-ai-tool';
import { RatingPicker } from '@/templates/tracker/RatingPicker';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { api } from './api';
import { mentionsSelfHarm } from './crisis';
import { useTranslate } from './locales';
import type { JournalScreenProps } from './routes';
import type { JournalEntry } from './schema';

const HELP_URL = 'https://findahelpline.com';
const MAX_INSIGHT_TEXT_LENGTH = 20_000;

export function JournalEntryScreen({
  navigation,
  route,
}: JournalScreenProps<'JournalEntry'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate } = useFormatters();
  const { sharing } = useServices();
  const showError = useShowError();
  const tool = useAiTool('journal');
  const [saveEntry] = api.useSaveJournalEntryMutation();
  const deleteEntry = useDeleteWithUndo(
    api.useDeleteJournalEntryMutation()[0],
    saveEntry,
  );
  const [entry, setEntry] = useState(route.params.entry);
  const run =
    (tool.request?.formValues as { id?: string })?.id === entry.id
      ? tool.run
      : undefined;
  const needsHelp = entry.needsHelp || mentionsSelfHarm(entry.text);

  // Every change is written at once, so nothing is lost when the app is closed.
  const changeEntry = (changes: Partial<JournalEntry>): void => {
    const newEntry = { ...entry, ...changes };
    setEntry(newEntry);
    saveEntry({ ...newEntry, searchText: foldText(newEntry.text) })
      .unwrap()
      .catch(showError);
  };

  const result = run && tool.result;
  const storeInsight = useEffectEvent(() => {
    if (result) {
      changeEntry({
        aiInsight: result.insight || null,
        needsHelp: result.needsHelp,
      });
      tool.showForm();
    }
  });
  useEffect(() => storeInsight(), [result]);

  const requestInsight = (): void =>
    tool.generate({
      input: { text: entry.text, mood: entry.mood },
      formValues: { id: entry.id },
      attachment: null,
    });
  const footer = isRunActive(run) ? (
    <Button
      variant="secondary"
      label={t('reflecting')}
      isBusy
      onPress={requestInsight}
    />
  ) : (
    <GenerateFooter
      run={run}
      label={t('getInsight')}
      isDisabled={
        entry.text.trim() === '' || entry.text.length > MAX_INSIGHT_TEXT_LENGTH
      }
      onGenerate={requestInsight}
    />
  );

  return (
    <Screen
      title={formatDate(entry.date, 'full')}
      actions={
        <IconButton
          icon={Trash2Icon}
          tone="danger"
          label={tCommon('delete')}
          onPress={async () =>
            (await deleteEntry({
              ...entry,
              searchText: foldText(entry.text),
            })) && navigation.goBack()
          }
        />
      }
      footer={!needsHelp && footer}
    >
      <RatingPicker
        label={t('mood')}
        value={entry.mood}
        onChange={mood => changeEntry({ mood })}
      />
      {needsHelp && (
        <Banner
          tone="warning"
          icon={HeartHandshakeIcon}
          message={t('help')}
          action={{
            label: t('findHelp'),
            onPress: () => sharing.openUrl(HELP_URL).catch(showError),
          }}
        />
      )}
      <TextInput
        aria-label={t('text')}
        placeholder={t('placeholder')}
        value={entry.text}
        onChangeText={text => changeEntry({ text })}
        multiline
        className="min-h-[180px] grow rounded-card bg-card p-4 text-[16px]"
      />
      {!!entry.aiInsight && !needsHelp && (
        <Section title={t('insight')}>
          <Card>
            <Text selectable>{entry.aiInsight}</Text>
          </Card>
          <AdviceBanner detail={t('advice')} />
        </Section>
      )}
      <Text variant="secondary" tone="muted" className="px-1">
        {t('privacy')}
      </Text>
    </Screen>
  );
}
