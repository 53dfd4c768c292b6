import xor from 'lodash-es/xor';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chips';
import { FieldError } from '@/components/Field';
import { QuickAddField } from '@/components/QuickAddField';
import { Sheet } from '@/components/Sheet';
import { useCommonTranslate } from '@/i18n/common';
import { notesApi } from '../api';
import { useTranslate } from '../locales';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH, normalizeTags } from '../note-text';
import { useOwnerId } from '../ownership';

interface TagSheetProps {
  tags: string[];
  onChange(tags: string[]): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function TagSheet({
  tags,
  onChange,
  onClose,
}: TagSheetProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { data: knownTags = [] } = notesApi.useListNoteTagsQuery(useOwnerId());
  const [newTag, setNewTag] = useState('');
  const choices = [...new Set([...knownTags, ...tags])].sort();

  const addNewTag = (): void => {
    if (newTag.trim() !== '') {
      onChange(normalizeTags([...tags, ...newTag.split(',')]));
      setNewTag('');
    }
  };
  const closeSheet = (): void => {
    addNewTag();
    onClose();
  };

  return (
    <Sheet title={t('tags')} isOpen onClose={closeSheet}>
      <QuickAddField
        label={t('newTag')}
        value={newTag}
        maxLength={MAX_TAG_LENGTH}
        autoCapitalize="none"
        onChangeText={setNewTag}
        onSubmit={addNewTag}
      />
      <FieldError
        message={
          tags.length >= MAX_TAG_COUNT
            ? t('tagLimit', { limit: MAX_TAG_COUNT })
            : undefined
        }
      />
      <View className="flex-row flex-wrap gap-x-2">
        {choices.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={tags.includes(tag)}
            onPress={() => onChange(normalizeTags(xor(tags, [tag])))}
          />
        ))}
      </View>
      <Button label={tCommon('done')} onPress={closeSheet} />
    </Sheet>
  );
}
