/** The search index: each searchable table keeps its text, folded by `foldText`, in a column. */
import { and, type Column, type SQL, sql } from 'drizzle-orm';
import { splitSearchTerms } from '@/lib/text';

/** Each term of `query` must occur as a substring. A blank query gives no condition. */
export function matchSearchText(
  column: Column,
  query: string,
): SQL | undefined {
  return and(
    ...splitSearchTerms(query).map(term => sql`instr(${column}, ${term}) > 0`),
  );
}
