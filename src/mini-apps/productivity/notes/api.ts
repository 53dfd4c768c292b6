import type { Action } from '@reduxjs/toolkit';
import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import { baseApi } from '@/store/base-api';
import type { ImportReport } from './files/import-notes';
import { listHistory } from './history';
import { transferNotes } from './ownership';
import * as repository from './repository';
import type {
  NoteCounts,
  NoteEdit,
  NoteFilter,
  NoteSummary,
} from './repository';
import {
  GUEST_OWNER_ID,
  type HistoryVersion,
  type NoteKey,
  type StoredNote,
} from './schema';

export const TAGS = ['Note'] as const;
const MAX_LISTED_TAGS = 50;

/** Each argument names its owner, so that no cache entry serves another account. */
export const notesApi = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listNotes: build.infiniteQuery<NoteSummary[], NoteFilter, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            repository.listNoteSummaries(
              database,
              queryArg,
              PAGE_SIZE,
              pageParam,
            ),
        providesTags: TAGS,
      }),
      getNote: build.query<StoredNote | null, NoteKey>({
        query:
          key =>
          ({ database }) =>
            repository.getNote(database, key),
        providesTags: TAGS,
        keepUnusedDataFor: 0,
      }),
      listNoteTags: build.query<string[], string>({
        query:
          ownerId =>
          ({ database }) =>
            repository.listTags(database, ownerId, MAX_LISTED_TAGS),
        providesTags: TAGS,
      }),
      countNotes: build.query<NoteCounts, string>({
        query:
          ownerId =>
          ({ database }) =>
            repository.countNotes(database, ownerId),
        providesTags: TAGS,
      }),
      listNoteHistory: build.query<HistoryVersion[], NoteKey>({
        query:
          key =>
          ({ database }) =>
            listHistory(database, key),
        providesTags: TAGS,
      }),
      saveNote: build.mutation<number, NoteEdit>({
        query:
          edit =>
          ({ database, services }) =>
            repository.saveNote(database, edit, services.clock.getNow()),
        invalidatesTags: TAGS,
      }),
      setNoteDeleted: build.mutation<null, NoteKey & { deleted: boolean }>({
        query:
          ({ deleted, ...key }) =>
          ({ database, services }) =>
            repository.setNoteDeleted(
              database,
              key,
              deleted,
              services.clock.getNow(),
            ),
        invalidatesTags: TAGS,
      }),
      purgeNoteTrash: build.mutation<null, { ownerId: string; id?: string }>({
        query:
          target =>
          ({ database }) =>
            repository.purgeTrash(database, target),
        invalidatesTags: TAGS,
      }),
      adoptGuestNotes: build.mutation<null, string>({
        query:
          ownerId =>
          ({ database }) =>
            transferNotes(database, GUEST_OWNER_ID, ownerId),
        invalidatesTags: TAGS,
      }),
      /** Resolves to null when the picker is cancelled. */
      importNotes: build.mutation<ImportReport | null, string>({
        query: ownerId => async dependencies =>
          (await import('./files/import-notes')).importNotes(
            dependencies,
            ownerId,
          ),
        invalidatesTags: TAGS,
      }),
      exportNotes: build.mutation<null, { ownerId: string; id?: string }>({
        query: target => async dependencies =>
          (await import('./files/export-notes')).exportNotes(
            dependencies,
            target,
          ),
      }),
    }),
  });

/** For writes that are not mutations. */
export function invalidateNotes(): Action {
  return notesApi.util.invalidateTags([...TAGS, 'AnyRecord']);
}
