/** The vault's key, PIN and recovery code. */
import { base32crockford, hex } from '@scure/base';
import {
  readDurableSecret,
  writeDurableSecret,
} from '@/features/app-lock/durable-secret';
import { savePin } from '@/features/app-lock/pin';
import { deriveSubkey, KEY_BYTES } from '@/features/file-encryption/keys';
import { AppError } from '@/lib/errors';
import type { Services } from '@/services/services';

export const VAULT_PIN = 'calculator-vault.pin';

const SECRET_NAME = 'calculator-vault.key';
const RECOVERY_CODE_BYTES = 10;

interface VaultSecret {
  key: string;
  recoveryDigest: string;
}

function digestRecoveryCode(
  { cryptography }: Services,
  key: string,
  code: string,
): string {
  // Crockford's Base32 reads O as 0, and I and L as 1.
  const characters = code
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return hex.encode(
    deriveSubkey(cryptography, hex.decode(key), `recovery:${characters}`),
  );
}

export function generateRecoveryCode({ cryptography }: Services): string {
  return base32crockford
    .encode(cryptography.generateRandomBytes(RECOVERY_CODE_BYTES))
    .replace(/(.{4})(?!$)/g, '$1-');
}

/** An existing key is kept, since files may depend on it. */
export async function setUpVault(
  services: Services,
  pin: string,
  recoveryCode: string,
): Promise<void> {
  const existing = await readDurableSecret<VaultSecret>(
    services.secretStore,
    SECRET_NAME,
  );
  const key =
    existing?.key ??
    hex.encode(services.cryptography.generateRandomBytes(KEY_BYTES));
  await writeDurableSecret(services.secretStore, SECRET_NAME, {
    key,
    recoveryDigest: digestRecoveryCode(services, key, recoveryCode),
  });
  await savePin(services, VAULT_PIN, pin);
}

export async function verifyRecoveryCode(
  services: Services,
  code: string,
): Promise<boolean> {
  const secret = await readDurableSecret<VaultSecret>(
    services.secretStore,
    SECRET_NAME,
  );
  return (
    !!secret &&
    digestRecoveryCode(services, secret.key, code) === secret.recoveryDigest
  );
}

export async function readVaultKey({
  secretStore,
}: Services): Promise<Uint8Array> {
  const secret = await readDurableSecret<VaultSecret>(secretStore, SECRET_NAME);
  if (!secret) {
    throw new AppError('cannot_decrypt');
  }
  return hex.decode(secret.key);
}
