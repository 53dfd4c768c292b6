import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import History from 'lucide-react-native/icons/rotate-ccw';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { MenuButton } from '@/components/ActionSheet';
import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import { describeError, useCommonTranslate } from '@/i18n/common';
import { getErrorDetails } from '@/lib/errors';
import { useServices } from '@/services/services-context';
import { notesApi } from '../api';
import { useAutosave } from '../hooks/use-autosave';
import { useTrashNote } from '../hooks/use-trash-note';
import { useTranslate } from '../locales';
import type { NotesRoutes } from '../routes';
import type { NoteContent, NoteKey, StoredNote } from '../schema';
import { NoteBody } from './NoteBody';

// The preview is not virtualized.
const MAX_PREVIEW_LENGTH = 50_000;
const MARKUP_PATTERN = /^\s*(#{1,6}|[-*+]|\d+\.) /m;

interface NoteEditorProps {
  noteKey: NoteKey;
  stored: StoredNote | null;
  draft: NoteContent;
}

export function NoteEditor({
  noteKey,
  stored,
  draft,
}: NoteEditorProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const navigation = useNavigation<NativeStackNavigationProp<NotesRoutes>>();
  const { sharing } = useServices();
  const showError = useShowError();
  const trashNote = useTrashNote();
  const [exportNotes] = notesApi.useExportNotesMutation();
  const { content, hasUnsavedChanges, error, editContent, saveChanges } =
    useAutosave(noteKey, stored, draft);
  // A formatted note opens as it reads; plain text opens ready to edit.
  const [prefersPreview, setPrefersPreview] = useState(() =>
    MARKUP_PATTERN.test(content.body),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const [isClosing, setIsClosing] = useState(false);
  const canPreview = content.body.length <= MAX_PREVIEW_LENGTH;
  const isPreview = prefersPreview && canPreview;

  usePreventRemove(hasUnsavedChanges && !isClosing, async () =>
    (await saveChanges()) ? setIsClosing(true) : setIsConfirming(true),
  );
  useEffect(() => {
    if (isClosing) {
      navigation.goBack();
    }
  }, [isClosing, navigation]);

  const runAfterSave = (action: () => unknown) => async () => {
    await saveChanges();
    action();
  };
  const menu = [
    {
      label: tCommon('share'),
      icon: Share,
      onPress: () => sharing.shareText(content.body).catch(showError),
    },
    {
      label: t('exportNote'),
      icon: Download,
      onPress: runAfterSave(() =>
        exportNotes(noteKey).unwrap().catch(showError),
      ),
    },
    {
      label: t('history'),
      icon: History,
      onPress: runAfterSave(() =>
        navigation.navigate('NoteHistory', { id: noteKey.id }),
      ),
    },
    {
      label: t('moveToTrash'),
      icon: Trash,
      isDestructive: true,
      onPress: runAfterSave(() => trashNote(noteKey).then(setIsClosing)),
    },
  ];

  return (
    <Screen
      title={t('note')}
      isScrollable={false}
      actions={
        <>
          {stored && !error && (
            <Text variant="secondary" tone="muted" className="pr-2">
              {t(hasUnsavedChanges ? 'saving' : 'saved')}
            </Text>
          )}
          <IconButton
            icon={isPreview ? Pencil : Eye}
            label={isPreview ? tCommon('edit') : t('preview')}
            isDisabled={!canPreview}
            onPress={() => setPrefersPreview(!isPreview)}
          />
          {stored && <MenuButton title={t('note')} actions={menu} />}
        </>
      }
    >
      <View className="flex-1 gap-2 px-4 pb-2">
        {!!error && (
          <Banner
            tone="danger"
            message={
              getErrorDetails(error).code === 'note_too_large'
                ? t('tooLarge')
                : describeError(error)
            }
          />
        )}
        {stored?.syncState === 'rejected' && (
          <Banner tone="warning" message={t('rejectedNote')} />
        )}
        {stored?.deleted && !isClosing && (
          <Banner tone="warning" message={t('trashedNote')} />
        )}
        <NoteBody
          content={content}
          isPreview={isPreview}
          autoFocus={!stored}
          onChange={editContent}
        />
      </View>
      <ConfirmSheet
        title={tCommon('discardTitle')}
        message={tCommon('discardMessage')}
        confirmLabel={tCommon('discard')}
        isOpen={isConfirming}
        onConfirm={() => setIsClosing(true)}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
