import { Buffer } from 'buffer';
import { type TaskControl, yieldControl } from '@/lib/batches';
import { AppError } from '@/lib/errors';
import { countUtf8Bytes } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';

export type FileServices = Pick<Services, 'cryptography' | 'fileSystem'>;

export interface FileHeader {
  name: string;
  mimeType: string;
  sizeBytes: number;
  /** Hexadecimal. */
  sha256: string;
}

export interface ReceivedFile {
  file: LocalFile;
  sha256: string;
}

const MAX_NAME_BYTES = 200;
const HASH_CHUNK_BYTES = 512 * 1024;

/** Returns one path segment, without control characters or the direction marks that can disguise an extension. */
export function sanitizeFileName(name: string): string {
  const segment = name
    .split(/[/\\]/)
    .pop()!
    .replace(
      /[\p{Cc}\p{Cs}\u200e\u200f\u202a-\u202e\u2066-\u2069:*?"<>|]/gu,
      '',
    )
    .replace(/^[.\s]+|[.\s]+$/g, '');
  const characters = [...segment].slice(-MAX_NAME_BYTES);
  // Shortened from the start, so that the extension stays.
  while (countUtf8Bytes(characters.join('')) > MAX_NAME_BYTES) {
    characters.shift();
  }
  return characters.join('') || 'file';
}

export async function forEachChunk(
  { fileSystem }: FileServices,
  file: LocalFile,
  chunkBytes: number,
  processChunk: (bytes: Uint8Array, endOffset: number) => Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < file.sizeBytes; offset += chunkBytes) {
    const length = Math.min(chunkBytes, file.sizeBytes - offset);
    await processChunk(
      await fileSystem.readBytes(file, { offset, length }),
      offset + length,
    );
  }
}

export async function createFileHeader(
  services: FileServices,
  file: LocalFile,
  control: TaskControl = {},
): Promise<FileHeader> {
  const hasher = services.cryptography.createHasher('sha256');
  await forEachChunk(services, file, HASH_CHUNK_BYTES, (bytes, endOffset) => {
    hasher.update(bytes);
    return yieldControl(control, endOffset / file.sizeBytes);
  });
  return {
    name: sanitizeFileName(file.name),
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
    sha256: Buffer.from(hasher.digest()).toString('hex'),
  };
}

function parseJson(
  bytes: Uint8Array,
): Partial<Record<keyof FileHeader, unknown>> {
  try {
    return JSON.parse(Buffer.from(bytes).toString()) ?? {};
  } catch {
    return {};
  }
}

/** Reads a header that another device sent. Throws `corrupt` when it is malformed or exceeds `maxBytes`. */
export function parseFileHeader(
  bytes: Uint8Array,
  maxBytes: number,
): FileHeader {
  const { name, mimeType, sizeBytes, sha256 } = parseJson(bytes);
  if (
    typeof name !== 'string' ||
    typeof sha256 !== 'string' ||
    typeof sizeBytes !== 'number' ||
    sizeBytes < 0 ||
    sizeBytes > maxBytes
  ) {
    throw new AppError('corrupt');
  }
  const isMimeType =
    typeof mimeType === 'string' && /^[\w.+-]+\/[\w.+-]+$/.test(mimeType);
  return {
    name: sanitizeFileName(name),
    mimeType: isMimeType ? mimeType : 'application/octet-stream',
    sizeBytes,
    sha256,
  };
}

/** Writes chunks up to the header's size. Rejects with `corrupt`, and keeps nothing, when the size or checksum differs. */
export async function writeVerifiedFile(
  { cryptography, fileSystem }: FileServices,
  header: FileHeader,
  readChunk: (offset: number) => Promise<Uint8Array>,
): Promise<ReceivedFile> {
  const writer = await fileSystem.createFileWriter(
    header.name,
    header.mimeType,
  );
  const hasher = cryptography.createHasher('sha256');
  let offset = 0;
  try {
    while (offset < header.sizeBytes) {
      const chunk = await readChunk(offset);
      if (chunk.length === 0) {
        break;
      }
      hasher.update(chunk);
      await writer.write(chunk);
      offset += chunk.length;
    }
    if (
      offset !== header.sizeBytes ||
      Buffer.from(hasher.digest()).toString('hex') !== header.sha256
    ) {
      throw new AppError('corrupt');
    }
  } catch (error) {
    await fileSystem.deleteTemporaryFile(await writer.close());
    throw error;
  }
  return { file: await writer.close(), sha256: header.sha256 };
}
