import { hex } from '@scure/base';
import { eq } from 'drizzle-orm';
import countBy from 'lodash-es/countBy';
import sortBy from 'lodash-es/sortBy';
import { deriveSubkey, KEY_BYTES } from '@/features/file-encryption/keys';
import { AppError } from '@/lib/errors';
import { foldText } from '@/lib/text';
import type { Dependencies } from '@/store/dependencies';
import { isWeakPassword } from './password-strength';
import {
  type Credential,
  type CredentialInput,
  credentials,
  type CredentialSecret,
} from './schema';

type Storage = Pick<Dependencies, 'database' | 'services'>;
export type ListedCredential = Credential & { isReused: boolean };

const FINGERPRINT_KEY_NAME = 'password-manager.fingerprint-key';

/** Returns the title, or else the host of the site, or else the username. */
export function getDisplayName({
  title,
  site,
  username,
}: Pick<Credential, 'title' | 'site' | 'username'>): string {
  return (
    title ||
    site.replace(/^[a-z]+:\/\/([^/@]*@)?(www\.)?/i, '').split(/[/?#]/)[0] ||
    username
  );
}

async function loadFingerprinter({
  services: { secretStore, cryptography },
}: Storage): Promise<(password: string) => string> {
  const storedKey = await secretStore.getSecret(FINGERPRINT_KEY_NAME);
  const key = storedKey
    ? hex.decode(storedKey)
    : cryptography.generateRandomBytes(KEY_BYTES);
  if (!storedKey) {
    await secretStore.setSecret(FINGERPRINT_KEY_NAME, hex.encode(key));
  }
  return password => hex.encode(deriveSubkey(cryptography, key, password));
}

/** Reads no secret. */
export async function listCredentials({
  database,
}: Storage): Promise<ListedCredential[]> {
  const rows = await database.select().from(credentials);
  const counts = countBy(rows, 'fingerprint');
  return sortBy(rows, row => foldText(getDisplayName(row))).map(row => ({
    ...row,
    isReused: counts[row.fingerprint] > 1,
  }));
}

export async function readSecret(
  { services }: Storage,
  secretRef: string,
): Promise<CredentialSecret> {
  const text = await services.secretStore.getSecret(secretRef);
  if (text === null) {
    throw new AppError('missing_secret');
  }
  return JSON.parse(text);
}

async function writeCredential(
  { database, services }: Storage,
  id: string,
  { title, site, username, ...secret }: CredentialInput,
  fingerprint: string,
): Promise<void> {
  const secretRef = `password-manager.${services.cryptography.generateUuid()}`;
  const row = {
    title,
    site,
    username,
    secretRef,
    fingerprint,
    isWeak: await isWeakPassword(secret.password),
    updatedAt: services.clock.getNow().getTime(),
  };
  await services.secretStore.setSecret(secretRef, JSON.stringify(secret));
  await database
    .insert(credentials)
    .values({ id, ...row })
    .onConflictDoUpdate({ target: credentials.id, set: row });
}

/** A duplicate equals a saved login or an earlier input in title, site, username and password. */
export async function partitionDuplicates(
  storage: Storage,
  inputs: CredentialInput[],
): Promise<{ unique: CredentialInput[]; duplicates: CredentialInput[] }> {
  const computeFingerprint = await loadFingerprinter(storage);
  const getIdentity = (
    login: Pick<Credential, 'title' | 'site' | 'username'>,
    fingerprint: string,
  ): string =>
    JSON.stringify([login.title, login.site, login.username, fingerprint]);
  const identities = new Set(
    (await listCredentials(storage)).map(row =>
      getIdentity(row, row.fingerprint),
    ),
  );
  const result = {
    unique: [] as CredentialInput[],
    duplicates: [] as CredentialInput[],
  };
  for (const input of inputs) {
    const identity = getIdentity(input, computeFingerprint(input.password));
    (identities.has(identity) ? result.duplicates : result.unique).push(input);
    identities.add(identity);
  }
  return result;
}

export async function addCredentials(
  storage: Storage,
  inputs: CredentialInput[],
): Promise<void> {
  const computeFingerprint = await loadFingerprinter(storage);
  for (const input of inputs) {
    await writeCredential(
      storage,
      storage.services.cryptography.generateUuid(),
      input,
      computeFingerprint(input.password),
    );
  }
}

/** Keeps the replaced password, and removes the old keychain item only after the row refers to the new one. */
export async function updateCredential(
  storage: Storage,
  { id, secretRef }: Credential,
  input: CredentialInput,
): Promise<void> {
  const computeFingerprint = await loadFingerprinter(storage);
  const oldSecret = await readSecret(storage, secretRef);
  const previousPassword =
    oldSecret.password === input.password
      ? oldSecret.previousPassword
      : oldSecret.password;
  await writeCredential(
    storage,
    id,
    { ...input, previousPassword },
    computeFingerprint(input.password),
  );
  await storage.services.secretStore.deleteSecret(secretRef);
}

export async function deleteCredential(
  { database, services }: Storage,
  { id, secretRef }: Credential,
): Promise<void> {
  await database.delete(credentials).where(eq(credentials.id, id));
  await services.secretStore.deleteSecret(secretRef);
}

/** A login whose keychain item is gone is returned with an empty password. */
export async function readAllCredentials(
  storage: Storage,
): Promise<CredentialInput[]> {
  const inputs: CredentialInput[] = [];
  for (const { title, site, username, secretRef } of await listCredentials(
    storage,
  )) {
    const text = await storage.services.secretStore.getSecret(secretRef);
    inputs.push({
      title,
      site,
      username,
      ...(text === null ? { password: '', notes: '' } : JSON.parse(text)),
    });
  }
  return inputs;
}
