import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

/** The `ownerId` of notes that belong to no account. */
export const GUEST_OWNER_ID = '';

export const notes = sqliteTable(
  'notes',
  {
    ownerId: text().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    /** A tombstone. It is in the trash for as long as it has a body. */
    deleted: integer({ mode: 'boolean' }).notNull(),
    syncState: text({ enum: ['synced', 'unsent', 'rejected'] }).notNull(),
    /** This device wrote the current version. */
    isLocalVersion: integer({ mode: 'boolean' }).notNull(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    body: text().notNull(),
    searchText: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.id] }),
    index('notes_order').on(
      table.ownerId,
      table.deleted,
      table.updatedAt,
      table.id,
    ),
    index('notes_sync_state').on(table.ownerId, table.syncState),
  ],
);

/** Replaced text. It never leaves the device. */
export const noteHistory = sqliteTable(
  'note_history',
  {
    id: integer().primaryKey(),
    ownerId: text().notNull(),
    noteId: text().notNull(),
    updatedAt: integer().notNull(),
    body: text().notNull(),
  },
  table => [index('note_history_note').on(table.ownerId, table.noteId)],
);

export const noteCursors = sqliteTable('note_cursors', {
  ownerId: text().primaryKey(),
  cursor: text().notNull(),
});

export type StoredNote = typeof notes.$inferSelect;
export type Note = Pick<
  StoredNote,
  'id' | 'body' | 'tags' | 'updatedAt' | 'deleted'
>;
export type NoteContent = Pick<Note, 'body' | 'tags'>;
export type NoteKey = Pick<StoredNote, 'ownerId' | 'id'>;
export type HistoryVersion = typeof noteHistory.$inferSelect;
