import { Images } from 'react-native-nitro-image';
import { isJpeg } from '@/lib/jpeg';
import type { ImageEncoder } from '@/services/image-encoder';

export const imageEncoder: ImageEncoder = {
  async encodeJpeg(bytes, { width, height, quality }) {
    // The decoder takes the size from the file and ignores these two fields.
    const image = await Images.loadFromEncodedImageDataAsync({
      buffer: new Uint8Array(bytes).buffer,
      width,
      height,
      imageFormat: isJpeg(bytes) ? 'jpg' : 'png',
    });
    const resizedImage = await image.resizeAsync(width, height);
    try {
      return new Uint8Array(
        (await resizedImage.toEncodedImageDataAsync('jpg', quality)).buffer,
      );
    } finally {
      // Bitmaps are too large to wait for the garbage collector.
      image.dispose();
      resizedImage.dispose();
    }
  },
};
