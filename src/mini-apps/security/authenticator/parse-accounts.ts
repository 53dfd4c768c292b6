/** Reads otpauth links, Google Authenticator transfer codes, and Aegis and 2FAS files. */
import { base32nopad, base64nopad } from '@scure/base';
import { Buffer } from 'buffer';
import { Reader } from 'protobufjs/minimal';
import { AppError, getErrorDetails } from '@/lib/errors';
import {
  type AccountFields,
  getAccountTitle,
  type NewAccount,
  normalizeAccount,
} from './otp';

export interface ParsedAccounts {
  accounts: NewAccount[];
  skipped: { title: string; errorCode: string }[];
  /** A large transfer spans several QR codes. */
  batch?: { id: number; index: number; size: number };
}

const VARINT = 0;
const LENGTH_DELIMITED = 2;
// Indexed by the enum values of the transfer format, in which 0 is "unspecified".
const TRANSFER_ALGORITHMS = ['SHA1', 'SHA1', 'SHA256', 'SHA512'];
const TRANSFER_DIGITS = [6, 6, 8];
const TRANSFER_TYPES = ['totp', 'hotp', 'totp'];

/** Splits `issuer:account`. A stated issuer wins over the prefix. */
function splitName(
  name: string,
  issuer?: string,
): Pick<AccountFields, 'issuer' | 'label'> {
  const index =
    issuer && name.startsWith(`${issuer}:`) ? issuer.length : name.indexOf(':');
  return {
    issuer: issuer || name.slice(0, Math.max(index, 0)),
    label: name.slice(index + 1),
  };
}

function parseQuery(query: string): Map<string, string | undefined> {
  return new Map(
    query.split('&').map(pair => {
      const [name, ...value] = pair.split('=');
      return [name.toLowerCase(), value.join('=') || undefined];
    }),
  );
}

function collectAccounts(entries: AccountFields[]): ParsedAccounts {
  const result: ParsedAccounts = { accounts: [], skipped: [] };
  for (const fields of entries) {
    try {
      result.accounts.push(normalizeAccount(fields));
    } catch (error) {
      result.skipped.push({
        title: getAccountTitle(fields),
        errorCode: getErrorDetails(error).code,
      });
    }
  }
  return result;
}

/** Returns the values of each protobuf field by its number. */
function readMessage(bytes: Uint8Array): {
  numbers: number[];
  buffers: Uint8Array[][];
} {
  const reader = new Reader(bytes);
  const numbers: number[] = [];
  const buffers: Uint8Array[][] = [];
  while (reader.pos < reader.len) {
    const tag = reader.uint32();
    const fieldNumber = Math.floor(tag / 8);
    if (tag % 8 === VARINT) {
      numbers[fieldNumber] = Number(String(reader.uint64()));
    } else if (tag % 8 === LENGTH_DELIMITED) {
      buffers[fieldNumber] = [...(buffers[fieldNumber] ?? []), reader.bytes()];
    } else {
      reader.skipType(tag % 8);
    }
  }
  return { numbers, buffers };
}

function readTransferAccount(bytes: Uint8Array): AccountFields {
  const { numbers, buffers } = readMessage(bytes);
  const getBytes = (fieldNumber: number): Buffer =>
    Buffer.from(buffers[fieldNumber]?.[0] ?? []);
  return {
    ...splitName(getBytes(2).toString('utf8'), getBytes(3).toString('utf8')),
    secret: base32nopad.encode(getBytes(1)),
    algorithm: TRANSFER_ALGORITHMS[numbers[4] ?? 0] ?? 'unknown',
    digits: TRANSFER_DIGITS[numbers[5] ?? 0] ?? 'unknown',
    type: TRANSFER_TYPES[numbers[6] ?? 0] ?? 'unknown',
    counter: numbers[7],
  };
}

function readLink(link: string): ParsedAccounts {
  const [, scheme, type, path, query] =
    /^(otpauth|otpauth-migration):\/\/(\w+)\/?([^?]*)\?([^#]*)/i.exec(
      link.trim(),
    )!;
  const parameters = parseQuery(query);
  if (scheme.toLowerCase() === 'otpauth-migration') {
    const { numbers, buffers } = readMessage(
      base64nopad.decode(
        decodeURIComponent(parameters.get('data')!).replaceAll('=', ''),
      ),
    );
    return {
      ...collectAccounts(buffers[1].map(readTransferAccount)),
      batch: {
        size: numbers[3] || 1,
        index: numbers[4] ?? 0,
        id: numbers[5] ?? 0,
      },
    };
  }
  const getParameter = (name: string): string | undefined => {
    const value = parameters.get(name);
    return value && decodeURIComponent(value.replace(/\+/g, ' '));
  };
  const account = normalizeAccount({
    ...splitName(decodeURIComponent(path), getParameter('issuer')),
    type: getParameter('encoder') ?? type,
    secret: getParameter('secret'),
    algorithm: getParameter('algorithm'),
    digits: getParameter('digits'),
    period: getParameter('period'),
    counter: getParameter('counter'),
  });
  return { accounts: [account], skipped: [] };
}

interface ExportFile {
  db?:
    | string
    | {
        entries: {
          type: string;
          name?: string;
          issuer?: string;
          info?: Record<string, unknown>;
        }[];
      };
  servicesEncrypted?: string;
  services: {
    name?: string;
    secret?: string;
    otp?: Record<string, string | undefined>;
  }[];
}

function readFile(text: string): ParsedAccounts {
  const { db, services, servicesEncrypted }: ExportFile = JSON.parse(text);
  if (typeof db === 'string' || servicesEncrypted) {
    throw new AppError('encrypted_file');
  }
  return collectAccounts(
    db
      ? db.entries.map(({ type, name, issuer, info }) => ({
          ...info,
          type,
          algorithm: info?.algo,
          issuer: issuer ?? '',
          label: name ?? '',
        }))
      : services.map(({ name, secret, otp }) => ({
          ...otp,
          type: otp?.tokenType,
          secret,
          issuer: name || otp?.issuer || '',
          label: otp?.account ?? otp?.label ?? '',
        })),
  );
}

/** A parser's own error can quote its input, which is secret, so it is replaced by `errorCode`. */
function runParser(
  parse: () => ParsedAccounts,
  errorCode: string,
): ParsedAccounts {
  try {
    return parse();
  } catch (error) {
    throw error instanceof AppError ? error : new AppError(errorCode);
  }
}

export function isAccountLink(text: string): boolean {
  return /^\s*otpauth/i.test(text) && text.includes('://');
}

export function parseLink(link: string): ParsedAccounts {
  return runParser(() => readLink(link), 'invalid_link');
}

export function parseExportFile(text: string): ParsedAccounts {
  return runParser(() => readFile(text), 'unknown_file');
}
