import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import type { Services } from '@/services/services';
import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';
import migrations from './migrations/statements.json';

const KEY_SECRET_NAME = 'database-key';

/** A key is created only when there is neither a key nor a file; a read error never replaces it. */
async function getOrCreateKey({
  secretStore,
  sqlDriver,
  cryptography,
}: Services): Promise<string> {
  const storedKey = await secretStore.getSecret(KEY_SECRET_NAME);
  if (storedKey) {
    return storedKey;
  }
  if (await sqlDriver.hasDatabase()) {
    throw new AppError('database_key_missing');
  }
  const key = Buffer.from(cryptography.generateRandomBytes(32)).toString('hex');
  await secretStore.setSecret(KEY_SECRET_NAME, key);
  return key;
}

export async function openDatabase(services: Services): Promise<Database> {
  const connection = await services.sqlDriver.openDatabase(
    await getOrCreateKey(services),
  );
  try {
    await migrateDatabase(connection, migrations);
  } catch (error) {
    connection.close();
    throw error;
  }
  return createDatabase(connection);
}
