import { moveFile } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from './file-picker';

jest.mock('./cryptography', () => ({
  cryptography: { generateUuid: () => 'id' },
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  stat: async () => ({ size: 3 }),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///cache/a%20b.pdf' },
  ]),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { allFiles: '*/*' },
}));

beforeEach(() => jest.clearAllMocks());

it('returns no file when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFiles()).toEqual([]);
});

it('refuses an oversized file before copying it', async () => {
  pick.mockResolvedValue([{ uri: 'content://a', size: 11 }]);
  await expect(filePicker.pickFiles({ maxBytes: 10 })).rejects.toThrow(
    'file_too_large',
  );
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('keeps the copy inside the temporary directory, whatever its name', async () => {
  pick.mockResolvedValue([{ uri: 'content://a', name: '../a b.pdf' }]);
  await filePicker.pickFiles();
  expect(moveFile).toHaveBeenCalledWith(
    '/cache/a b.pdf',
    '/cache/temporary/id/__a b.pdf',
  );
});
