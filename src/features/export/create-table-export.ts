import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { ExportSource } from '../catalog/contributions';

/** The export of a mini-app whose records are one table. */
export function createTableExport<Table extends SQLiteTable>(
  table: Table,
  name: string,
  orderColumn: SQLiteColumn,
  header: string[],
  toCells: (row: Table['$inferSelect']) => (string | number)[],
): ExportSource {
  return {
    hasRecords: async ({ database }) =>
      (await database.select().from(table).limit(1)).length > 0,
    async listTables({ database }) {
      const rows = (await database
        .select()
        .from(table)
        .orderBy(orderColumn)) as Table['$inferSelect'][];
      return [
        { name, rows: [header, ...rows.map(row => toCells(row).map(String))] },
      ];
    },
  };
}
