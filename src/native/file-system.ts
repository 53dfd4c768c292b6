import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  read,
  stat,
  exists,
  mkdir,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import type { FileSystem, FileWriter, LocalFile } from '@/services/files';
import { cryptography } from './cryptography';

// react-native-share can expose only the cache directory to other apps.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;
// Our directory, and the copies that the pickers make before they are moved into it.
const TEMPORARY_NAME_PATTERN =
  /^(temporary$|[0-9a-f]{8}-[0-9a-f-]{27}|rn_image_picker)|-Inbox$/i;
const STORAGE_DIRECTORY = `${DocumentDirectoryPath}/files`;

export function toPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

export function toUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** Returns an unused path that ends in `name`, which cannot leave its directory. */
export async function createTemporaryPath(name: string): Promise<string> {
  const directory = `${TEMPORARY_DIRECTORY}/${cryptography.generateUuid()}`;
  await mkdir(directory);
  return `${directory}/${name.replace(/[/\\]|^\.+/g, '_')}`;
}

/** Called at launch, so that picked and exported files do not stay on disk unencrypted. */
export async function removeTemporaryFiles(): Promise<void> {
  // Both names are the same directory on Android.
  for (const directory of new Set([
    CachesDirectoryPath,
    TemporaryDirectoryPath,
  ])) {
    for (const { name, path } of await readDir(directory)) {
      if (TEMPORARY_NAME_PATTERN.test(name)) {
        await removePath(path);
      }
    }
  }
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

function isTemporary(uri: string): boolean {
  return toPath(uri).startsWith(`${TEMPORARY_DIRECTORY}/`);
}

export async function describeFile(
  path: string,
  name: string,
  mimeType: string,
): Promise<LocalFile> {
  return {
    uri: toUri(path),
    name,
    mimeType,
    sizeBytes: (await stat(path)).size,
  };
}

/** Returns a URI that other apps can read, copying a stored file under its own name if needed. */
export async function getShareableUri({
  uri,
  name,
}: LocalFile): Promise<string> {
  if (isTemporary(uri)) {
    return uri;
  }
  const path = await createTemporaryPath(name);
  await copyFile(toPath(uri), path);
  return toUri(path);
}

function encodeBase64(bytes: Uint8Array): string {
  return Buffer.from(bytes).toString('base64');
}

async function createFileWriter(
  name: string,
  mimeType: string,
): Promise<FileWriter> {
  const path = await createTemporaryPath(name);
  await writeFile(path, '');
  return {
    write: bytes => appendFile(path, encodeBase64(bytes), 'base64'),
    close: () => describeFile(path, name, mimeType),
  };
}

export const fileSystem: FileSystem = {
  async readBytes({ uri }, range) {
    const base64 = await (range
      ? read(toPath(uri), range.length, range.offset, 'base64')
      : readFile(toPath(uri), 'base64'));
    return Buffer.from(base64, 'base64');
  },
  async writeTemporaryFile(name, mimeType, bytes) {
    const writer = await createFileWriter(name, mimeType);
    await writer.write(bytes);
    return writer.close();
  },
  createFileWriter,
  async deleteTemporaryFile({ uri }) {
    if (isTemporary(uri)) {
      await removePath(toPath(uri));
    }
  },
  async storeFile({ uri }, path) {
    const destination = `${STORAGE_DIRECTORY}/${path}`;
    await mkdir(destination.replace(/\/[^/]*$/, ''), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await copyFile(toPath(uri), destination);
  },
  openStoredFile: (path, name, mimeType) =>
    describeFile(`${STORAGE_DIRECTORY}/${path}`, name, mimeType),
  deleteStoredFile: path => removePath(`${STORAGE_DIRECTORY}/${path}`),
  // React Native's FormData streams a part of this shape from disk.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType } as unknown as Blob),
};
