import type { ImageEncoder } from '@/services/image-encoder';

export const browserImageEncoder: ImageEncoder = {
  async encodeJpeg(bytes, { width, height, quality }) {
    const bitmap = await createImageBitmap(new Blob([bytes as BlobPart]), {
      resizeWidth: width,
      resizeHeight: height,
      resizeQuality: 'high',
    });
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0);
    const blob = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: quality / 100,
    });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
