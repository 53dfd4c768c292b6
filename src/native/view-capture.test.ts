import { moveFile } from '@dr.pogodin/react-native-fs';
import { viewCapture } from './view-capture';

jest.mock('@dr.pogodin/react-native-fs', () => ({ moveFile: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => '/cache/shot.png',
}));
jest.mock('./file-system', () => ({
  createTemporaryPath: async name => `/temporary/${name}`,
  describeFile: jest.fn(),
  toPath: uri => uri,
}));

it('moves the capture into the directory that is cleared at launch', async () => {
  await viewCapture.captureView({}, 'page.png');
  expect(moveFile).toHaveBeenCalledWith(
    '/cache/shot.png',
    '/temporary/page.png',
  );
});
