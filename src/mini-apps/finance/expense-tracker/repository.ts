import {
  and,
  between,
  count,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { type CalendarMonth, getMonthRange } from '@/lib/dates';
import { foldText, matchesQuery } from '@/lib/text';
import { buildCategories, FALLBACK_CATEGORY_ID } from './categories';
import {
  type Budget,
  budgets,
  type Expense,
  expenseCategories,
  expenseLedger,
  expenses,
  type OwnCategory,
} from './schema';

export interface ExpenseFilter {
  month?: CalendarMonth;
  category?: string;
  /** Matches the note or the category's name. */
  query?: string;
}

export interface Ledger {
  currency: string;
  ownCategories: OwnCategory[];
  hasEntries: boolean;
}

/** Totals in minor units. */
export type Totals = Record<string, number>;

const TOTAL_MINOR = sql<number>`sum(${expenses.ledgerAmountMinor})`;

function listOwnCategories(database: Database): Promise<OwnCategory[]> {
  return database
    .select()
    .from(expenseCategories)
    .orderBy(sql`rowid`);
}

export async function getLedger(
  database: Database,
  deviceCurrency: string,
): Promise<Ledger> {
  const [ledger] = await database.select().from(expenseLedger);
  const [expense] = await database
    .select({ id: expenses.id })
    .from(expenses)
    .limit(1);
  const [budget] = await database
    .select()
    .from(budgets)
    .where(sql`${budgets.limitMinor} > 0`)
    .limit(1);
  return {
    currency: ledger?.currency ?? deviceCurrency,
    ownCategories: await listOwnCategories(database),
    hasEntries: !!(expense || budget),
  };
}

async function buildCondition(
  database: Database,
  { month, category, query }: ExpenseFilter,
): Promise<SQL | undefined> {
  const conditions = [
    month ? between(expenses.date, ...getMonthRange(month)) : undefined,
    category ? eq(expenses.category, category) : undefined,
  ];
  if (query) {
    const categories = buildCategories(await listOwnCategories(database));
    const matchingIds = categories
      .filter(({ name }) => matchesQuery(name, query))
      .map(({ id }) => id);
    conditions.push(
      or(
        matchSearchText(expenses.searchText, query),
        inArray(expenses.category, matchingIds),
      ),
    );
  }
  return and(...conditions);
}

/** Newest first. A `limit` of -1 returns all. */
export async function listExpenses(
  database: Database,
  filter: ExpenseFilter,
  limit = -1,
  offset = 0,
): Promise<Expense[]> {
  return database
    .select()
    .from(expenses)
    .where(await buildCondition(database, filter))
    .orderBy(desc(expenses.date), desc(expenses.createdAt), desc(expenses.id))
    .limit(limit)
    .offset(offset);
}

export async function getExpense(
  database: Database,
  id: string,
): Promise<Expense | undefined> {
  return (await database.select().from(expenses).where(eq(expenses.id, id)))[0];
}

async function sumByKey(
  database: Database,
  key: SQL<string>,
  condition: SQL | undefined,
): Promise<Totals> {
  const rows = await database
    .select({ key, totalMinor: TOTAL_MINOR })
    .from(expenses)
    .where(and(condition, gt(expenses.ledgerAmountMinor, 0)))
    .groupBy(key);
  return Object.fromEntries(rows.map(row => [row.key, row.totalMinor]));
}

export async function sumExpenses(
  database: Database,
  groupBy: 'date' | 'category',
  filter: ExpenseFilter,
): Promise<Totals> {
  return sumByKey(
    database,
    sql`${expenses[groupBy]}`,
    await buildCondition(database, filter),
  );
}

export function sumExpensesByMonth(
  database: Database,
  firstMonth: CalendarMonth,
  lastMonth: CalendarMonth,
): Promise<Totals> {
  return sumByKey(
    database,
    sql`substr(${expenses.date}, 1, 7)`,
    between(
      expenses.date,
      getMonthRange(firstMonth)[0],
      getMonthRange(lastMonth)[1],
    ),
  );
}

/** Counts the month's expenses that no total includes yet, because their rate is missing. */
export async function countPendingExpenses(
  database: Database,
  month: CalendarMonth,
): Promise<number> {
  const [{ pendingCount }] = await database
    .select({ pendingCount: count() })
    .from(expenses)
    .where(
      and(
        between(expenses.date, ...getMonthRange(month)),
        isNull(expenses.ledgerAmountMinor),
      ),
    );
  return pendingCount;
}

export async function pinLedgerCurrency(
  database: Database,
  currency: string,
): Promise<void> {
  await database
    .insert(expenseLedger)
    .values({ id: 1, currency })
    .onConflictDoNothing();
}

/** `deviceCurrency` becomes the ledger's when this is its first amount. */
export function saveExpense(
  database: Database,
  expense: Expense,
  deviceCurrency: string,
): Promise<void> {
  const row = { ...expense, searchText: foldText(expense.note) };
  return database.transaction(async transaction => {
    await pinLedgerCurrency(transaction, deviceCurrency);
    await transaction
      .insert(expenses)
      .values(row)
      .onConflictDoUpdate({ target: expenses.id, set: row });
  });
}

export async function deleteExpense(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(expenses).where(eq(expenses.id, id));
}

/** Returns the limit of each category that has a budget in `month`. */
export async function getBudgetLimits(
  database: Database,
  month: CalendarMonth,
): Promise<Totals> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await database
    .select({
      category: budgets.category,
      limitMinor: budgets.limitMinor,
      month: sql`max(${budgets.month})`,
    })
    .from(budgets)
    .where(lte(budgets.month, month))
    .groupBy(budgets.category);
  return Object.fromEntries(
    rows
      .filter(row => row.limitMinor > 0)
      .map(row => [row.category, row.limitMinor]),
  );
}

export function listBudgets(database: Database): Promise<Budget[]> {
  return database.select().from(budgets).orderBy(budgets.month);
}

export function saveBudgets(
  database: Database,
  currency: string,
  changedBudgets: Budget[],
): Promise<void> {
  return database.transaction(async transaction => {
    for (const budget of changedBudgets) {
      await pinLedgerCurrency(transaction, currency);
      await transaction
        .insert(budgets)
        .values(budget)
        .onConflictDoUpdate({
          target: [budgets.category, budgets.month],
          set: budget,
        });
    }
  });
}

export async function saveCategory(
  database: Database,
  category: OwnCategory,
): Promise<void> {
  await database
    .insert(expenseCategories)
    .values(category)
    .onConflictDoUpdate({ target: expenseCategories.id, set: category });
}

/** The category's expenses move to "Other". */
export function deleteCategory(database: Database, id: string): Promise<void> {
  return database.transaction(async transaction => {
    await transaction
      .update(expenses)
      .set({ category: FALLBACK_CATEGORY_ID })
      .where(eq(expenses.category, id));
    await transaction.delete(budgets).where(eq(budgets.category, id));
    await transaction
      .delete(expenseCategories)
      .where(eq(expenseCategories.id, id));
  });
}
