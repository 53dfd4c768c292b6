import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const vaultFiles = sqliteTable('vault_files', {
  id: text().primaryKey(),
  /** The name, type and size, encrypted under the vault key. */
  name: text().notNull(),
  localPath: text().notNull(),
  addedAt: integer().notNull(),
});
