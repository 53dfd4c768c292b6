/** A passphrase-encrypted file with a JSON manifest and any number of entries. docs/security.md describes the format. */
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import { encodeUtf8 } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import {
  buildTemporaryFile,
  type ChunkSource,
  createBytesSource,
  readAllBytes,
} from './chunks';
import {
  BINARY_MIME_TYPE,
  type EncryptionServices,
  getEncryptedSize,
  openEncryptedStream,
  writeEncryptedStream,
} from './encrypted-stream';
import {
  createKdfHeader,
  derivePassphraseKey,
  deriveSubkey,
  KDF_HEADER_BYTES,
} from './keys';

const MAGIC = Buffer.from('SNDA\x01');
const HEADER_BYTES = MAGIC.length + KDF_HEADER_BYTES;
const LENGTH_BYTES = 6;

export interface Archive<Content> {
  content: Content;
  /** Each is opened only when it is needed. */
  entries: (() => Promise<ChunkSource>)[];
}

interface Manifest<Content> {
  type: string;
  entryCount: number;
  content: Content;
}

/** `type` names what the archive holds, so that another feature refuses it. */
export async function writeArchive<Content>(
  services: EncryptionServices,
  {
    name,
    type,
    passphrase,
  }: { name: string; type: string; passphrase: string },
  { content, entries }: Archive<Content>,
): Promise<LocalFile> {
  const { cryptography, fileSystem } = services;
  const kdfHeader = createKdfHeader(cryptography);
  const key = await derivePassphraseKey(cryptography, passphrase, kdfHeader);
  const manifest: Manifest<Content> = {
    type,
    entryCount: entries.length,
    content,
  };
  const streams = [
    async () => createBytesSource(encodeUtf8(JSON.stringify(manifest))),
    ...entries,
  ];
  return buildTemporaryFile(
    fileSystem,
    { name, mimeType: BINARY_MIME_TYPE },
    async write => {
      await write(Buffer.from([...MAGIC, ...kdfHeader]));
      for (const [index, openSource] of streams.entries()) {
        const source = await openSource();
        const length = Buffer.alloc(LENGTH_BYTES);
        length.writeUIntBE(getEncryptedSize(source.sizeBytes), 0, LENGTH_BYTES);
        await write(length);
        await writeEncryptedStream(
          services,
          deriveSubkey(cryptography, key, String(index)),
          source,
          write,
        );
      }
    },
  );
}

export async function isArchive(
  { fileSystem }: EncryptionServices,
  file: LocalFile,
): Promise<boolean> {
  return (
    file.sizeBytes > HEADER_BYTES &&
    MAGIC.equals(
      Buffer.from(
        await fileSystem.readBytes(file, { offset: 0, length: MAGIC.length }),
      ),
    )
  );
}

/** Rejects with `wrong_archive`, `unsupported_cost` or `cannot_decrypt`. */
export async function readArchive<Content>(
  services: EncryptionServices,
  file: LocalFile,
  { type, passphrase }: { type: string; passphrase: string },
): Promise<Archive<Content>> {
  const { cryptography, fileSystem } = services;
  if (!(await isArchive(services, file))) {
    throw new AppError('wrong_archive');
  }
  const kdfHeader = await fileSystem.readBytes(file, {
    offset: MAGIC.length,
    length: KDF_HEADER_BYTES,
  });
  const key = await derivePassphraseKey(cryptography, passphrase, kdfHeader);
  let offset = HEADER_BYTES;

  async function openNextStream(index: number): Promise<ChunkSource> {
    if (offset + LENGTH_BYTES > file.sizeBytes) {
      throw new AppError('cannot_decrypt');
    }
    const length = Buffer.from(
      await fileSystem.readBytes(file, { offset, length: LENGTH_BYTES }),
    ).readUIntBE(0, LENGTH_BYTES);
    const range = { offset: offset + LENGTH_BYTES, length };
    offset = range.offset + length;
    return openEncryptedStream(
      services,
      deriveSubkey(cryptography, key, String(index)),
      file,
      range,
    );
  }

  const manifest: Manifest<Content> = JSON.parse(
    (await readAllBytes(await openNextStream(0))).toString('utf8'),
  );
  if (manifest.type !== type) {
    throw new AppError('wrong_archive');
  }
  const entries: Archive<Content>['entries'] = [];
  for (let index = 1; index <= manifest.entryCount; index++) {
    const source = await openNextStream(index);
    entries.push(async () => source);
  }
  return { content: manifest.content, entries };
}
