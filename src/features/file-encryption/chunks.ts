/** Plaintext of any size, read one chunk at a time. */
import { Buffer } from 'buffer';
import type { FileSystem, LocalFile } from '@/services/files';

export const CHUNK_BYTES = 1024 * 1024;

export interface ChunkSource {
  sizeBytes: number;
  /** Every chunk but the last has CHUNK_BYTES. */
  readChunk(index: number): Promise<Uint8Array>;
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** An empty source has one empty chunk. */
export function countChunks(sizeBytes: number): number {
  return Math.max(1, Math.ceil(sizeBytes / CHUNK_BYTES));
}

export function createBytesSource(bytes: Uint8Array): ChunkSource {
  return {
    sizeBytes: bytes.length,
    readChunk: async index =>
      bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
  };
}

export function createFileSource(
  fileSystem: FileSystem,
  file: LocalFile,
): ChunkSource {
  return {
    sizeBytes: file.sizeBytes,
    async readChunk(index) {
      const offset = index * CHUNK_BYTES;
      const length = Math.min(CHUNK_BYTES, file.sizeBytes - offset);
      return length === 0
        ? new Uint8Array()
        : fileSystem.readBytes(file, { offset, length });
    },
  };
}

export async function copyChunks(
  source: ChunkSource,
  write: WriteBytes,
): Promise<void> {
  for (let index = 0; index < countChunks(source.sizeBytes); index++) {
    await write(await source.readChunk(index));
  }
}

export async function readAllBytes(source: ChunkSource): Promise<Buffer> {
  const chunks: Buffer[] = [];
  await copyChunks(source, async chunk => {
    chunks.push(Buffer.from(chunk));
  });
  return Buffer.concat(chunks);
}

/** Returns the temporary file that `writeContent` fills. When it rejects, the partial file is deleted. */
export async function buildTemporaryFile(
  fileSystem: FileSystem,
  { name, mimeType }: Pick<LocalFile, 'name' | 'mimeType'>,
  writeContent: (write: WriteBytes) => Promise<void>,
): Promise<LocalFile> {
  const writer = await fileSystem.createFileWriter(name, mimeType);
  try {
    await writeContent(bytes => writer.write(bytes));
  } catch (error) {
    await fileSystem.deleteTemporaryFile(await writer.close());
    throw error;
  }
  return writer.close();
}
