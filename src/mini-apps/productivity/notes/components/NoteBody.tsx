import Heading from 'lucide-react-native/icons/heading';
import List from 'lucide-react-native/icons/list';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Tag from 'lucide-react-native/icons/tag';
import React, { useRef, useState } from 'react';
import {
  type TextInput as NativeTextInput,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MarkdownView } from '@/components/MarkdownView';
import { Text } from '@/components/Text';
import { TextInput } from '@/components/TextInput';
import { useTranslate } from '../locales';
import {
  continueList,
  LINE_MARKERS,
  setChecklistItem,
  toggleLineMarker,
} from '../markdown-editing';
import type { NoteContent } from '../schema';
import { TagSheet } from './TagSheet';

const MARKER_BUTTONS = [
  { name: 'checklist', icon: ListTodo },
  { name: 'bullet', icon: List },
  { name: 'heading', icon: Heading },
] as const;

interface NoteBodyProps {
  content: NoteContent;
  isPreview: boolean;
  autoFocus: boolean;
  onChange(changes: Partial<NoteContent>): void;
}

/** The source or the preview of a note, above its tags and the formatting buttons. */
export function NoteBody({
  content: { body, tags },
  isPreview,
  autoFocus,
  onChange,
}: NoteBodyProps): React.JSX.Element {
  const t = useTranslate();
  const input = useRef<NativeTextInput>(null);
  const caretOffset = useRef<number>(undefined);
  const [isEditingTags, setIsEditingTags] = useState(false);

  const applyMarker = (marker: string): void => {
    onChange({
      body: toggleLineMarker(body, caretOffset.current ?? body.length, marker),
    });
    input.current?.focus();
  };

  return (
    <>
      <View className="flex-1 overflow-hidden rounded-card bg-card">
        {isPreview ? (
          <ScrollView contentContainerClassName="px-4 py-2">
            <MarkdownView
              text={body}
              onToggleChecklistItem={(lineIndex, isChecked) =>
                onChange({ body: setChecklistItem(body, lineIndex, isChecked) })
              }
            />
          </ScrollView>
        ) : (
          <TextInput
            ref={input}
            aria-label={t('noteText')}
            placeholder={t('placeholder')}
            multiline
            autoFocus={autoFocus}
            value={body}
            onChangeText={text => onChange({ body: continueList(body, text) })}
            onSelectionChange={({ nativeEvent: { selection } }) =>
              (caretOffset.current =
                selection.start < body.length ? selection.start : undefined)
            }
            className="flex-1 p-4 text-[16px] leading-[23px]"
          />
        )}
      </View>
      <View className="flex-row items-center rounded-card bg-card pr-1">
        <Pressable
          role="button"
          aria-label={[t('tags'), ...tags].join(', ')}
          onPress={() => setIsEditingTags(true)}
          className="min-h-[48px] flex-1 flex-row items-center gap-2 pl-4 active:opacity-50"
        >
          <Icon icon={Tag} size={18} tone="link" />
          <Text
            variant="label"
            tone="link"
            numberOfLines={1}
            className="flex-1"
          >
            {tags.join(', ') || t('addTags')}
          </Text>
        </Pressable>
        {!isPreview &&
          MARKER_BUTTONS.map(({ name, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(`markers.${name}`)}
              onPress={() => applyMarker(LINE_MARKERS[name])}
            />
          ))}
      </View>
      {isEditingTags && (
        <TagSheet
          tags={tags}
          onChange={newTags => onChange({ tags: newTags })}
          onClose={() => setIsEditingTags(false)}
        />
      )}
    </>
  );
}
