import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const medicalRecords = sqliteTable(
  'medical_records',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    date: text().notNull() /** The stored file's path. */,
    fileKey: text().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    encryptionKey: text().notNull(),
    searchText: text().notNull(),
  },
  table => [index('medical_records_order').on(table.date, table.id)],
);

export type MedicalRecord = typeof medicalRecords.$inferSelect;
