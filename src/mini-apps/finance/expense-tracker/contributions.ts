import sum from 'lodash-es/sum';
import type {
  ContributionContext,
  ExportSource,
  SearchSource,
  TodaySource,
} from '@/features/catalog/contributions';
import { formatRelativeDate } from '@/i18n/common';
import { getCurrentFormatters } from '@/i18n/translations';
import { getMonth } from '@/lib/dates';
import { toDecimalText } from '@/lib/money';
import { buildCategories, findCategory } from './categories';
import { EXPORT_HEADER } from './import/statement-layout';
import { translate } from './locales';
import {
  getLedger,
  type Ledger,
  listBudgets,
  listExpenses,
  sumExpenses,
} from './repository';

async function loadLedger({
  database,
  services,
}: ContributionContext): Promise<
  Ledger & { getCategoryName(id: string): string }
> {
  const ledger = await getLedger(database, services.localization.getCurrency());
  const categories = buildCategories(ledger.ownCategories);
  return {
    ...ledger,
    getCategoryName: id => findCategory(categories, id).name,
  };
}

export const searchExpenses: SearchSource = async (context, query, limit) => {
  const { getCategoryName } = await loadLedger(context);
  return (await listExpenses(context.database, { query }, limit)).map(
    expense => ({
      recordId: expense.id,
      title: expense.note || getCategoryName(expense.category),
      detail: formatRelativeDate(expense.date, context.today),
      value:
        (expense.amountMinor < 0 ? '+' : '') +
        getCurrentFormatters().formatMoney(
          Math.abs(expense.amountMinor),
          expense.currency,
        ),
    }),
  );
};

export const todaySource: TodaySource = {
  async listEntries(context) {
    const totalByDate = await sumExpenses(context.database, 'date', {
      month: getMonth(context.today),
    });
    const monthTotal = sum(Object.values(totalByDate));
    if (monthTotal === 0) {
      return [];
    }
    const { currency } = await loadLedger(context);
    const { formatMoney } = getCurrentFormatters();
    return [
      {
        id: 'spending',
        section: 'overview',
        title: translate('spentToday', {
          amount: formatMoney(totalByDate[context.today] ?? 0, currency),
        }),
        subtitle: translate('spentThisMonth', {
          amount: formatMoney(monthTotal, currency),
        }),
      },
    ];
  },
};

export const exportSource: ExportSource = {
  hasRecords: async context => (await loadLedger(context)).hasEntries,
  async listTables(context) {
    const { currency, getCategoryName } = await loadLedger(context);
    const expenseRows = (await listExpenses(context.database, {})).map(
      expense => [
        expense.date,
        toDecimalText(expense.amountMinor, expense.currency),
        expense.currency,
        getCategoryName(expense.category),
        expense.note,
        expense.rate ?? '',
        expense.ledgerAmountMinor === null
          ? ''
          : toDecimalText(expense.ledgerAmountMinor, currency),
      ],
    );
    const budgetRows = (await listBudgets(context.database)).map(budget => [
      budget.month,
      getCategoryName(budget.category),
      toDecimalText(budget.limitMinor, currency),
      currency,
    ]);
    return [
      {
        name: 'expenses',
        rows: [[...EXPORT_HEADER, 'Rate', `In ${currency}`], ...expenseRows],
      },
      ...(budgetRows.length > 0
        ? [
            {
              name: 'budgets',
              rows: [['Month', 'Category', 'Limit', 'Currency'], ...budgetRows],
            },
          ]
        : []),
    ];
  },
};
