import { Buffer } from 'buffer';
import { type TaskControl, yieldControl } from '@/lib/batches';
import { encodeUtf8 } from '@/lib/text';
import type { HashAlgorithm } from '@/services/cryptography';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';

const CHUNK_BYTES = 512 * 1024;

export const ALGORITHM_NAMES: Record<HashAlgorithm, string> = {
  md5: 'MD5',
  sha1: 'SHA-1',
  sha256: 'SHA-256',
  sha512: 'SHA-512',
};

export interface Digest {
  algorithm: HashAlgorithm;
  hex: string;
}

/** Hashes text as UTF-8, or a file in chunks. A non-empty `hmacKey` makes each an HMAC. */
export async function computeHashes(
  { cryptography, fileSystem }: Services,
  source: string | LocalFile,
  hmacKey: string,
  control: TaskControl = {},
): Promise<Digest[]> {
  const algorithms = Object.keys(ALGORITHM_NAMES) as HashAlgorithm[];
  const hashers = algorithms.map(algorithm =>
    cryptography.createHasher(
      algorithm,
      hmacKey ? encodeUtf8(hmacKey) : undefined,
    ),
  );
  const textBytes = encodeUtf8(typeof source === 'string' ? source : '');
  const sizeBytes =
    typeof source === 'string' ? textBytes.length : source.sizeBytes;
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
    if (offset > 0) {
      await yieldControl(control, offset / sizeBytes);
    }
    const length = Math.min(CHUNK_BYTES, sizeBytes - offset);
    const chunk =
      typeof source === 'string'
        ? textBytes.subarray(offset, offset + length)
        : await fileSystem.readBytes(source, { offset, length });
    hashers.forEach(hasher => hasher.update(chunk));
  }
  return algorithms.map((algorithm, index) => ({
    algorithm,
    hex: Buffer.from(hashers[index].digest()).toString('hex'),
  }));
}

/** Takes a hash in either case, alone or in a line of a checksum file. */
export function findMatchingDigest(
  digests: Digest[],
  expectedText: string,
): Digest | undefined {
  const candidates: string[] =
    expectedText.toLowerCase().match(/[0-9a-f]+/g) ?? [];
  return digests.find(
    ({ hex }) => candidates.includes(hex) || candidates.join('') === hex,
  );
}
