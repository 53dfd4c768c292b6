import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';
import { isJpeg } from '@/lib/jpeg';
import type { ImageEncoder } from '@/services/image-encoder';

/** For Node. It scales by averaging, and writes JPEG without chroma subsampling. */
export const jsImageEncoder: ImageEncoder = {
  async encodeJpeg(bytes, { width, height, quality }) {
    const source = isJpeg(bytes)
      ? decode(bytes, { maxMemoryUsageInMB: 2048 })
      : PNG.sync.read(Buffer.from(bytes));
    const sums = new Uint32Array(width * height * 4);
    const counts = new Uint32Array(width * height);
    for (let y = 0; y < source.height; y++) {
      for (let x = 0; x < source.width; x++) {
        const pixelIndex =
          Math.floor((y * height) / source.height) * width +
          Math.floor((x * width) / source.width);
        counts[pixelIndex]++;
        for (let channel = 0; channel < 4; channel++) {
          sums[pixelIndex * 4 + channel] +=
            source.data[(y * source.width + x) * 4 + channel];
        }
      }
    }
    const data = Uint8Array.from(
      sums,
      (sum, index) => sum / counts[Math.floor(index / 4)],
    );
    return encode({ data, width, height }, quality).data;
  },
};
