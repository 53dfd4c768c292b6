import { mkdir } from '@dr.pogodin/react-native-fs';
import { isSQLCipher } from '@op-engineering/op-sqlite';
import { sqlDriver } from './sql-driver';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  LibraryDirectoryPath: '/Library',
  mkdir: jest.fn(),
}));
jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(),
}));

it('refuses to create an unencrypted database', async () => {
  isSQLCipher.mockReturnValueOnce(false);
  await expect(sqlDriver.openDatabase('key')).rejects.toThrow('SQLCipher');
});

it("excludes the database's directory from backups", async () => {
  await sqlDriver.openDatabase('key');
  expect(mkdir).toHaveBeenCalledWith('/Library/database', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
