import { sql } from 'drizzle-orm';
import { createTestServices } from '../../dev/testing/create-test-services';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';
import { openDatabase } from './open-database';

const CREATE_TABLE = ['create table items (name text)'];

function openConnection() {
  return createTestServices().sqlDriver.openDatabase();
}

it("keeps a write that arrives during another caller's failing transaction", async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);
  const database = createDatabase(connection);
  const failingTransaction = database.transaction(async transaction => {
    await transaction.run(sql`insert into items values ('rolled back')`);
    throw new Error('failure');
  });
  await Promise.allSettled([
    failingTransaction,
    database.run(sql`insert into items values ('kept')`),
  ]);
  expect(await database.values(sql`select name from items`)).toEqual([
    ['kept'],
  ]);
});

it('leaves no trace of a failed migration', async () => {
  const connection = await openConnection();
  await expect(
    migrateDatabase(connection, [[...CREATE_TABLE, 'not sql']]),
  ).rejects.toThrow();
  expect(
    await connection.execute('select name from sqlite_master', []),
  ).toEqual([]);
});

it('refuses a database of a newer release', async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_TABLE]);
  await expect(migrateDatabase(connection, [])).rejects.toThrow(
    'database_too_new',
  );
});

it('does not replace the key after a keychain read error', async () => {
  const services = createTestServices();
  await openDatabase(services);
  const storedItems = new Map(services.storage.items);
  services.secretStore.getSecret = () => Promise.reject(new Error('locked'));
  await expect(openDatabase(services)).rejects.toThrow('locked');
  expect(services.storage.items).toEqual(storedItems);
});
