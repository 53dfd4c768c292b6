import { createCipheriv, randomBytes } from 'node:crypto';
import {
  createTestFile,
  createTestServices,
} from '../../../dev/testing/create-test-services';
import { readArchive, writeArchive } from './archive';
import {
  CHUNK_BYTES,
  createBytesSource,
  createFileSource,
  readAllBytes,
} from './chunks';
import { openEncryptedFile, storeEncryptedFile } from './encrypted-stream';

const KEY = randomBytes(32);
const HEADER_BYTES = 21;
const SEALED_BYTES = CHUNK_BYTES + 16;

async function storeBytes(bytes) {
  const services = createTestServices();
  await storeEncryptedFile(services, KEY, createBytesSource(bytes), 'file');
  return services;
}

async function readBytes(services, path = 'file') {
  return readAllBytes(await openEncryptedFile(services, KEY, path));
}

describe('an encrypted file', () => {
  it.each([0, 1, CHUNK_BYTES, CHUNK_BYTES + 1])(
    'round-trips %i bytes',
    async size => {
      const bytes = randomBytes(size);
      expect(bytes.equals(await readBytes(await storeBytes(bytes)))).toBe(true);
    },
  );

  const getChunk = (bytes, index) =>
    bytes.subarray(
      HEADER_BYTES + index * SEALED_BYTES,
      HEADER_BYTES + (index + 1) * SEALED_BYTES,
    );
  it.each([
    [
      'truncation at a chunk boundary',
      bytes => bytes.subarray(0, HEADER_BYTES + 2 * SEALED_BYTES),
    ],
    ['truncation inside a chunk', bytes => bytes.subarray(0, -1)],
    [
      'truncation inside a tag',
      bytes => bytes.subarray(0, HEADER_BYTES + SEALED_BYTES + 5),
    ],
    ['truncation to the header', bytes => bytes.subarray(0, HEADER_BYTES)],
    [
      'reordered chunks',
      bytes =>
        Buffer.concat([
          bytes.subarray(0, HEADER_BYTES),
          ...[1, 0, 2].map(index => getChunk(bytes, index)),
        ]),
    ],
    [
      'a changed header',
      bytes => Buffer.concat([Buffer.from('X'), bytes.subarray(1)]),
    ],
  ])('reveals %s', async (_name, damageBytes) => {
    const services = await storeBytes(randomBytes(2 * CHUNK_BYTES + 100));
    const { storedFiles } = services.fileSystem;
    storedFiles.set('file', damageBytes(storedFiles.get('file')));
    await expect(readBytes(services)).rejects.toThrow('cannot_decrypt');
  });

  it('does not decrypt under another path', async () => {
    const services = await storeBytes(randomBytes(10));
    services.fileSystem.storedFiles.set(
      'other',
      services.fileSystem.storedFiles.get('file'),
    );
    await expect(readBytes(services, 'other')).rejects.toThrow(
      'cannot_decrypt',
    );
  });

  it('holds at most two chunks while it encrypts 500 MB', async () => {
    const { cryptography, fileSystem } = createTestServices();
    let heldBytes = 0;
    let peakBytes = 0;
    let writtenBytes = 0;
    const holdBytes = bytes => {
      heldBytes += bytes.length;
      peakBytes = Math.max(peakBytes, heldBytes);
      return bytes;
    };
    const services = {
      cryptography: {
        ...cryptography,
        encryptGcm(key, nonce, plaintext) {
          const cipher = createCipheriv('aes-256-gcm', key, nonce);
          return holdBytes(
            Buffer.concat([
              cipher.update(plaintext),
              cipher.final(),
              cipher.getAuthTag(),
            ]),
          );
        },
      },
      fileSystem: {
        ...fileSystem,
        readBytes: async (_file, range) =>
          holdBytes(Buffer.alloc(range.length)),
        createFileWriter: async () => ({
          async write(bytes) {
            await new Promise(setImmediate);
            // Writing a sealed chunk releases it and its plaintext.
            heldBytes = Math.max(0, heldBytes - (2 * bytes.length - 16));
            writtenBytes += bytes.length;
          },
          close: async () => ({}),
        }),
      },
    };
    await storeEncryptedFile(
      services,
      KEY,
      createFileSource(services.fileSystem, { sizeBytes: 500 * CHUNK_BYTES }),
      'file',
    );
    expect({ peakBytes, writtenBytes }).toEqual({
      peakBytes: CHUNK_BYTES + SEALED_BYTES,
      writtenBytes: HEADER_BYTES + 500 * SEALED_BYTES,
    });
  });
});

describe('an archive', () => {
  const services = createTestServices();
  const OPTIONS = {
    name: 'a.sundry',
    type: 'test',
    passphrase: 'long passphrase',
  };
  let file;
  beforeAll(async () => {
    file = await writeArchive(services, OPTIONS, {
      content: { name: 'Zoë' },
      entries: ['one', ''].map(
        text => async () => createBytesSource(Buffer.from(text)),
      ),
    });
  });

  it('round-trips its content and entries', async () => {
    const { content, entries } = await readArchive(services, file, OPTIONS);
    const texts = await Promise.all(
      entries.map(async openEntry =>
        String(await readAllBytes(await openEntry())),
      ),
    );
    expect({ content, texts }).toEqual({
      content: { name: 'Zoë' },
      texts: ['one', ''],
    });
  });

  it('refuses a wrong passphrase', () =>
    expect(
      readArchive(services, file, { ...OPTIONS, passphrase: 'other' }),
    ).rejects.toThrow('cannot_decrypt'));

  it('refuses another type', () =>
    expect(
      readArchive(services, file, { ...OPTIONS, type: 'other' }),
    ).rejects.toThrow('wrong_archive'));

  it('refuses a file that is no archive', () =>
    expect(
      readArchive(services, createTestFile('a', 'text'), OPTIONS),
    ).rejects.toThrow('wrong_archive'));

  it('reveals a missing last entry', () =>
    expect(
      readArchive(
        services,
        createTestFile('a', file.bytes.subarray(0, -43)),
        OPTIONS,
      ),
    ).rejects.toThrow('cannot_decrypt'));
});
