import { formatCsv } from '@/lib/csv';
import { encodeUtf8 } from '@/lib/text';
import { baseApi } from '@/store/base-api';
import { createContributionContext } from '../catalog/contributions';
import type { MiniAppManifest } from '../catalog/manifest';

export const { useHasRecordsQuery, useExportRecordsMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      hasRecords: build.query<boolean, MiniAppManifest>({
        query: miniApp => async (dependencies, state) =>
          (await miniApp.loadExport?.())?.hasRecords(
            createContributionContext(dependencies, state),
          ) ?? false,
        serializeQueryArgs: ({ queryArgs }) => queryArgs.id,
        providesTags: ['AnyRecord'],
      }),
      /** Opens the share sheet with the mini-app's tables as CSV files, and its attachments. */
      exportRecords: build.mutation<null, MiniAppManifest>({
        query: miniApp => async (dependencies, state) => {
          const context = createContributionContext(dependencies, state);
          const { fileSystem, sharing } = context.services;
          const tables =
            (await (await miniApp.loadExport?.())?.listTables(context)) ?? [];
          const csvFiles = await Promise.all(
            tables.map(({ name, rows }) =>
              fileSystem.writeTemporaryFile(
                `${name}-${context.today}.csv`,
                'text/csv',
                encodeUtf8(formatCsv(rows)),
              ),
            ),
          );
          const attachments =
            (await (await miniApp.loadAttachments?.())?.(context)) ?? [];
          await sharing.shareFiles([...csvFiles, ...attachments]);
        },
      }),
    }),
  });
