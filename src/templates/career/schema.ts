import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row: the profile that the résumé and the cover letter share. */
export const careerProfiles = sqliteTable('career_profiles', {
  id: integer().primaryKey(),
  name: text().notNull(),
  contact: text().notNull(),
  experience: text().notNull(),
  education: text().notNull(),
  skills: text().notNull(),
});

export type CareerProfile = Omit<typeof careerProfiles.$inferSelect, 'id'>;
