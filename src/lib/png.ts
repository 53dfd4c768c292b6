/** Writes PNG files. */
import { Buffer } from 'buffer';
import { zlibSync } from 'fflate';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const CRC_TABLE = Array.from({ length: 256 }, (_, byte) =>
  computeCrcEntry(byte),
);

function computeCrcEntry(byte: number): number {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  }
  return crc;
}

function computeCrc(bytes: Uint8Array): number {
  return (
    ~bytes.reduce(
      (crc, byte) => CRC_TABLE[(crc ^ byte) & 0xff] ^ (crc >>> 8),
      -1,
    ) >>> 0
  );
}

function createChunk(type: string, data: Uint8Array): Buffer {
  const chunk = Buffer.alloc(data.length + 12);
  chunk.writeUInt32BE(data.length, 0);
  chunk.write(type, 4, 'latin1');
  chunk.set(data, 8);
  chunk.writeUInt32BE(computeCrc(chunk.subarray(4, -4)), data.length + 8);
  return chunk;
}

export interface PngLayout {
  width: number;
  height: number;
  channelCount: 1 | 3;
}

/** `scanlines` is the zlib stream of 8-bit rows that each start with a filter byte. */
export function wrapPngScanlines(
  scanlines: Uint8Array,
  { width, height, channelCount }: PngLayout,
): Uint8Array {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.set([8, channelCount === 3 ? 2 : 0], 8);
  return Buffer.concat([
    SIGNATURE,
    createChunk('IHDR', header),
    createChunk('IDAT', scanlines),
    createChunk('IEND', new Uint8Array()),
  ]);
}

export function encodePng(
  pixels: Uint8Array,
  layout: PngLayout,
  level: 0 | 1 = 1,
): Uint8Array {
  const rowLength = layout.width * layout.channelCount;
  const scanlines = new Uint8Array((rowLength + 1) * layout.height);
  for (let rowIndex = 0; rowIndex < layout.height; rowIndex++) {
    scanlines.set(
      pixels.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength),
      rowIndex * (rowLength + 1) + 1,
    );
  }
  return wrapPngScanlines(zlibSync(scanlines, { level }), layout);
}
