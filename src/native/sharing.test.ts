import Share from 'react-native-share';
import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./file-system', () => ({ getShareableUri: async file => file.uri }));

it.each([
  ['image/png', 'image/png'],
  ['application/pdf', '*/*'],
])('shares image/png and %s as %s', async (mimeType, expectedType) => {
  await sharing.shareFiles([
    { uri: 'file:///a', mimeType: 'image/png' },
    { uri: 'file:///b', mimeType },
  ]);
  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///a', 'file:///b'],
    type: expectedType,
    failOnCancel: false,
  });
});
