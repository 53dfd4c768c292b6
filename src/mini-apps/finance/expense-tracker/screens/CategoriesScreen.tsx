import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import Trash from 'lucide-react-native/icons/trash-2';
import React, { useState } from 'react';
import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useShowError } from '@/components/Toast';
import { useCommonTranslate } from '@/i18n/common';
import { CATEGORY_COLORS } from '@/theme/tokens';
import { expenseApi } from '../api';
import { CategorySheet } from '../components/CategorySheet';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { OwnCategory } from '../schema';

export function CategoriesScreen(): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const showError = useShowError();
  const ownCategories = useLedger().categories.filter(category => category.own);
  const [deleteCategory] = expenseApi.useDeleteExpenseCategoryMutation();
  const [editor, setEditor] = useState<{ category?: OwnCategory }>();
  const [categoryToDelete, setCategoryToDelete] = useState<OwnCategory>();

  return (
    <Screen
      title={t('ownCategories')}
      footer={
        <Button
          icon={Plus}
          label={t('newCategory')}
          onPress={() => setEditor({})}
        />
      }
    >
      {ownCategories.length === 0 ? (
        <EmptyState
          icon={Tags}
          color={CATEGORY_COLORS.finance}
          title={t('noOwnCategories')}
          message={t('noOwnCategoriesHint')}
        />
      ) : (
        <RowGroup>
          {ownCategories.map(({ id, name, icon, color, own }) => (
            <ListRow
              key={id}
              leading={<IconCircle icon={icon} color={color} />}
              title={name}
              onPress={() => setEditor({ category: own })}
              control={
                <IconButton
                  icon={Trash}
                  tone="danger"
                  label={t('deleteCategory', { name })}
                  onPress={() => setCategoryToDelete(own)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {editor && (
        <CategorySheet
          category={editor.category}
          onClose={() => setEditor(undefined)}
        />
      )}
      {categoryToDelete && (
        <ConfirmSheet
          isOpen
          title={t('deleteCategory', { name: categoryToDelete.name })}
          message={t('deleteCategoryMessage')}
          confirmLabel={tCommon('delete')}
          onConfirm={() =>
            deleteCategory(categoryToDelete.id).unwrap().catch(showError)
          }
          onClose={() => setCategoryToDelete(undefined)}
        />
      )}
    </Screen>
  );
}
