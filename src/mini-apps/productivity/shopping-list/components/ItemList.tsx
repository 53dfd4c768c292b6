import React, { useState } from 'react';
import { CheckButton } from '@/components/CheckButton';
import { EmptyState } from '@/components/EmptyState';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import { useShowError } from '@/components/Toast';
import {
  getMiniAppColor,
  useCurrentMiniApp,
} from '@/features/catalog/catalog-context';
import { useCommonTranslate } from '@/i18n/common';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { shoppingApi } from '../api';
import { useTranslate } from '../locales';
import type { ListWithItems } from '../repository';
import type { ShoppingItem } from '../schema';
import { NameSheet } from './NameSheet';

interface ItemListProps {
  list: ListWithItems;
  header: React.ReactNode;
  onDelete(items: ShoppingItem[]): void;
}

export function ItemList({
  list,
  header,
  onDelete,
}: ItemListProps): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const miniApp = useCurrentMiniApp();
  const showError = useShowError();
  const lists = shoppingApi.useListShoppingListsQuery();
  const [saveList] = shoppingApi.useSaveShoppingListMutation();
  const [editedItem, setEditedItem] = useState<ShoppingItem>();
  const checkedCount = list.items.filter(item => item.isChecked).length;
  const saveItem = (item: ShoppingItem): Promise<unknown> =>
    saveList({ ...list, items: [item] }).unwrap();

  return (
    <>
      <TrackerList
        query={{ ...lists, data: lists.data && list.items }}
        header={header}
        getSection={({ isChecked }) => ({
          title: t(isChecked ? 'inBasket' : 'toBuy'),
          trailing: String(
            isChecked ? checkedCount : list.items.length - checkedCount,
          ),
        })}
        renderRow={item => (
          <SwipeToDeleteRow
            title={item.name}
            titleTone={item.isChecked ? 'muted' : undefined}
            trailing={item.quantity || undefined}
            control={
              <CheckButton
                label={item.name}
                isChecked={item.isChecked}
                onChange={isChecked =>
                  saveItem({ ...item, isChecked }).catch(showError)
                }
              />
            }
            onPress={() => setEditedItem(item)}
            onDelete={() => onDelete([item])}
          />
        )}
        emptyState={
          <EmptyState
            icon={miniApp.icon}
            color={getMiniAppColor(miniApp)}
            title={tCommon('noEntries')}
            message={t('emptyMessage')}
          />
        }
      />
      {editedItem && (
        <NameSheet
          title={t('editItem')}
          name={editedItem.name}
          quantity={editedItem.quantity}
          onSave={values => saveItem({ ...editedItem, ...values })}
          onClose={() => setEditedItem(undefined)}
        />
      )}
    </>
  );
}
