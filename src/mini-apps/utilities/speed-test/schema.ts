import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const speedResults = sqliteTable('speed_results', {
  id: text().primaryKey(),
  pingMs: real().notNull(),
  jitterMs: real().notNull(),
  downloadMbps: real().notNull(),
  uploadMbps: real().notNull(),
  testedAt: integer().notNull(),
});

export type SpeedResult = typeof speedResults.$inferSelect;
