import { AppError } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/text';
import type { FileSystem, LocalFile } from '@/services/files';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;

/** Returns the text of a picked file, without a byte order mark, and deletes the unencrypted copy. */
export async function readImportText(
  fileSystem: FileSystem,
  file: LocalFile,
): Promise<string> {
  const text = decodeUtf8(
    await fileSystem
      .readBytes(file)
      .finally(() => fileSystem.deleteTemporaryFile(file)),
  );
  if (text === null) {
    throw new AppError('file_not_utf8');
  }
  return text.replace(/^\ufeff/, '');
}
