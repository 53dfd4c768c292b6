import { formatCsv } from '@/lib/csv';
import { encodeUtf8 } from '@/lib/text';
import { baseApi } from '@/store/base-api';
import { getMiniApp } from '../catalog/collect-contributions';
import { createContributionContext } from '../catalog/contributions';

export const { useHasRecordsQuery, useExportRecordsMutation } =
  baseApi.injectEndpoints({
    endpoints: build => ({
      hasRecords: build.query<boolean, string>({
        query: miniAppId => async (dependencies, state) => {
          const source = await getMiniApp(
            dependencies,
            miniAppId,
          ).loadExport?.();
          return (
            source?.hasRecords(
              createContributionContext(dependencies, state),
            ) ?? false
          );
        },
        providesTags: ['AnyRecord'],
      }),
      /** Opens the share sheet with the mini-app's tables as CSV files, and its attachments. */
      exportRecords: build.mutation<null, string>({
        query: miniAppId => async (dependencies, state) => {
          const miniApp = getMiniApp(dependencies, miniAppId);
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
