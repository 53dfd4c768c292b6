import { count, sql } from 'drizzle-orm';
import memoize from 'lodash-es/memoize';
import type { Database } from '@/db/database';
import { forEachBatch, type TaskControl, yieldControl } from '@/lib/batches';
import { foldText } from '@/lib/text';
import { buildCategories, FALLBACK_CATEGORY_ID } from '../categories';
import { getLedger, pinLedgerCurrency } from '../repository';
import { expenses } from '../schema';
import type { StatementEntry } from './read-statement';

export interface ImportRequest {
  entries: StatementEntry[];
  /** Unique to this import. */
  idPrefix: string;
  createdAt: number;
  deviceCurrency: string;
}

// An imported expense is known by the values that it arrived with, so that editing it causes no duplicate.
const STORED_KEY = sql<string>`coalesce(${expenses.importKey}, ${expenses.date} || '|' || ${expenses.amountMinor} || '|' || ${expenses.currency} || '|' || ${expenses.note})`;

function buildImportKey({
  date,
  amountMinor,
  currency,
  note,
}: StatementEntry): string {
  return `${date}|${amountMinor}|${currency}|${note}`;
}

/** Occurrences are counted: of three identical entries with two stored, one is new. */
export async function listNewEntries(
  database: Database,
  entries: StatementEntry[],
): Promise<StatementEntry[]> {
  const rows = await database
    .select({ key: STORED_KEY, storedCount: count() })
    .from(expenses)
    .groupBy(STORED_KEY);
  const unmatchedCounts = new Map(rows.map(row => [row.key, row.storedCount]));
  return entries.filter(entry => {
    const key = buildImportKey(entry);
    const unmatchedCount = unmatchedCounts.get(key);
    if (unmatchedCount) {
      unmatchedCounts.set(key, unmatchedCount - 1);
    }
    return !unmatchedCount;
  });
}

/** Adds all new entries or, after a cancel or an error, none. Returns how many were added. */
export function importEntries(
  database: Database,
  { entries, idPrefix, createdAt, deviceCurrency }: ImportRequest,
  control: TaskControl = {},
): Promise<number> {
  return database.transaction(async transaction => {
    const ledger = await getLedger(transaction, deviceCurrency);
    await pinLedgerCurrency(transaction, ledger.currency);
    const categories = buildCategories(ledger.ownCategories);
    const getCategoryId = memoize(
      (name: string) =>
        categories.find(category =>
          [category.id, foldText(category.name)].includes(foldText(name)),
        )?.id ?? FALLBACK_CATEGORY_ID,
    );
    const newEntries = await listNewEntries(transaction, entries);
    await forEachBatch(newEntries, control, (batch, startIndex) =>
      transaction.insert(expenses).values(
        batch.map((entry, index) => ({
          id: `${idPrefix}-${startIndex + index}`,
          date: entry.date,
          amountMinor: entry.amountMinor,
          currency: entry.currency,
          ledgerAmountMinor:
            entry.currency === ledger.currency ? entry.amountMinor : null,
          category: getCategoryId(entry.categoryName),
          note: entry.note,
          searchText: foldText(entry.note),
          importKey: buildImportKey(entry),
          createdAt,
        })),
      ),
    );
    await yieldControl(control, 1);
    return newEntries.length;
  });
}
