import { loadImage } from 'react-native-nitro-image';
import type { Thumbnails } from '@/services/thumbnails';
import { toPath } from './file-system';

const JPEG_QUALITY = 75;

export const thumbnails: Thumbnails = {
  async createThumbnail({ uri }, sizePx) {
    const image = await loadImage({ filePath: toPath(uri) });
    const scale = sizePx / Math.min(image.width, image.height);
    const thumbnail = await image.resizeAsync(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    const { buffer } = await thumbnail.toEncodedImageDataAsync(
      'jpg',
      JPEG_QUALITY,
    );
    return new Uint8Array(buffer);
  },
};
