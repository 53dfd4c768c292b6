import type { LocalFile } from './files';

export interface ScannedCode {
  /** Such as `qr-code`, `ean-13`, `upc-a` or `code-128`. */
  format: string;
  text: string;
}

export interface CodeReader {
  /** Returns the QR codes and barcodes in a photo. */
  readCodes(image: LocalFile): Promise<ScannedCode[]>;
}
