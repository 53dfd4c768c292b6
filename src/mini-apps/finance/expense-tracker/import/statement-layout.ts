/** Finds a statement's header and proposes a column for each role. */
import maxBy from 'lodash-es/maxBy';
import sumBy from 'lodash-es/sumBy';
import { isBlankRow } from '@/lib/csv';
import { foldText } from '@/lib/text';
import {
  parseCurrency,
  parseDirection,
  splitAmountCell,
} from './statement-amounts';
import { isStatementDate } from './statement-dates';

export const EXPORT_HEADER = ['Date', 'Amount', 'Currency', 'Category', 'Note'];
export const COLUMN_ROLES = [
  'date',
  'amount',
  'debit',
  'credit',
  'direction',
  'payee',
  'note',
  'currency',
  'category',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface StatementLayout {
  /** Empty when the file has no header. */
  header: string[];
  firstDataIndex: number;
  columns: ColumnMapping;
  /** A currency that the header names, as in "Amount (EUR)". */
  currency?: string;
  isOwnExport: boolean;
}

const SAMPLE_ROW_COUNT = 200;
const NON_AMOUNT_PATTERN =
  /balance|saldo|solde|kontostand|original|ursprung|foreign|number|nummer|\bid\b|creditor|date|datum/;

// Patterns for folded header cells, the best match first.
const HEADER_PATTERNS: Record<Exclude<ColumnRole, 'direction'>, RegExp[]> = {
  date: [
    /^(date|datum|fecha|data)$|transaction date|buchung/,
    /date|datum|fecha|valuta|wertstellung/,
  ],
  amount: [
    /^(amount|betrag|umsatz|montant|importe|importo|bedrag)\b/,
    /^(?!.*(debit|credit)).*(amount|betrag)|^(value|sum|summe|total|price|preis|cost)\b/,
  ],
  debit: [
    /debit|withdrawal|paid out|money out|outflow|^soll\b|belastung|ausgang|ausgabe/,
  ],
  credit: [
    /credit|deposit|paid in|money in|inflow|^haben\b|gutschrift|eingang|einnahme/,
  ],
  payee: [
    /payee|merchant|counterparty|empfanger|begunstigter|auftraggeber|^name$/,
  ],
  note: [
    /description|verwendungszweck|beschreibung|libelle|concepto|omschrijving/,
    /details|^note|notiz|memo|narrative|text$|reference/,
  ],
  currency: [/^(currency|wahrung|waehrung|devise|moneda|ccy)$/],
  category: [/^(category|kategorie|categorie)$/],
};

function isAmountCell(cell: string): boolean {
  return splitAmountCell(cell) !== null && !isStatementDate(cell);
}

function isDataRow(cells: string[]): boolean {
  return cells.some(isStatementDate) && cells.some(isAmountCell);
}

function matchHeader(cells: string[]): ColumnMapping {
  const names = cells.map(cell =>
    foldText(cell)
      .replace(/[_\s]+/g, ' ')
      .trim(),
  );
  const columns: ColumnMapping = {};
  for (const [role, patterns] of Object.entries(HEADER_PATTERNS) as [
    ColumnRole,
    RegExp[],
  ][]) {
    const isAmountRole =
      role === 'amount' || role === 'debit' || role === 'credit';
    const isAvailable = (name: string, index: number): boolean =>
      !Object.values(columns).includes(index) &&
      !(isAmountRole && NON_AMOUNT_PATTERN.test(name));
    columns[role] = patterns
      .map(pattern =>
        names.findIndex(
          (name, index) => isAvailable(name, index) && pattern.test(name),
        ),
      )
      .find(index => index >= 0);
  }
  return columns;
}

export function hasRequiredColumns({
  date,
  amount,
  debit,
  credit,
}: ColumnMapping): boolean {
  return date !== undefined && (amount ?? debit ?? credit) !== undefined;
}

function findHeaderIndex(rows: string[][]): number {
  const namedIndex = rows.findIndex(
    cells =>
      !cells.some(isStatementDate) && hasRequiredColumns(matchHeader(cells)),
  );
  if (namedIndex >= 0) {
    return namedIndex;
  }
  // Otherwise it is the last row of text that is as wide as the first row of data.
  const dataIndex = rows.findIndex(isDataRow);
  return rows
    .slice(0, Math.max(0, dataIndex))
    .map(
      cells =>
        cells.length >= rows[dataIndex].length &&
        cells.filter(Boolean).length > 1 &&
        !cells.some(isStatementDate),
    )
    .lastIndexOf(true);
}

/** Checks the header's proposal against the cells, and fills its gaps from them. */
function inferColumns(header: string[], dataRows: string[][]): ColumnMapping {
  const columns = matchHeader(header);
  const indexes = [...(maxBy(dataRows, cells => cells.length) ?? []).keys()];
  const listValues = (index: number): string[] =>
    dataRows.map(cells => cells[index]?.trim()).filter(Boolean);
  const listColumnsOf = (test: (cell: string) => unknown): number[] =>
    indexes.filter(
      index =>
        listValues(index).filter(test).length > listValues(index).length / 2,
    );
  const isUnassigned = (index: number): boolean =>
    !Object.values(columns).includes(index);

  const amountIndexes = listColumnsOf(isAmountCell);
  for (const role of ['amount', 'debit', 'credit'] as const) {
    const index = columns[role];
    if (
      index !== undefined &&
      listValues(index).length > 0 &&
      !amountIndexes.includes(index) &&
      listValues(index).some(cell => /\p{L}/u.test(cell))
    ) {
      columns[role] = undefined;
    }
  }
  if (columns.debit !== undefined && columns.credit !== undefined) {
    columns.amount = undefined;
  } else if (columns.amount !== undefined) {
    columns.debit = columns.credit = undefined;
  } else if (
    (columns.debit ?? columns.credit) === undefined &&
    amountIndexes.length === 1
  ) {
    // With several numeric columns, one could be a balance, so the user chooses.
    columns.amount = amountIndexes[0];
  }
  const dateIndexes = listColumnsOf(isStatementDate);
  if (columns.date === undefined || !dateIndexes.includes(columns.date)) {
    columns.date = dateIndexes[0] ?? columns.date;
  }
  // Signed amounts need no indicator, and a status column can also hold a "C".
  if (
    !listValues(columns.amount ?? -1).some(
      cell => splitAmountCell(cell)?.isNegative,
    )
  ) {
    columns.direction = listColumnsOf(parseDirection).find(isUnassigned);
  }
  columns.currency ??= listColumnsOf(
    cell => /^[A-Z]{3}$/.test(cell) && parseCurrency(cell),
  ).find(isUnassigned);
  if ((columns.note ?? columns.payee) === undefined) {
    const textIndexes = listColumnsOf(cell => /\p{L}/u.test(cell)).filter(
      isUnassigned,
    );
    columns.note = maxBy(textIndexes, index =>
      sumBy(listValues(index), 'length'),
    );
  }
  return columns;
}

export function detectLayout(rows: string[][]): StatementLayout {
  const startIndex = Math.max(
    0,
    rows.findIndex(cells => !isBlankRow(cells)),
  );
  const sampleRows = rows.slice(0, startIndex + SAMPLE_ROW_COUNT);
  const headerIndex = findHeaderIndex(sampleRows);
  const header = rows[headerIndex] ?? [];
  const dataRows = sampleRows
    .slice(headerIndex + 1)
    .filter(cells => cells.some(isStatementDate));
  const columns = inferColumns(header, dataRows);
  const amountHeader = header[columns.amount ?? columns.debit ?? -1] ?? '';
  return {
    header,
    firstDataIndex: headerIndex + 1,
    columns,
    currency: amountHeader
      .split(/[\s()[\]_]+/)
      .map(parseCurrency)
      .find(Boolean),
    isOwnExport: EXPORT_HEADER.every((name, index) => header[index] === name),
  };
}
