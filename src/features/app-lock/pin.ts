/** PINs and their attempt limit. Both are in the keychain, so a restart changes neither. */
import { hex } from '@scure/base';
import type { Services } from '@/services/services';
import { deriveSubkey, SALT_BYTES } from '../file-encryption/keys';
import { readDurableSecret, writeDurableSecret } from './durable-secret';

export const APP_PIN = 'app-lock.pin';
export const MAX_PIN_LENGTH = 8;
export const PIN_PATTERN = /^\d{4,8}$/;

const MAX_FAILURE_COUNT = 5;
const LOCKOUT_MS = 60_000;
const FAILURE_EXPIRY_MS = 60 * 60_000;

interface Verifier {
  salt: string;
  digest: string;
}

interface Failures {
  count: number;
  /** Of the last failure. */
  uptimeMs: number;
}

export interface PinResult {
  isCorrect: boolean;
  attemptsLeft: number;
  /** How long further attempts are refused. */
  lockoutMs: number;
}

function computeDigest(
  { cryptography }: Services,
  salt: string,
  pin: string,
): string {
  return hex.encode(deriveSubkey(cryptography, hex.decode(salt), pin));
}

function saveFailures(
  { secretStore }: Services,
  name: string,
  failures: Failures,
): Promise<void> {
  return secretStore.setSecret(`${name}.failures`, JSON.stringify(failures));
}

async function loadFailures(
  services: Services,
  name: string,
): Promise<{ count: number; lockoutMs: number }> {
  const text = await services.secretStore.getSecret(`${name}.failures`);
  const failures: Failures = text
    ? JSON.parse(text)
    : { count: 0, uptimeMs: 0 };
  const uptimeMs = services.screenPrivacy.getUptimeMs();
  if (uptimeMs < failures.uptimeMs) {
    // After a reboot, only the time since the boot is known to have elapsed.
    failures.uptimeMs = 0;
    await saveFailures(services, name, failures);
  }
  const elapsedMs = uptimeMs - failures.uptimeMs;
  const count = elapsedMs < FAILURE_EXPIRY_MS ? failures.count : 0;
  return {
    count,
    lockoutMs:
      count < MAX_FAILURE_COUNT ? 0 : Math.max(0, LOCKOUT_MS - elapsedMs),
  };
}

export async function hasPin(
  { secretStore }: Services,
  name: string,
): Promise<boolean> {
  return (await readDurableSecret(secretStore, name)) !== null;
}

export async function savePin(
  services: Services,
  name: string,
  pin: string,
): Promise<void> {
  const salt = hex.encode(
    services.cryptography.generateRandomBytes(SALT_BYTES),
  );
  await writeDurableSecret(services.secretStore, name, {
    salt,
    digest: computeDigest(services, salt, pin),
  });
  await services.secretStore.deleteSecret(`${name}.failures`);
}

async function runAttempt(
  services: Services,
  name: string,
  pin: string,
): Promise<PinResult> {
  const failures = await loadFailures(services, name);
  if (failures.lockoutMs > 0) {
    return { isCorrect: false, attemptsLeft: 0, lockoutMs: failures.lockoutMs };
  }
  // Counted before the comparison, so that ending the process gains no attempt.
  const count = failures.count + 1;
  await saveFailures(services, name, {
    count,
    uptimeMs: services.screenPrivacy.getUptimeMs(),
  });
  const verifier = await readDurableSecret<Verifier>(
    services.secretStore,
    name,
  );
  if (
    verifier &&
    computeDigest(services, verifier.salt, pin) === verifier.digest
  ) {
    await services.secretStore.deleteSecret(`${name}.failures`);
    return { isCorrect: true, attemptsLeft: MAX_FAILURE_COUNT, lockoutMs: 0 };
  }
  const attemptsLeft = Math.max(0, MAX_FAILURE_COUNT - count);
  return {
    isCorrect: false,
    attemptsLeft,
    lockoutMs: attemptsLeft === 0 ? LOCKOUT_MS : 0,
  };
}

let lastAttempt: Promise<unknown> = Promise.resolve();

/** Attempts run one after another, so that each sees the count of the one before. */
export function verifyPin(
  services: Services,
  name: string,
  pin: string,
): Promise<PinResult> {
  const attempt = lastAttempt.then(() => runAttempt(services, name, pin));
  lastAttempt = attempt.catch(() => undefined);
  return attempt;
}
