import ChartPie from 'lucide-react-native/icons/chart-pie';
import FileUp from 'lucide-react-native/icons/file-up';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';
import Target from 'lucide-react-native/icons/target';
import X from 'lucide-react-native/icons/x';
import React, { useState } from 'react';
import { AddButton } from '@/components/AddButton';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chips';
import { EmptyState, NoMatchesState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconCircle } from '@/components/IconCircle';
import { SearchField } from '@/components/SearchField';
import { SwipeToDeleteRow } from '@/components/SwipeToDeleteRow';
import {
  getMiniAppColor,
  useCurrentMiniApp,
  useOnOpen,
} from '@/features/catalog/catalog-context';
import { MiniAppScreen } from '@/features/catalog/MiniAppScreen';
import { useExportAction } from '@/features/export/use-export-action';
import { formatRelativeDate, useCommonTranslate } from '@/i18n/common';
import { useFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { useToday } from '@/services/use-today';
import { TrackerEmptyState } from '@/templates/tracker/TrackerEmptyState';
import { TrackerList } from '@/templates/tracker/TrackerList';
import { expenseApi } from '../api';
import { findCategory } from '../categories';
import { ExpenseAmount } from '../components/ExpenseAmount';
import { MonthCard } from '../components/MonthCard';
import { useDeleteExpense } from '../hooks/use-delete-expense';
import { useLedger } from '../ledger-context';
import { useTranslate } from '../locales';
import type { ExpenseScreenProps } from '../routes';
import type { Expense } from '../schema';

export function ExpenseListScreen({
  navigation,
  route,
}: ExpenseScreenProps<'ExpenseList'>): React.JSX.Element {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const { formatMoney } = useFormatters();
  const miniApp = useCurrentMiniApp();
  const today = useToday();
  const { currency, categories, hasEntries } = useLedger();
  const deleteExpense = useDeleteExpense();
  const exportAction = useExportAction(miniApp);
  const [getExpense] = expenseApi.useLazyGetExpenseQuery();
  const month = route.params?.month ?? getMonth(today);
  const [selectedCategoryId, setSelectedCategoryId] = useState('');
  // Null while the search field is closed. A search covers all months.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  const category = categories.find(({ id }) => id === selectedCategoryId)?.id;
  const filter = isSearching
    ? { category, query: searchText.trim() }
    : { category, month };
  const expenses = expenseApi.useListExpensesInfiniteQuery(filter);
  const { data: totalByDate } = expenseApi.useSumExpensesByDateQuery(filter);

  const openForm = (expense?: Partial<Expense>): void =>
    navigation.navigate('ExpenseForm', { expense });
  const openBudgets = (): void =>
    navigation.navigate('ExpenseBudgets', { month });
  const openInsights = (): void =>
    navigation.navigate('ExpenseInsights', { month });
  const openImport = (): void => navigation.navigate('ExpenseImport');

  useOnOpen(async ({ recordId, content }) => {
    // Sent content is awaited too: the stack drops a navigation made while it is mounting.
    const expense = await (recordId
      ? getExpense(recordId).then(({ data }) => data)
      : content?.type === 'expense' && content);
    if (expense) {
      openForm(expense);
    }
  });

  const menu = [
    { label: t('budgets'), icon: Target, onPress: openBudgets },
    { label: t('insights'), icon: ChartPie, onPress: openInsights },
    {
      label: t('ownCategories'),
      icon: Tags,
      onPress: () => navigation.navigate('ExpenseCategories'),
    },
    { label: t('importCsv'), icon: FileUp, onPress: openImport },
    exportAction,
  ];

  if (!hasEntries) {
    return (
      <MiniAppScreen menu={menu}>
        <TrackerEmptyState message={t('emptyMessage')} onAdd={openForm}>
          <Button
            variant="plain"
            label={t('setBudget')}
            onPress={openBudgets}
          />
          <Button variant="plain" label={t('importCsv')} onPress={openImport} />
        </TrackerEmptyState>
      </MiniAppScreen>
    );
  }

  const renderRow = (expense: Expense): React.JSX.Element => {
    const { name, icon, color } = findCategory(categories, expense.category);
    return (
      <SwipeToDeleteRow
        leading={<IconCircle icon={icon} color={color} />}
        title={expense.note || name}
        subtitle={expense.note && name}
        trailing={<ExpenseAmount {...expense} />}
        onPress={() => openForm(expense)}
        onDelete={() => deleteExpense(expense)}
      />
    );
  };

  return (
    <MiniAppScreen
      isScrollable={false}
      menu={menu}
      actions={
        <IconButton
          icon={isSearching ? X : Search}
          label={tCommon(isSearching ? 'close' : 'search')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
    >
      <TrackerList
        query={expenses}
        header={
          <>
            {isSearching ? (
              <SearchField
                label={t('search')}
                value={searchText}
                onChange={setSearchText}
                autoFocus
              />
            ) : (
              <MonthCard
                month={month}
                onChangeMonth={newMonth =>
                  navigation.setParams({ month: newMonth })
                }
                onEditBudgets={openBudgets}
                onShowInsights={openInsights}
              />
            )}
            <ChipGroup
              label={t('category')}
              options={[
                { value: '', label: tCommon('all') },
                ...categories.map(({ id, name }) => ({
                  value: id,
                  label: name,
                })),
              ]}
              value={category ?? ''}
              onChange={setSelectedCategoryId}
            />
          </>
        }
        getSection={({ date }) => ({
          title: formatRelativeDate(date, today),
          trailing: totalByDate?.[date]
            ? formatMoney(totalByDate[date], currency)
            : undefined,
        })}
        renderRow={renderRow}
        emptyState={
          isSearching || category ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon={miniApp.icon}
              color={getMiniAppColor(miniApp)}
              title={t('emptyMonth')}
            />
          )
        }
      />
      <AddButton onPress={() => openForm({ category })} />
    </MiniAppScreen>
  );
}
