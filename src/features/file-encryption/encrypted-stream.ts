/** Chunked AES-256-GCM. docs/security.md describes the format. */
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import {
  buildTemporaryFile,
  CHUNK_BYTES,
  type ChunkSource,
  countChunks,
  type WriteBytes,
} from './chunks';
import { deriveSubkey, NONCE_BYTES, SALT_BYTES, TAG_BYTES } from './keys';

export type EncryptionServices = Pick<Services, 'cryptography' | 'fileSystem'>;

export const BINARY_MIME_TYPE = 'application/octet-stream';

const MAGIC = Buffer.from('SNDF\x01');
const HEADER_BYTES = MAGIC.length + SALT_BYTES;
const SEALED_CHUNK_BYTES = CHUNK_BYTES + TAG_BYTES;

/** The index detects reordering, and the flag detects truncation. */
function createNonce(index: number, chunkCount: number): Uint8Array {
  const nonce = Buffer.alloc(NONCE_BYTES);
  nonce.writeUInt32BE(index, 7);
  nonce[11] = index === chunkCount - 1 ? 1 : 0;
  return nonce;
}

export function getEncryptedSize(sizeBytes: number): number {
  return HEADER_BYTES + sizeBytes + countChunks(sizeBytes) * TAG_BYTES;
}

export async function writeEncryptedStream(
  { cryptography }: EncryptionServices,
  key: Uint8Array,
  source: ChunkSource,
  write: WriteBytes,
): Promise<void> {
  const header = Buffer.from([
    ...MAGIC,
    ...cryptography.generateRandomBytes(SALT_BYTES),
  ]);
  const streamKey = deriveSubkey(cryptography, key, header);
  const chunkCount = countChunks(source.sizeBytes);
  await write(header);
  for (let index = 0; index < chunkCount; index++) {
    await write(
      cryptography.encryptGcm(
        streamKey,
        createNonce(index, chunkCount),
        await source.readChunk(index),
        header,
      ),
    );
  }
}

/** Reading a chunk rejects with `cannot_decrypt` unless it is authentic and at its own index. */
export async function openEncryptedStream(
  { cryptography, fileSystem }: EncryptionServices,
  key: Uint8Array,
  file: LocalFile,
  range = { offset: 0, length: file.sizeBytes },
): Promise<ChunkSource> {
  const bodyBytes = range.length - HEADER_BYTES;
  const chunkCount = Math.ceil(bodyBytes / SEALED_CHUNK_BYTES);
  const sizeBytes = bodyBytes - chunkCount * TAG_BYTES;
  if (
    sizeBytes < 0 ||
    getEncryptedSize(sizeBytes) !== range.length ||
    range.offset + range.length > file.sizeBytes
  ) {
    throw new AppError('cannot_decrypt');
  }
  const header = await fileSystem.readBytes(file, {
    offset: range.offset,
    length: HEADER_BYTES,
  });
  const streamKey = deriveSubkey(cryptography, key, header);
  return {
    sizeBytes,
    async readChunk(index) {
      const start = index * SEALED_CHUNK_BYTES;
      const sealed = await fileSystem.readBytes(file, {
        offset: range.offset + HEADER_BYTES + start,
        length: Math.min(SEALED_CHUNK_BYTES, bodyBytes - start),
      });
      const chunk = cryptography.decryptGcm(
        streamKey,
        createNonce(index, chunkCount),
        sealed,
        header,
      );
      if (!chunk) {
        throw new AppError('cannot_decrypt');
      }
      return chunk;
    },
  };
}

/** Encrypts `source` into lasting storage, under a key that is bound to `path`. */
export async function storeEncryptedFile(
  services: EncryptionServices,
  key: Uint8Array,
  source: ChunkSource,
  path: string,
): Promise<void> {
  const { cryptography, fileSystem } = services;
  const file = await buildTemporaryFile(
    fileSystem,
    { name: 'encrypted', mimeType: BINARY_MIME_TYPE },
    write =>
      writeEncryptedStream(
        services,
        deriveSubkey(cryptography, key, path),
        source,
        write,
      ),
  );
  await fileSystem
    .storeFile(file, path)
    .finally(() => fileSystem.deleteTemporaryFile(file));
}

export async function openEncryptedFile(
  services: EncryptionServices,
  key: Uint8Array,
  path: string,
): Promise<ChunkSource> {
  const file = await services.fileSystem.openStoredFile(
    path,
    'encrypted',
    BINARY_MIME_TYPE,
  );
  return openEncryptedStream(
    services,
    deriveSubkey(services.cryptography, key, path),
    file,
  );
}
