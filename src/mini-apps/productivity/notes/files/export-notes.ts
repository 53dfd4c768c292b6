import { zipSync } from 'fflate';
import { toCalendarDate } from '@/lib/dates';
import { encodeUtf8, foldText } from '@/lib/text';
import type { Dependencies } from '@/store/dependencies';
import { summarizeBody } from '../note-text';
import { getNote, listNotes } from '../repository';
import type { Note } from '../schema';
import { formatMarkdownFile } from './markdown-file';

const MAX_NAME_LENGTH = 60;

function getBaseName(note: Note): string {
  const words = summarizeBody(note.body).title.match(
    /[\p{L}\p{M}\p{N}]+/gu,
  ) ?? ['note'];
  return [...words.join(' ')].slice(0, MAX_NAME_LENGTH).join('').trim();
}

function buildArchive(notes: Note[]): Uint8Array {
  const files: Record<string, Uint8Array> = {};
  // Folded, because common file systems ignore case and normalization.
  const countByName = new Map<string, number>();
  for (const note of notes) {
    const baseName = getBaseName(note);
    const nameCount = (countByName.get(foldText(baseName)) ?? 0) + 1;
    countByName.set(foldText(baseName), nameCount);
    files[
      nameCount === 1 ? `${baseName}.md` : `${baseName} (${nameCount}).md`
    ] = encodeUtf8(formatMarkdownFile(note));
  }
  return zipSync(files, { level: 1 });
}

/** Shares the note `id` as a Markdown file, or all notes outside the trash as a ZIP archive. */
export async function exportNotes(
  { database, services }: Pick<Dependencies, 'database' | 'services'>,
  { ownerId, id }: { ownerId: string; id?: string },
): Promise<void> {
  const { clock, fileSystem, sharing } = services;
  if (id === undefined) {
    const archive = buildArchive(await listNotes(database, { ownerId }));
    await sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        `notes-${toCalendarDate(clock.getNow())}.zip`,
        'application/zip',
        archive,
      ),
    ]);
    return;
  }
  const note = await getNote(database, { ownerId, id });
  if (note) {
    await sharing.shareFiles([
      await fileSystem.writeTemporaryFile(
        `${getBaseName(note)}.md`,
        'text/markdown',
        encodeUtf8(formatMarkdownFile(note)),
      ),
    ]);
  }
}
