/** HOTP (RFC 4226) and TOTP (RFC 6238). */
import { base32nopad } from '@scure/base';
import { Buffer } from 'buffer';
import { AppError } from '@/lib/errors';
import type { Cryptography } from '@/services/cryptography';
import type { TotpAccount } from './schema';

export interface NewAccount extends Omit<TotpAccount, 'id' | 'secretRef'> {
  /** Upper-case Base32 without padding. */
  secret: string;
}

/** An account as a link, a file or the form states it. */
export interface AccountFields {
  type?: unknown;
  issuer: string;
  label: string;
  secret?: unknown;
  algorithm?: unknown;
  digits?: unknown;
  period?: unknown;
  counter?: unknown;
}

export const HASH_NAMES = {
  SHA1: 'sha1',
  SHA256: 'sha256',
  SHA512: 'sha512',
} as const;
const MAX_SECRET_LENGTH = 1024;

/** Services issue secrets of any length, so trailing bits that fill no byte are dropped. */
export function decodeSecret(secret: string): Uint8Array {
  return base32nopad
    .decode(secret.padEnd(Math.ceil(secret.length / 8) * 8, 'A'))
    .subarray(0, Math.floor((secret.length * 5) / 8));
}

function parseInteger(value: unknown, min: number, max: number): number {
  if (
    !/^\d+$/.test(String(value)) ||
    Number(value) < min ||
    Number(value) > max
  ) {
    throw new AppError('unsupported_account');
  }
  return Number(value);
}

/** Applies the defaults. Throws `invalid_secret` or `unsupported_account` instead of producing wrong codes. */
export function normalizeAccount(fields: AccountFields): NewAccount {
  const type = String(fields.type ?? 'totp').toLowerCase();
  const algorithm = String(fields.algorithm ?? 'SHA1')
    .toUpperCase()
    .replace('-', '');
  if (!['totp', 'hotp'].includes(type) || !(algorithm in HASH_NAMES)) {
    throw new AppError('unsupported_account');
  }
  const secret = String(fields.secret ?? '').replace(/[\s-]/g, '');
  if (secret.length > MAX_SECRET_LENGTH || !/^[a-z2-7]{2,}=*$/i.test(secret)) {
    throw new AppError('invalid_secret');
  }
  return {
    issuer: fields.issuer.trim(),
    label: fields.label.trim(),
    secret: base32nopad.encode(
      decodeSecret(secret.replaceAll('=', '').toUpperCase()),
    ),
    algorithm: algorithm as NewAccount['algorithm'],
    digits: parseInteger(fields.digits ?? 6, 5, 10),
    period: type === 'totp' ? parseInteger(fields.period ?? 30, 1, 86_400) : 30,
    counter:
      type === 'hotp'
        ? parseInteger(fields.counter ?? 0, 0, Number.MAX_SAFE_INTEGER)
        : null,
  };
}

export function generateCode(
  cryptography: Cryptography,
  account: NewAccount,
  now: Date,
): string {
  const counter =
    account.counter ?? Math.floor(now.getTime() / 1000 / account.period);
  const hasher = cryptography.createHasher(
    HASH_NAMES[account.algorithm],
    decodeSecret(account.secret),
  );
  hasher.update(Buffer.from(counter.toString(16).padStart(16, '0'), 'hex'));
  const digest = Buffer.from(hasher.digest());
  const value = digest.readUInt32BE(digest[digest.length - 1] % 16) % 2 ** 31;
  return String(value % 10 ** account.digits).padStart(account.digits, '0');
}

export function getSecondsRemaining(period: number, now: Date): number {
  return period - (Math.floor(now.getTime() / 1000) % period);
}

export function getAccountTitle({
  issuer,
  label,
}: Pick<NewAccount, 'issuer' | 'label'>): string {
  return issuer || label;
}
