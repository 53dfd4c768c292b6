import { loadImage } from 'react-native-nitro-image';
import { thumbnails } from './thumbnails';

jest.mock('react-native-nitro-image', () => ({ loadImage: jest.fn() }));
jest.mock('./file-system', () => ({ toPath: uri => uri }));

it('scales the shorter side to sizePx', async () => {
  const resizeAsync = jest.fn(async () => ({
    toEncodedImageDataAsync: async () => ({ buffer: new ArrayBuffer(1) }),
  }));
  loadImage.mockResolvedValue({ width: 4000, height: 3000, resizeAsync });
  await thumbnails.createThumbnail({ uri: '/photo.jpg' }, 300);
  expect(resizeAsync).toHaveBeenCalledWith(400, 300);
});
