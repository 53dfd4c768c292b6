import { Buffer } from 'buffer';
import { desc, eq } from 'drizzle-orm';
import { readArchive, writeArchive } from '@/features/file-encryption/archive';
import {
  buildTemporaryFile,
  type ChunkSource,
  copyChunks,
  createBytesSource,
  createFileSource,
  readAllBytes,
} from '@/features/file-encryption/chunks';
import {
  openEncryptedFile,
  storeEncryptedFile,
} from '@/features/file-encryption/encrypted-stream';
import {
  deriveSubkey,
  NONCE_BYTES,
  TAG_BYTES,
} from '@/features/file-encryption/keys';
import { encodeUtf8 } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import type { Dependencies } from '@/store/dependencies';
import { vaultFiles } from './schema';

/** An unlocked vault. */
export interface Vault extends Pick<Dependencies, 'database' | 'services'> {
  key: Uint8Array;
}

interface FileMetadata {
  name: string;
  mimeType: string;
  sizeBytes: number;
  hasThumbnail: boolean;
}

export interface VaultFile extends FileMetadata {
  id: string;
  localPath: string;
  addedAt: number;
}

const ARCHIVE_TYPE = 'vault';
const THUMBNAIL_SIZE_PX = 320;
/** A larger image is not decoded, for a thumbnail or for viewing. */
const MAX_IMAGE_BYTES = 25 * 1024 * 1024;
const UNREADABLE_METADATA: FileMetadata = {
  name: '',
  mimeType: '',
  sizeBytes: 0,
  hasThumbnail: false,
};

function getThumbnailPath(localPath: string): string {
  return `${localPath}.thumbnail`;
}

function encryptMetadata(
  { services: { cryptography }, key }: Vault,
  id: string,
  metadata: FileMetadata,
): string {
  const nonce = cryptography.generateRandomBytes(NONCE_BYTES);
  const sealed = cryptography.encryptGcm(
    deriveSubkey(cryptography, key, 'metadata'),
    nonce,
    encodeUtf8(JSON.stringify(metadata)),
    encodeUtf8(id),
  );
  return Buffer.from([...nonce, ...sealed]).toString('base64');
}

/** A damaged row is listed without a name, so that it hides no other file and can be deleted. */
function decryptMetadata(
  { services: { cryptography }, key }: Vault,
  id: string,
  text: string,
): FileMetadata {
  const bytes = Buffer.from(text, 'base64');
  const plaintext =
    bytes.length > NONCE_BYTES + TAG_BYTES &&
    cryptography.decryptGcm(
      deriveSubkey(cryptography, key, 'metadata'),
      bytes.subarray(0, NONCE_BYTES),
      bytes.subarray(NONCE_BYTES),
      encodeUtf8(id),
    );
  return plaintext
    ? JSON.parse(Buffer.from(plaintext).toString('utf8'))
    : UNREADABLE_METADATA;
}

export async function hasFiles({
  database,
}: Pick<Vault, 'database'>): Promise<boolean> {
  return (await database.select().from(vaultFiles).limit(1)).length > 0;
}

export async function listFiles(vault: Vault): Promise<VaultFile[]> {
  const rows = await vault.database
    .select()
    .from(vaultFiles)
    .orderBy(desc(vaultFiles.addedAt));
  return rows.map(row => ({
    ...row,
    ...decryptMetadata(vault, row.id, row.name),
  }));
}

async function deleteStoredFiles(
  { services }: Vault,
  localPath: string,
): Promise<void> {
  await services.fileSystem.deleteStoredFile(localPath);
  await services.fileSystem.deleteStoredFile(getThumbnailPath(localPath));
}

async function addFile(
  vault: Vault,
  {
    id,
    name,
    mimeType,
    addedAt,
  }: Pick<VaultFile, 'id' | 'name' | 'mimeType' | 'addedAt'>,
  content: ChunkSource,
  thumbnail?: ChunkSource,
): Promise<void> {
  const localPath = `vault/${vault.services.cryptography.generateUuid()}`;
  try {
    await storeEncryptedFile(vault.services, vault.key, content, localPath);
    if (thumbnail) {
      await storeEncryptedFile(
        vault.services,
        vault.key,
        thumbnail,
        getThumbnailPath(localPath),
      );
    }
    const metadata = {
      name,
      mimeType,
      sizeBytes: content.sizeBytes,
      hasThumbnail: !!thumbnail,
    };
    await vault.database.insert(vaultFiles).values({
      id,
      name: encryptMetadata(vault, id, metadata),
      localPath,
      addedAt,
    });
  } catch (error) {
    await deleteStoredFiles(vault, localPath);
    throw error;
  }
}

/** Deletes the picker's unencrypted copies, also after a failure. */
export async function importFiles(
  vault: Vault,
  files: LocalFile[],
): Promise<void> {
  const { clock, cryptography, fileSystem, thumbnails } = vault.services;
  try {
    for (const file of files) {
      const isImage =
        file.mimeType.startsWith('image/') && file.sizeBytes <= MAX_IMAGE_BYTES;
      // An image that the phone cannot decode is kept without a thumbnail.
      const thumbnail = isImage
        ? await thumbnails
            .createThumbnail(file, THUMBNAIL_SIZE_PX)
            .then(createBytesSource, () => undefined)
        : undefined;
      await addFile(
        vault,
        {
          ...file,
          id: cryptography.generateUuid(),
          addedAt: clock.getNow().getTime(),
        },
        createFileSource(fileSystem, file),
        thumbnail,
      );
    }
  } finally {
    await Promise.all(files.map(file => fileSystem.deleteTemporaryFile(file)));
  }
}

export async function readContent(
  { services, key }: Vault,
  file: VaultFile,
): Promise<Buffer> {
  return readAllBytes(await openEncryptedFile(services, key, file.localPath));
}

export async function readThumbnail(
  { services, key }: Vault,
  localPath: string,
): Promise<Buffer> {
  return readAllBytes(
    await openEncryptedFile(services, key, getThumbnailPath(localPath)),
  );
}

/** Returns an unencrypted temporary file, which the caller must delete. */
export async function decryptToTemporaryFile(
  { services, key }: Vault,
  file: VaultFile,
): Promise<LocalFile> {
  const source = await openEncryptedFile(services, key, file.localPath);
  return buildTemporaryFile(services.fileSystem, file, write =>
    copyChunks(source, write),
  );
}

export async function deleteFile(
  vault: Vault,
  { id, localPath }: VaultFile,
): Promise<void> {
  await vault.database.delete(vaultFiles).where(eq(vaultFiles.id, id));
  await deleteStoredFiles(vault, localPath);
}

type ArchivedFile = Pick<
  VaultFile,
  'id' | 'name' | 'mimeType' | 'addedAt' | 'hasThumbnail'
>;

/** Each file is one entry, followed by an entry for its thumbnail if it has one. */
export async function exportVault(
  vault: Vault,
  passphrase: string,
): Promise<LocalFile> {
  const files = (await listFiles(vault)).filter(file => file.name !== '');
  const paths = files.flatMap(({ localPath, hasThumbnail }) =>
    hasThumbnail ? [localPath, getThumbnailPath(localPath)] : [localPath],
  );
  return writeArchive<ArchivedFile[]>(
    vault.services,
    { name: 'files.sundry', type: ARCHIVE_TYPE, passphrase },
    {
      content: files.map(({ id, name, mimeType, addedAt, hasThumbnail }) => ({
        id,
        name,
        mimeType,
        addedAt,
        hasThumbnail,
      })),
      entries: paths.map(
        path => () => openEncryptedFile(vault.services, vault.key, path),
      ),
    },
  );
}

/** Returns the number of added files. Those that the vault already holds are left out. */
export async function importVault(
  vault: Vault,
  archiveFile: LocalFile,
  passphrase: string,
): Promise<number> {
  const { content, entries } = await readArchive<ArchivedFile[]>(
    vault.services,
    archiveFile,
    { type: ARCHIVE_TYPE, passphrase },
  );
  const existingIds = new Set((await listFiles(vault)).map(({ id }) => id));
  let entryIndex = 0;
  for (const file of content) {
    const source = await entries[entryIndex++]();
    const thumbnail = file.hasThumbnail
      ? await entries[entryIndex++]()
      : undefined;
    if (!existingIds.has(file.id)) {
      await addFile(vault, file, source, thumbnail);
    }
  }
  return content.filter(({ id }) => !existingIds.has(id)).length;
}
