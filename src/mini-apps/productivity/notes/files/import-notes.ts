import { unzipSync } from 'fflate';
import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';
import { AppError } from '@/lib/errors';
import { decodeUtf8 } from '@/lib/text';
import type { Dependencies } from '@/store/dependencies';
import { isBodyTooLarge, MAX_BODY_BYTES } from '../note-text';
import { listNotes, writeVersions } from '../repository';
import type { Note } from '../schema';
import { type ParsedNote, parseMarkdownFile } from './markdown-file';

const MAX_IMPORT_BYTES = 50 * 1024 * 1024;
// Leaves room for the front matter of a note of the maximum size.
const MAX_FILE_BYTES = MAX_BODY_BYTES + 10_000;
const NOTE_EXTENSION_PATTERN = /\.(md|markdown|txt)$/i;
const HIDDEN_PATH_PATTERN = /(^|\/)(\.[^/]|__MACOSX\/)|\/$/;

type SkipReason = 'tooLarge' | 'notUtf8' | 'unsupported' | 'damaged';

export interface ImportReport {
  addedCount: number;
  duplicateCount: number;
  skippedFiles: { name: string; reason: SkipReason }[];
}

type ImportEntry = { name: string } & (
  | { bytes: Uint8Array }
  | { reason: SkipReason }
);

function findSkipReason(
  name: string,
  sizeBytes: number,
): SkipReason | undefined {
  if (!NOTE_EXTENSION_PATTERN.test(name)) {
    return 'unsupported';
  }
  return sizeBytes > MAX_FILE_BYTES ? 'tooLarge' : undefined;
}

function readArchive(archiveName: string, archive: Uint8Array): ImportEntry[] {
  const skippedEntries: ImportEntry[] = [];
  let totalBytes = 0;
  try {
    const bytesByName = unzipSync(archive, {
      filter({ name, originalSize }) {
        if (HIDDEN_PATH_PATTERN.test(name)) {
          return false;
        }
        const reason = findSkipReason(name, originalSize);
        if (reason) {
          skippedEntries.push({ name, reason });
          return false;
        }
        totalBytes += originalSize;
        if (totalBytes > MAX_IMPORT_BYTES) {
          throw new AppError('file_too_large');
        }
        return true;
      },
    });
    return [
      ...Object.entries(bytesByName).map(([name, bytes]) => ({ name, bytes })),
      ...skippedEntries,
    ];
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    return [{ name: archiveName, reason: 'damaged' }];
  }
}

function parseEntry(entry: ImportEntry): ParsedNote | SkipReason {
  if ('reason' in entry) {
    return entry.reason;
  }
  const text = decodeUtf8(entry.bytes);
  // UTF-16 without a byte order mark can be valid UTF-8 with NUL characters.
  if (text === null || text.includes('\0')) {
    return 'notUtf8';
  }
  const baseName = entry.name
    .replace(/^.*\//, '')
    .replace(NOTE_EXTENSION_PATTERN, '');
  const note = parseMarkdownFile(baseName, text);
  return isBodyTooLarge(note.body) ? 'tooLarge' : note;
}

/** Imports the picked Markdown, text and ZIP files. Resolves to null when the picker is cancelled. */
export async function importNotes(
  { database, services }: Pick<Dependencies, 'database' | 'services'>,
  ownerId: string,
): Promise<ImportReport | null> {
  const { clock, cryptography, filePicker, fileSystem } = services;
  // Android has no dependable MIME type for Markdown, so the picker offers all files.
  const files = await filePicker.pickFiles({
    allowsMultiple: true,
    maxBytes: MAX_IMPORT_BYTES,
  });
  if (files.length === 0) {
    return null;
  }
  if (sumBy(files, 'sizeBytes') > MAX_IMPORT_BYTES) {
    throw new AppError('file_too_large');
  }

  const entryLists: ImportEntry[][] = [];
  for (const file of files) {
    const { name } = file;
    const reason = findSkipReason(name, file.sizeBytes);
    if (/\.zip$/i.test(name)) {
      entryLists.push(readArchive(name, await fileSystem.readBytes(file)));
    } else {
      entryLists.push([
        reason
          ? { name, reason }
          : { name, bytes: await fileSystem.readBytes(file) },
      ]);
    }
  }

  const now = clock.getNow().getTime();
  const knownBodies = new Set(
    (await listNotes(database, { ownerId })).map(note => note.body.trim()),
  );
  const newNotes: Note[] = [];
  const skippedFiles: ImportReport['skippedFiles'] = [];
  let duplicateCount = 0;
  for (const entry of entryLists.flat()) {
    const parsed = parseEntry(entry);
    if (typeof parsed === 'string') {
      skippedFiles.push({ name: entry.name, reason: parsed });
    } else if (knownBodies.has(parsed.body.trim())) {
      duplicateCount++;
    } else {
      knownBodies.add(parsed.body.trim());
      newNotes.push({
        ...parsed,
        id: cryptography.generateUuid(),
        updatedAt: clamp(parsed.updatedAt ?? now, 0, now),
        deleted: false,
      });
    }
  }
  await database.transaction(transaction =>
    writeVersions(transaction, ownerId, newNotes, 'local'),
  );
  return { addedCount: newNotes.length, duplicateCount, skippedFiles };
}
