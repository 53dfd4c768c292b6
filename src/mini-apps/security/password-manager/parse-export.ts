/** Reads the exports of other password managers. A password is never trimmed or converted. */
import Papa from 'papaparse';
import { AppError } from '@/lib/errors';
import type { CredentialInput } from './schema';

export type SkipReason = 'notLogin' | 'noPassword' | 'malformed' | 'duplicate';

export interface ParsedExport {
  credentials: CredentialInput[];
  /** `rowNumber` counts CSV records, the header included, or JSON items, from 1. */
  skipped: { rowNumber?: number; name: string; reason: SkipReason }[];
  /** Some LastPass exports write `&` as `&amp;`. */
  hasHtmlEntities: boolean;
}

interface Entry extends CredentialInput {
  rowNumber: number;
  skipReason?: SkipReason;
}

interface BitwardenExport {
  encrypted?: boolean;
  items: {
    type: number;
    name?: string | null;
    notes?: string | null;
    fields?: { name: string | null; value: string | null }[] | null;
    passwordHistory?: { password: string }[] | null;
    login?: {
      uris?: { uri: string | null }[] | null;
      username?: string | null;
      password?: string | null;
      totp?: string | null;
    } | null;
  }[];
}

const COLUMN_NAMES = {
  title: ['name', 'title'],
  site: ['url', 'login_uri', 'website'],
  username: ['username', 'login_username'],
  password: ['password', 'login_password'],
  notes: ['notes', 'note', 'extra'],
  totp: ['totp', 'login_totp', 'otpauth'],
  fields: ['fields'],
  type: ['type'],
};
const NON_LOGIN_SITES = ['http://sn', 'chrome://FirefoxAccounts'];
const BITWARDEN_LOGIN_TYPE = 1;

/** What has no field of its own is kept in the notes, which are in the keychain too. */
function joinNotes(
  totp: string | null | undefined,
  ...lines: (string | null | undefined)[]
): string {
  return [...lines, totp && `TOTP: ${totp}`].filter(Boolean).join('\n');
}

function normalizeHeader(cells: string[]): string[] {
  return cells.map(cell => cell.trim().toLowerCase());
}

function isHeader(cells: string[]): boolean {
  return normalizeHeader(cells).some(name =>
    COLUMN_NAMES.password.includes(name),
  );
}

/** Papa Parse assumes one kind of line end, and would leave any other kind inside a password. */
function normalizeLineEnds(text: string, delimiter: string): string {
  const pattern = new RegExp(
    `(?<=^|[${delimiter}\\r\\n])"[^"]*(?:""[^"]*)*"|\\r\\n?`,
    'g',
  );
  return text.replace(pattern, match => (match.startsWith('"') ? match : '\n'));
}

function readCsv(text: string): Entry[] {
  const delimiter = [',', ';', '\t'].find(candidate =>
    Papa.parse<string[]>(text, { delimiter: candidate, preview: 10 }).data.some(
      isHeader,
    ),
  );
  if (!delimiter) {
    throw new AppError('unknown_file');
  }
  const { data: rows, errors } = Papa.parse<string[]>(
    normalizeLineEnds(text, delimiter),
    { delimiter, newline: '\n' },
  );
  if (errors.length > 0) {
    throw new AppError('unbalanced_quotes');
  }
  const headerIndex = rows.findIndex(isHeader);
  const header = normalizeHeader(rows[headerIndex]);
  // Padding cannot be told from a space that belongs to a password.
  if (
    header.length > 1 &&
    rows[headerIndex].slice(1).every(cell => cell.startsWith(' '))
  ) {
    throw new AppError('padded_cells');
  }
  return rows.flatMap((cells, index): Entry[] => {
    if (
      index <= headerIndex ||
      cells.every(cell => cell.trim() === '') ||
      normalizeHeader(cells).join() === header.join()
    ) {
      return [];
    }
    const getCell = (column: keyof typeof COLUMN_NAMES): string =>
      cells[header.findIndex(name => COLUMN_NAMES[column].includes(name))] ??
      '';
    const site = getCell('site').trim();
    const isLogin =
      ['', 'login'].includes(getCell('type').trim().toLowerCase()) &&
      !NON_LOGIN_SITES.includes(site);
    // Surplus cells mean an unquoted delimiter, which may have split the password.
    const isMalformed = cells.slice(header.length).some(Boolean);
    const loginSkipReason = isMalformed ? 'malformed' : undefined;
    return [
      {
        rowNumber: index + 1,
        skipReason: isLogin ? loginSkipReason : 'notLogin',
        title: getCell('title').trim(),
        site,
        username: getCell('username').trim(),
        password: getCell('password'),
        notes: joinNotes(getCell('totp'), getCell('notes'), getCell('fields')),
      },
    ];
  });
}

function readBitwardenJson(text: string): Entry[] {
  const { encrypted, items }: BitwardenExport = JSON.parse(text);
  if (encrypted) {
    throw new AppError('encrypted_file');
  }
  return items.map(
    ({ type, name, notes, fields, login, passwordHistory }, index) => {
      const [site, ...otherSites] = login?.uris?.map(({ uri }) => uri) ?? [];
      return {
        rowNumber: index + 1,
        skipReason: type === BITWARDEN_LOGIN_TYPE ? undefined : 'notLogin',
        title: String(name ?? ''),
        site: String(site ?? ''),
        username: String(login?.username ?? ''),
        password: String(login?.password ?? ''),
        previousPassword: passwordHistory?.[0]?.password,
        notes: joinNotes(
          login?.totp,
          notes,
          ...otherSites,
          ...(fields ?? []).map(
            field => `${field.name ?? ''}: ${field.value ?? ''}`,
          ),
        ),
      };
    },
  );
}

function readEntries(text: string): Entry[] {
  try {
    return /^\s*\{/.test(text) ? readBitwardenJson(text) : readCsv(text);
  } catch (error) {
    // A parser's own error can quote its input, which is secret.
    throw error instanceof AppError ? error : new AppError('unknown_file');
  }
}

export function parseExport(text: string): ParsedExport {
  const result: ParsedExport = {
    credentials: [],
    skipped: [],
    hasHtmlEntities: false,
  };
  for (const { rowNumber, skipReason, ...credential } of readEntries(text)) {
    if (skipReason || credential.password === '') {
      result.skipped.push({
        rowNumber,
        name: credential.title || credential.site,
        reason: skipReason ?? 'noPassword',
      });
    } else {
      result.credentials.push(credential);
      result.hasHtmlEntities ||= /&(amp|lt|gt|quot|#\d+);/.test(
        credential.password,
      );
    }
  }
  return result;
}
