import History from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { useCopyText } from '@/features/send-to/use-copy-text';
import { useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { toCalendarDate } from '@/lib/dates';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { notesApi } from '../api';
import { useTranslate } from '../locales';
import { useOwnerId } from '../ownership';
import type { NotesScreenProps } from '../routes';

const MAX_SHOWN_LENGTH = 2000;

export function NoteHistoryScreen({
  navigation,
  route,
}: NotesScreenProps<'NoteHistory'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatDate, formatTime } = useFormatters();
  const showError = useShowError();
  const copyText = useCopyText();
  const key = { ownerId: useOwnerId(), id: route.params.id };
  const { data: note } = notesApi.useGetNoteQuery(key);
  const history = notesApi.useListNoteHistoryQuery(key);
  const [saveNote] = notesApi.useSaveNoteMutation();

  // Without `baseUpdatedAt`, the current text moves to the history.
  const restoreBody = (body: string): Promise<void> =>
    saveNote({ ...key, body, tags: note?.tags ?? [] })
      .unwrap()
      .then(() => navigation.goBack(), showError);

  return (
    <Screen title={t('history')} isScrollable={false}>
      <TrackerList
        query={{
          ...history,
          data: history.data?.map(version => ({
            ...version,
            id: String(version.id),
          })),
        }}
        getSection={({ updatedAt }) => ({
          title: `${formatDate(
            toCalendarDate(new Date(updatedAt)),
          )} · ${formatTime(new Date(updatedAt))}`,
        })}
        renderRow={({ body }) => (
          <View className="px-4 pt-3">
            <Text>
              {body.length > MAX_SHOWN_LENGTH
                ? `${body.slice(0, MAX_SHOWN_LENGTH)}…`
                : body}
            </Text>
            <View className="flex-row justify-end gap-3">
              <Button
                variant="inline"
                label={tCommon('copy')}
                onPress={() => copyText(body)}
              />
              <Button
                variant="inline"
                label={t('restore')}
                onPress={() => restoreBody(body)}
              />
            </View>
          </View>
        )}
        emptyState={
          <EmptyState
            icon={History}
            color={CATEGORY_COLORS.productivity}
            title={t('historyEmptyTitle')}
            message={t('historyEmptyMessage')}
          />
        }
      />
    </Screen>
  );
}
