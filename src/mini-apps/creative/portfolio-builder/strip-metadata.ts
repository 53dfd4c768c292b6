/** Removes what a photo says about its location and camera, since the page embeds the file itself. */
import { Buffer } from 'buffer';

const PNG_SIGNATURE = '89504e470d0a1a0a';
const PNG_METADATA_CHUNKS = ['eXIf', 'iTXt', 'tEXt', 'zTXt'];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = Buffer.from('ffd9', 'hex');
// APP1 (Exif and XMP), APP13 (IPTC) and comments.
const JPEG_METADATA_MARKERS = [0xe1, 0xed, 0xfe];
const ORIENTATION_TAG = 0x0112;

/** Returns an APP1 segment with only the orientation of `segment`, or no bytes. */
function extractOrientation(segment: Buffer): Uint8Array {
  if (segment.toString('latin1', 4, 8) === 'Exif') {
    const tiff = new DataView(
      segment.buffer,
      segment.byteOffset + 10,
      segment.length - 10,
    );
    const isLittleEndian = tiff.getUint8(0) === 0x49;
    const directoryOffset = tiff.getUint32(4, isLittleEndian);
    for (
      let index = 0;
      index < tiff.getUint16(directoryOffset, isLittleEndian);
      index++
    ) {
      const entryOffset = directoryOffset + 2 + index * 12;
      if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
        // A big-endian TIFF directory with one entry, whose value is at byte 28.
        const output = Buffer.from(
          'ffe100224578696600004d4d002a00000008000101120003000000010000000000000000',
          'hex',
        );
        output.writeUInt16BE(
          tiff.getUint16(entryOffset + 8, isLittleEndian),
          28,
        );
        return output;
      }
    }
  }
  return new Uint8Array();
}

function stripJpeg(file: Buffer): Uint8Array {
  const parts: Uint8Array[] = [file.slice(0, 2)];
  let offset = 2;
  while (file.readUInt8(offset + 1) !== JPEG_START_OF_SCAN) {
    const segment = file.slice(
      offset,
      offset + 2 + file.readUInt16BE(offset + 2),
    );
    parts.push(
      JPEG_METADATA_MARKERS.includes(segment[1])
        ? extractOrientation(segment)
        : segment,
    );
    offset += segment.length;
  }
  // A motion photo appends a video after the image.
  const endOffset = file.indexOf(JPEG_END_OF_IMAGE, offset);
  return Buffer.concat([
    ...parts,
    file.slice(offset, endOffset < 0 ? undefined : endOffset + 2),
  ]);
}

function stripPng(file: Buffer): Uint8Array {
  const parts = [file.slice(0, 8)];
  for (let offset = 8, type = ''; type !== 'IEND'; ) {
    const chunk = file.slice(offset, offset + 12 + file.readUInt32BE(offset));
    type = chunk.toString('latin1', 4, 8);
    if (!PNG_METADATA_CHUNKS.includes(type)) {
      parts.push(chunk);
    }
    offset += chunk.length;
  }
  return Buffer.concat(parts);
}

/** Returns null unless `bytes` are a well-formed JPEG or PNG file. */
export function stripMetadata(
  bytes: Uint8Array,
): { bytes: Uint8Array; mimeType: string } | null {
  const file = Buffer.from(bytes);
  const signature = file.toString('hex', 0, 8);
  try {
    if (signature.startsWith('ffd8ff')) {
      return { bytes: stripJpeg(file), mimeType: 'image/jpeg' };
    }
    return signature === PNG_SIGNATURE
      ? { bytes: stripPng(file), mimeType: 'image/png' }
      : null;
  } catch (error) {
    // An offset in the file points past its end.
    if ((error as Error).name === 'RangeError') {
      return null;
    }
    throw error;
  }
}
