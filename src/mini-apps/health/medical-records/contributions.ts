import type { AttachmentSource } from '@/features/catalog/contributions';
import { createTableExport } from '@/features/export/create-table-export';
import { decryptRecord, listRecords } from './repository';
import { medicalRecords } from './schema';

export const exportSource = createTableExport(
  medicalRecords,
  'medical-records',
  medicalRecords.date,
  ['Date', 'Title', 'File'],
  record => [record.date, record.title, record.fileName],
);

export const listAttachments: AttachmentSource = async ({
  database,
  services,
}) => {
  const files = [];
  for (const record of await listRecords(database)) {
    files.push(await decryptRecord(services, record));
  }
  return files;
};
