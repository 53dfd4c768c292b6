/** Reads and removes the metadata segments of a JPEG file. */
import { Buffer } from 'buffer';

const EXIF_MARKER = 0xe1;
const IPTC_MARKER = 0xed;
const START_OF_SCAN_MARKER = 0xda;
const ORIENTATION_TAG = 0x0112;

export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xff && bytes[1] === 0xd8;
}

/** The last segment holds the image data. */
function splitSegments(jpeg: Uint8Array): Uint8Array[] {
  const segments = [jpeg.subarray(0, 2)];
  let offset = 2;
  while (
    offset + 4 < jpeg.length &&
    jpeg[offset] === 0xff &&
    jpeg[offset + 1] !== START_OF_SCAN_MARKER
  ) {
    const isFillByte = jpeg[offset + 1] === 0xff;
    const end = isFillByte
      ? offset + 1
      : offset + 2 + jpeg[offset + 2] * 256 + jpeg[offset + 3];
    segments.push(jpeg.subarray(offset, end));
    offset = end;
  }
  return [...segments, jpeg.subarray(offset)];
}

/** Removes Exif, XMP and IPTC data, which hold the orientation and the location. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  return new Uint8Array(
    Buffer.concat(
      splitSegments(jpeg).filter(
        segment => segment[1] !== EXIF_MARKER && segment[1] !== IPTC_MARKER,
      ),
    ),
  );
}

/** Returns the Exif orientation, from 1 (upright) to 8. */
export function readJpegOrientation(jpeg: Uint8Array): number {
  const exif = splitSegments(jpeg).find(
    segment =>
      segment[1] === EXIF_MARKER &&
      String.fromCharCode(...segment.subarray(4, 8)) === 'Exif',
  );
  if (!exif || exif.length < 20) {
    return 1;
  }
  const tiff = new DataView(
    exif.buffer,
    exif.byteOffset + 10,
    exif.length - 10,
  );
  const isLittleEndian = tiff.getUint8(0) === 0x49;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount =
    directoryOffset + 2 <= tiff.byteLength
      ? tiff.getUint16(directoryOffset, isLittleEndian)
      : 0;
  const end = Math.min(tiff.byteLength, directoryOffset + 2 + entryCount * 12);
  for (let offset = directoryOffset + 2; offset + 12 <= end; offset += 12) {
    if (tiff.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      const orientation = tiff.getUint16(offset + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
  }
  return 1;
}
