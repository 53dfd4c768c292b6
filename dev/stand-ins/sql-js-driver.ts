import type { BindParams, Database, SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlDriver } from '@/services/sql-driver';

export interface DatabaseFile {
  read(): Promise<Uint8Array | undefined>;
  write(bytes: Uint8Array | undefined): Promise<void>;
}

/** export() reopens the database, which resets the foreign_keys pragma. */
function exportDatabase(database: Database): Uint8Array {
  const [[foreignKeys]] = database.exec('pragma foreign_keys')[0].values;
  const bytes = database.export();
  database.run(`pragma foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** Real, unencrypted SQLite. With a `file`, each committed write is saved before it resolves. */
export class SqlJsDriver implements SqlDriver {
  private database?: Database;

  constructor(
    private readonly sqlJs: Promise<SqlJsStatic>,
    private readonly file?: DatabaseFile,
  ) {}

  async hasDatabase(): Promise<boolean> {
    return !!(this.database ?? (await this.file?.read()));
  }

  async openDatabase(): Promise<SqlConnection> {
    const database = (this.database ??= new (await this.sqlJs).Database(
      await this.file?.read(),
    ));
    let isInTransaction = false;
    return {
      execute: async (sql, parameters) => {
        const rows =
          database.exec(sql, parameters as BindParams)[0]?.values ?? [];
        isInTransaction =
          /^begin/.test(sql) ||
          (isInTransaction && !/^(commit|rollback)$/.test(sql));
        if (
          this.file &&
          !isInTransaction &&
          /^(insert|update|delete|commit)/i.test(sql)
        ) {
          await this.file.write(exportDatabase(database));
        }
        return rows;
      },
      close: () => undefined,
    };
  }

  async archiveDatabase(): Promise<void> {
    this.database = undefined;
    await this.file?.write(undefined);
  }
}
