import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const credentials = sqliteTable('credentials', {
  id: text().primaryKey(),
  title: text().notNull(),
  site: text().notNull(),
  username: text().notNull(),
  /** The keychain item with the password, the previous password and the notes. */
  secretRef: text().notNull(),
  /** An HMAC of the password under a keychain key. It reveals reuse without a keychain read. */
  fingerprint: text().notNull(),
  isWeak: integer({ mode: 'boolean' }).notNull(),
  updatedAt: integer().notNull(),
});

export type Credential = typeof credentials.$inferSelect;

export interface CredentialSecret {
  password: string;
  previousPassword?: string;
  notes: string;
}

export type CredentialInput = Pick<Credential, 'title' | 'site' | 'username'> &
  CredentialSecret;
