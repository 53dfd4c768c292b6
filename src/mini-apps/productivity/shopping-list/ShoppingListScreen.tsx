import ListPlus from 'lucide-react-native/icons/list-plus';
import ListX from 'lucide-react-native/icons/list-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { ChipGroup } from '@/components/Chips';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useShowError } from '@/components/Toast';
import {
  getMiniAppColor,
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { useCommonTranslate } from '@/i18n/common';
import { useServices } from '@/services/services-context';
import { type Preference, usePreference } from '@/store/preferences';
import { useDeleteWithUndo } from '@/templates/tracker/use-delete-with-undo';
import { shoppingApi } from './api';
import { AddItemBar } from './components/AddItemBar';
import { ItemList } from './components/ItemList';
import { NameSheet } from './components/NameSheet';
import { formatList, parseItem } from './item-text';
import { useTranslate } from './locales';
import type { ListWithItems } from './repository';
import type { ShoppingItem } from './schema';

const SELECTED_LIST_ID: Preference<string> = {
  key: 'shopping-list.selectedListId',
  defaultValue: '',
};

export function ShoppingListScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { clock, cryptography, sharing } = useServices();
  const miniApp = useCurrentMiniApp();
  const exportAction = useExportAction(miniApp);
  const showError = useShowError();
  const [selectedId, setSelectedId] = usePreference(SELECTED_LIST_ID);
  const [editedList, setEditedList] = useState<ListWithItems>();
  const { data: lists } = shoppingApi.useListShoppingListsQuery();
  const [loadLists] = shoppingApi.useLazyListShoppingListsQuery();
  const [saveList] = shoppingApi.useSaveShoppingListMutation();
  const [addEntries] = shoppingApi.useAddShoppingEntriesMutation();
  // The first list is stored with its first item.
  const list = lists?.find(({ id }) => id === selectedId) ??
    lists?.[0] ?? {
      id: 'default',
      name: t('defaultListName'),
      createdAt: 0,
      items: [],
    };
  const deleteList = useDeleteWithUndo(
    shoppingApi.useDeleteShoppingListMutation()[0],
    saveList,
  );
  const deleteItems = useDeleteWithUndo<ShoppingItem[]>(
    shoppingApi.useDeleteShoppingItemsMutation()[0],
    items => saveList({ ...list, items }),
  );
  const checkedItems = list.items.filter(item => item.isChecked);
  const openCount = list.items.length - checkedItems.length;

  const createList = (name: string): ListWithItems => ({
    id: cryptography.generateUuid(),
    name,
    createdAt: clock.getNow().getTime(),
    items: [],
  });

  useOnOpen(async ({ recordId, content }) => {
    if (recordId) {
      const foundList = (await loadLists()).data?.find(({ items }) =>
        items.some(item => item.id === recordId),
      );
      setSelectedId(foundList?.id ?? selectedId);
    } else if (content?.type === 'list') {
      const newList = createList(content.title.trim() || t('defaultListName'));
      await addEntries({
        list: newList,
        entries: content.items
          .map(parseItem)
          .filter(entry => entry.name !== ''),
      })
        .unwrap()
        .catch(showError);
      setSelectedId(newList.id);
    }
  });

  const storedListActions = [
    {
      label: t('renameList'),
      icon: Pencil,
      onPress: () => setEditedList({ ...list, items: [] }),
    },
    exportAction,
    {
      label: t('deleteList'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteList(list),
    },
  ];
  const header = (
    <>
      {lists && lists.length > 1 && (
        <ChipGroup
          label={t('lists')}
          options={lists.map(({ id, name }) => ({ value: id, label: name }))}
          value={list.id}
          onChange={setSelectedId}
        />
      )}
      {!!lists?.length && (
        <Card className="gap-3">
          <View>
            <Text variant="secondary" tone="muted" numberOfLines={1}>
              {list.name}
            </Text>
            <Text variant="title" isNumeric>
              {openCount > 0
                ? t('openCount', { count: openCount })
                : t('nothingToBuy')}
            </Text>
          </View>
          {list.items.length > 0 && (
            <ProgressBar
              percent={(checkedItems.length / list.items.length) * 100}
              color={getMiniAppColor(miniApp)}
              label={t('inBasket')}
            />
          )}
          {list.items.length > 0 && (
            <View className="-my-2 -ml-1 items-start">
              <Button
                variant="inline"
                icon={ListX}
                isDisabled={checkedItems.length === 0}
                label={t('clearBasket')}
                onPress={() => deleteItems(checkedItems)}
              />
            </View>
          )}
        </Card>
      )}
    </>
  );

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={[
        {
          label: t('newList'),
          icon: ListPlus,
          onPress: () => setEditedList(createList('')),
        },
        ...(lists?.length ? storedListActions : []),
      ]}
      actions={
        <IconButton
          icon={Share}
          label={tCommon('share')}
          isDisabled={openCount === 0}
          onPress={() =>
            sharing
              .shareText(formatList(list.name, list.items))
              .catch(showError)
          }
        />
      }
      footer={lists && <AddItemBar list={list} />}
    >
      <ItemList list={list} header={header} onDelete={deleteItems} />
      {editedList && (
        <NameSheet
          title={t(editedList.name === '' ? 'newList' : 'renameList')}
          name={editedList.name}
          onSave={({ name }) =>
            saveList({ ...editedList, name })
              .unwrap()
              .then(() => setSelectedId(editedList.id))
          }
          onClose={() => setEditedList(undefined)}
        />
      )}
    </MiniAppScreen>
  );
}
