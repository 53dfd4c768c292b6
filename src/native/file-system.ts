import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import type { FileSystem } from '@/services/files';
import { cryptography } from './cryptography';

// react-native-share can expose only the cache directory to other apps.
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/temporary`;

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
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
}

export const fileSystem: FileSystem = {
  readBytes: async file =>
    Buffer.from(await readFile(toPath(file.uri), 'base64'), 'base64'),
  async writeTemporaryFile(name, mimeType, bytes) {
    const path = await createTemporaryPath(name);
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    return { uri: toUri(path), name, mimeType, sizeBytes: bytes.length };
  },
  // React Native's FormData streams a part of this shape from disk.
  createFormPart: async ({ uri, name, mimeType }) =>
    ({ uri, name, type: mimeType } as unknown as Blob),
};
