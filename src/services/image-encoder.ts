import type { EncodeJpeg } from '@/lib/pdf/compress-pdf';

export interface ImageEncoder {
  encodeJpeg: EncodeJpeg;
}
