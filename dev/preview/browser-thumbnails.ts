import type { Thumbnails } from '@/services/thumbnails';

export const browserThumbnails: Thumbnails = {
  async createThumbnail({ uri }, sizePx) {
    const image = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = sizePx / Math.min(image.width, image.height);
    const canvas = new OffscreenCanvas(
      image.width * scale,
      image.height * scale,
    );
    canvas
      .getContext('2d')!
      .drawImage(image, 0, 0, canvas.width, canvas.height);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
