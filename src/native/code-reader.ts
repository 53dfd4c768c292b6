import { loadImage } from 'react-native-nitro-image';
import {
  type Barcode,
  createBarcodeScanner,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { CodeReader, ScannedCode } from '@/services/code-reader';
import { toPath } from './file-system';

export const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

export function toScannedCodes(barcodes: Barcode[]): ScannedCode[] {
  return barcodes.flatMap(({ format, rawValue }) =>
    rawValue ? [{ format, text: rawValue }] : [],
  );
}

export const codeReader: CodeReader = {
  async readCodes(file) {
    const image = await loadImage({ filePath: toPath(file.uri) });
    return toScannedCodes(
      await createBarcodeScanner({
        barcodeFormats: BARCODE_FORMATS,
      }).scanCodesInImageAsync(image),
    );
  },
};
