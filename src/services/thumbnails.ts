import type { LocalFile } from './files';

export interface Thumbnails {
  /** Returns a JPEG whose shorter side is `sizePx`, without writing to disk. Rejects when `image` cannot be decoded. */
  createThumbnail(image: LocalFile, sizePx: number): Promise<Uint8Array>;
}
