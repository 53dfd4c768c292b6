import type { ExportSource } from '@/features/catalog/contributions';
import { listResults } from './repository';

const COLUMNS = ['downloadMbps', 'uploadMbps', 'pingMs', 'jitterMs'] as const;

export const speedExport: ExportSource = {
  hasRecords: async ({ database }) =>
    (await listResults(database, { limit: 1 })).length > 0,
  async listTables({ database }) {
    const results = await listResults(database, {
      limit: Number.MAX_SAFE_INTEGER,
    });
    const rows = results.map(result => [
      new Date(result.testedAt).toISOString(),
      ...COLUMNS.map(column => result[column].toFixed(2)),
    ]);
    return [{ name: 'speed-tests', rows: [['testedAt', ...COLUMNS], ...rows] }];
  },
};
