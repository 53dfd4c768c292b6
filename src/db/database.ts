/** Drizzle over one connection. A queue keeps other callers' statements out of a transaction. */
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqlConnection } from '@/services/sql-driver';

/** The database or an open transaction. Inside `transaction`, awaiting the outer database deadlocks. */
export type Database = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

function createDrizzle(execute: SqlConnection['execute']): Database {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await execute(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    // drizzle reads `casing` only from the third parameter; the second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

export function createDatabase(connection: SqlConnection): Database {
  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const unqueued = createDrizzle((sql, parameters) =>
    connection.execute(sql, parameters),
  );
  const database = createDrizzle((sql, parameters) =>
    enqueue(() => connection.execute(sql, parameters)),
  );
  database.transaction = (callback, config) =>
    enqueue(() => unqueued.transaction(callback, config));
  return database;
}
