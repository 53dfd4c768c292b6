import { AppError } from '@/lib/errors';
import type { SqlConnection } from '@/services/sql-driver';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][],
): Promise<void> {
  const execute = (sql: string): Promise<unknown[][]> =>
    connection.execute(sql, []);
  const appliedCount = Number((await execute('pragma user_version'))[0][0]);
  if (appliedCount > migrations.length) {
    throw new AppError('database_too_new');
  }
  // Rebuilding a table drops it, which would cascade to its children with foreign keys on.
  await execute('pragma foreign_keys = off');
  for (let index = appliedCount; index < migrations.length; index++) {
    await execute('begin');
    try {
      for (const statement of migrations[index]) {
        await execute(statement);
      }
      await execute(`pragma user_version = ${index + 1}`);
      await execute('commit');
    } catch (error) {
      await execute('rollback');
      throw error;
    }
  }
  await execute('pragma foreign_keys = on');
}
