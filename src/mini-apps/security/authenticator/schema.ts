import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const totpAccounts = sqliteTable('totp_accounts', {
  id: text().primaryKey(),
  issuer: text().notNull(),
  label: text().notNull(),
  /** The key of the secret inside the one keychain item that holds them all. */
  secretRef: text().notNull(),
  algorithm: text({ enum: ['SHA1', 'SHA256', 'SHA512'] }).notNull(),
  digits: integer().notNull(),
  period: integer().notNull(),
  /** Set for a counter-based (HOTP) account, which ignores `period`. */
  counter: integer(),
});

export type TotpAccount = typeof totpAccounts.$inferSelect;
