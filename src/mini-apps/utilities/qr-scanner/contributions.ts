import type {
  ExportSource,
  SearchSource,
} from '@/features/catalog/contributions';
import { translate } from './locales';
import { listScans } from './repository';
import { classifyScan } from './scan-content';

export const searchScans: SearchSource = async ({ database }, query, limit) =>
  (await listScans(database, { query, limit })).map(scan => {
    const { title, type } = classifyScan(scan);
    return { recordId: scan.id, title, detail: translate(`types.${type}`) };
  });

export const scanExport: ExportSource = {
  hasRecords: async ({ database }) =>
    (await listScans(database, { limit: 1 })).length > 0,
  async listTables({ database }) {
    const allScans = await listScans(database, {
      limit: Number.MAX_SAFE_INTEGER,
    });
    const rows = allScans.map(({ scannedAt, format, text }) => [
      new Date(scannedAt).toISOString(),
      format,
      text,
    ]);
    return [
      { name: 'scans', rows: [['scannedAt', 'format', 'text'], ...rows] },
    ];
  },
};
