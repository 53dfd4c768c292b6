import { Buffer } from 'buffer';
import { desc, eq } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import {
  buildTemporaryFile,
  copyChunks,
  createFileSource,
} from '@/features/file-encryption/chunks';
import {
  openEncryptedFile,
  storeEncryptedFile,
} from '@/features/file-encryption/encrypted-stream';
import { foldText } from '@/lib/text';
import type { LocalFile } from '@/services/files';
import type { Services } from '@/services/services';
import { type MedicalRecord, medicalRecords } from './schema';

interface Context {
  database: Database;
  services: Services;
}

/** Each file has its own key, kept in its row of the encrypted database. */
function readKey(record: MedicalRecord): Uint8Array {
  return Buffer.from(record.encryptionKey, 'base64');
}

export function listRecords(
  database: Database,
  query = '',
  limit = -1,
  offset = 0,
): Promise<MedicalRecord[]> {
  return database
    .select()
    .from(medicalRecords)
    .where(matchSearchText(medicalRecords.searchText, query))
    .orderBy(desc(medicalRecords.date), desc(medicalRecords.id))
    .limit(limit)
    .offset(offset);
}

export interface RecordDetails {
  title: string;
  date: string;
}

export async function addRecord(
  { database, services }: Context,
  details: RecordDetails,
  file: LocalFile,
): Promise<void> {
  const { cryptography, fileSystem } = services;
  const id = cryptography.generateUuid();
  const encryptionKey = Buffer.from(
    cryptography.generateRandomBytes(32),
  ).toString('base64');
  const record = {
    ...details,
    id,
    encryptionKey,
    fileKey: `medical-records/${id}`,
    fileName: file.name,
    mimeType: file.mimeType,
    searchText: foldText(details.title),
  };
  await storeEncryptedFile(
    services,
    readKey(record),
    createFileSource(fileSystem, file),
    record.fileKey,
  );
  await database.insert(medicalRecords).values(record);
  await fileSystem.deleteTemporaryFile(file);
}

export async function updateRecord(
  database: Database,
  id: string,
  details: RecordDetails,
): Promise<void> {
  await database
    .update(medicalRecords)
    .set({ ...details, searchText: foldText(details.title) })
    .where(eq(medicalRecords.id, id));
}

export async function deleteRecord(
  { database, services }: Context,
  { id, fileKey }: MedicalRecord,
): Promise<void> {
  await database.delete(medicalRecords).where(eq(medicalRecords.id, id));
  await services.fileSystem.deleteStoredFile(fileKey);
}

/** Returns a temporary plain copy. */
export async function decryptRecord(
  services: Services,
  record: MedicalRecord,
): Promise<LocalFile> {
  const source = await openEncryptedFile(
    services,
    readKey(record),
    record.fileKey,
  );
  return buildTemporaryFile(
    services.fileSystem,
    { name: record.fileName, mimeType: record.mimeType },
    write => copyChunks(source, write),
  );
}
