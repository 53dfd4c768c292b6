import { OFFSET_PAGING, PAGE_SIZE } from '@/db/paging';
import type { LocalFile } from '@/services/files';
import { baseApi } from '@/store/base-api';
import {
  addRecord,
  deleteRecord,
  listRecords,
  type RecordDetails,
  updateRecord,
} from './repository';
import type { MedicalRecord } from './schema';

const TAGS = ['MedicalRecord'] as const;

export const api = baseApi
  .enhanceEndpoints({ addTagTypes: TAGS })
  .injectEndpoints({
    endpoints: build => ({
      listMedicalRecords: build.infiniteQuery<MedicalRecord[], string, number>({
        infiniteQueryOptions: OFFSET_PAGING,
        query:
          ({ queryArg, pageParam }) =>
          ({ database }) =>
            listRecords(database, queryArg, PAGE_SIZE, pageParam),
        providesTags: TAGS,
      }),
      saveMedicalRecord: build.mutation<
        null,
        { details: RecordDetails; source: string | LocalFile }
      >({
        // `source` is the id of the record to change, or the file of a new one.
        query:
          ({ details, source }) =>
          dependencies =>
            typeof source === 'string'
              ? updateRecord(dependencies.database, source, details)
              : addRecord(dependencies, details, source),
        invalidatesTags: TAGS,
      }),
      deleteMedicalRecord: build.mutation<null, MedicalRecord>({
        query: record => dependencies => deleteRecord(dependencies, record),
        invalidatesTags: TAGS,
      }),
    }),
  });
