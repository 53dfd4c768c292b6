import React, { useState } from 'react';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/Chips';
import { QuickAddField } from '@/components/QuickAddField';
import { useShowError } from '@/components/Toast';
import { useServices } from '@/services/services-context';
import { shoppingApi } from '../api';
import { MAX_NAME_LENGTH, parseItem } from '../item-text';
import { useTranslate } from '../locales';
import type { ShoppingList } from '../schema';

interface AddItemBarProps {
  list: ShoppingList;
}

export function AddItemBar({ list }: AddItemBarProps): React.JSX.Element {
  const t = useTranslate();
  const { haptics } = useServices();
  const showError = useShowError();
  const [text, setText] = useState('');
  const entry = parseItem(text);
  const { data: suggestions = [] } =
    shoppingApi.useListShoppingSuggestionsQuery({
      listId: list.id,
      query: entry.name,
    });
  const [addEntries] = shoppingApi.useAddShoppingEntriesMutation();

  const addItem = async (name: string): Promise<void> => {
    setText('');
    const { error } = await addEntries({
      list,
      entries: [{ name, quantity: entry.quantity }],
    });
    if (error) {
      setText(text);
      showError(error);
    } else {
      haptics.playFeedback('selection');
    }
  };

  return (
    <>
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4 -mb-1 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {suggestions.map(name => (
            <Chip
              key={name}
              label={`+ ${name}`}
              onPress={() => addItem(name)}
            />
          ))}
        </ScrollView>
      )}
      <QuickAddField
        label={t('newItem')}
        placeholder={t('itemPlaceholder')}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setText}
        onSubmit={() => addItem(entry.name)}
      />
    </>
  );
}
