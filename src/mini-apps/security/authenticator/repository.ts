import { eq, sql } from 'drizzle-orm';
import {
  readDurableSecret,
  writeDurableSecret,
} from '@/features/app-lock/durable-secret';
import type { Dependencies } from '@/store/dependencies';
import type { NewAccount } from './otp';
import { type TotpAccount, totpAccounts } from './schema';

type Storage = Pick<Dependencies, 'database' | 'services'>;
export type SecretsByRef = Record<string, string | undefined>;

// One item for all accounts, because a keychain read can take a second on Android.
const SECRETS_NAME = 'authenticator.secrets';

export async function readSecrets({
  services,
}: Storage): Promise<SecretsByRef> {
  return (
    (await readDurableSecret<SecretsByRef>(
      services.secretStore,
      SECRETS_NAME,
    )) ?? {}
  );
}

export function listAccounts({ database }: Storage): Promise<TotpAccount[]> {
  return database
    .select()
    .from(totpAccounts)
    .orderBy(
      sql`lower(coalesce(nullif(${totpAccounts.issuer}, ''), ${totpAccounts.label}))`,
      totpAccounts.label,
    );
}

/** The secrets are written first, so that no row lacks one. */
export async function addAccounts(
  storage: Storage,
  accounts: NewAccount[],
): Promise<void> {
  const { database, services } = storage;
  const secrets = await readSecrets(storage);
  const rows = accounts.map(({ secret, ...account }) => {
    const id = services.cryptography.generateUuid();
    secrets[id] = secret;
    return { ...account, id, secretRef: id };
  });
  await writeDurableSecret(services.secretStore, SECRETS_NAME, secrets);
  await database.transaction(async transaction => {
    for (const row of rows) {
      await transaction.insert(totpAccounts).values(row);
    }
  });
}

export async function updateAccount(
  { database }: Storage,
  id: string,
  changes: Partial<Pick<TotpAccount, 'issuer' | 'label' | 'counter'>>,
): Promise<void> {
  await database
    .update(totpAccounts)
    .set(changes)
    .where(eq(totpAccounts.id, id));
}

export async function deleteAccount(
  storage: Storage,
  { id, secretRef }: TotpAccount,
): Promise<void> {
  const secrets = await readSecrets(storage);
  delete secrets[secretRef];
  await storage.database.delete(totpAccounts).where(eq(totpAccounts.id, id));
  await writeDurableSecret(storage.services.secretStore, SECRETS_NAME, secrets);
}
