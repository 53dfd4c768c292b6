import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open, type Scalar } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/services/sql-driver';

// Android has no Library directory; its documents directory is private to the app.
const DATABASE_DIRECTORY = `${
  LibraryDirectoryPath || DocumentDirectoryPath
}/database`;
const DATABASE_NAME = 'sundry.db';

export const sqlDriver: SqlDriver = {
  hasDatabase: () => exists(`${DATABASE_DIRECTORY}/${DATABASE_NAME}`),
  async openDatabase(encryptionKey) {
    if (!isSQLCipher()) {
      throw new Error(
        'op-sqlite was built without SQLCipher; check "op-sqlite" in package.json.',
      );
    }
    // The key does not travel with a backup, so the file must not either.
    await mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    const connection = open({
      name: DATABASE_NAME,
      location: DATABASE_DIRECTORY,
      encryptionKey,
    });
    return {
      execute: async (sql, parameters) =>
        (await connection.executeRaw(sql, parameters as Scalar[])).rawRows,
      close: () => connection.close(),
    };
  },
  async archiveDatabase(suffix) {
    if (await exists(DATABASE_DIRECTORY)) {
      await moveFile(DATABASE_DIRECTORY, `${DATABASE_DIRECTORY}-${suffix}`);
    }
  },
};
