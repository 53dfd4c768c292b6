import { unlink } from '@dr.pogodin/react-native-fs';
import { removeTemporaryFiles } from './file-system';

jest.mock('./cryptography', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/cache',
  readDir: async () =>
    ['temporary', '7B0C1D52-0000-4000-8000-000000000001', 'http-cache'].map(
      name => ({ name, path: name }),
    ),
  exists: async () => true,
  unlink: jest.fn(),
}));

it("removes a picker's leftover copy at launch, and no other cache", async () => {
  await removeTemporaryFiles();
  expect(unlink.mock.calls.flat()).toEqual([
    'temporary',
    '7B0C1D52-0000-4000-8000-000000000001',
  ]);
});
