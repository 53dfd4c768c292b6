import { desc } from 'drizzle-orm';
import { matchSearchText } from '@/db/search-index';
import type { SearchSource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { formatRelativeDate } from '@/i18n/common';
import { journalEntries } from './schema';

export const exportSource = createTableExport(
  journalEntries,
  'journal',
  journalEntries.date,
  ['Date', 'Mood', 'Text', 'Insight'],
  entry => [entry.date, entry.mood, entry.text, entry.aiInsight ?? ''],
);

export const searchEntries: SearchSource = async (
  { database, today },
  query,
  limit,
) =>
  (
    await database
      .select()
      .from(journalEntries)
      .where(matchSearchText(journalEntries.searchText, query))
      .orderBy(desc(journalEntries.date))
      .limit(limit)
  ).map(({ id, text, date }) => ({
    recordId: id,
    title: text.slice(0, 80),
    detail: formatRelativeDate(date, today),
  }));
