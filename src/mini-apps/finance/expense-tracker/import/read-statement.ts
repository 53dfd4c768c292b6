/** Turns a statement's rows into entries. A format is decided for a whole column, never per row. */
import type { SkippedRow } from '@/features/csv-import/SkippedRows';
import { forEachBatch, type TaskControl } from '@/lib/batches';
import { isBlankRow, unescapeFormula } from '@/lib/csv';
import type { CalendarDate } from '@/lib/dates';
import type { DecimalMark } from '@/lib/decimal';
import {
  inferDecimalMark,
  parseCurrency,
  parseDirection,
  parseMinorUnits,
  splitAmountCell,
} from './statement-amounts';
import {
  type DateOrder,
  inferDateOrder,
  parseStatementDate,
} from './statement-dates';
import type { ColumnRole, StatementLayout } from './statement-layout';

export interface StatementFormat {
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** The sign of spending in the amount or debit column. */
  spendingSign: 'negative' | 'positive';
}

export interface FormatDetection {
  /** A member is missing when the file does not settle it. */
  format: Partial<StatementFormat>;
  /** For each member that affects the file, a cell that it affects. */
  examples: Partial<Record<keyof StatementFormat, string>>;
}

export interface StatementEntry {
  date: CalendarDate;
  /** Positive for spending, negative for money received. */
  amountMinor: number;
  currency: string;
  note: string;
  categoryName: string;
}

export type SkipReason = 'date' | 'amount' | 'zero' | 'currency' | 'columns';

export interface Statement {
  entries: StatementEntry[];
  skippedRows: SkippedRow<SkipReason>[];
}

const AMOUNT_ROLES = ['amount', 'debit', 'credit'] as const;
const MAX_SKIPPED_TEXT_LENGTH = 200;

function getCell(
  cells: string[],
  { columns }: StatementLayout,
  role: ColumnRole,
): string {
  return cells[columns[role] ?? -1]?.trim() ?? '';
}

/** `evidence` maps what cells prove to one such cell. Conflicting or only ambiguous cells settle nothing. */
function settleChoice<Choice extends string>(
  evidence: Map<Choice | 'ambiguous' | null, string>,
  choices: Choice[],
): Choice | undefined {
  const provenChoices = choices.filter(choice => evidence.has(choice));
  if (provenChoices.length === 0 && !evidence.has('ambiguous')) {
    return choices[0];
  }
  return provenChoices.length === 1 ? provenChoices[0] : undefined;
}

export async function detectFormat(
  rows: string[][],
  layout: StatementLayout,
  control: TaskControl = {},
): Promise<FormatDetection> {
  const dateEvidence = new Map<DateOrder | 'ambiguous' | null, string>();
  const markEvidence = new Map<DecimalMark | 'ambiguous' | null, string>();
  const examples: FormatDetection['examples'] = {};
  let negativeSurplus = 0;
  const dateCells = new Set<string>();

  await forEachBatch(rows.slice(layout.firstDataIndex), control, batch => {
    for (const cells of batch) {
      const dateCell = getCell(cells, layout, 'date');
      if (!/\d/.test(dateCell)) {
        continue;
      }
      if (!dateCells.has(dateCell)) {
        dateCells.add(dateCell);
        dateEvidence.set(inferDateOrder(dateCell), dateCell);
      }
      for (const role of AMOUNT_ROLES) {
        const cell = getCell(cells, layout, role);
        const amount = splitAmountCell(cell);
        if (amount) {
          markEvidence.set(inferDecimalMark(amount.digits), amount.digits);
        }
        if (
          amount &&
          role === 'amount' &&
          !amount.direction &&
          !parseDirection(getCell(cells, layout, 'direction'))
        ) {
          negativeSurplus += amount.isNegative ? 1 : -1;
          examples.spendingSign ??= cell;
        }
        if (amount && role === 'debit' && /[1-9]/.test(amount.digits)) {
          negativeSurplus += amount.isNegative ? 1 : -1;
        }
      }
    }
  });

  examples.dateOrder =
    dateEvidence.get('ambiguous') ??
    dateEvidence.get('dayFirst') ??
    dateEvidence.get('monthFirst');
  examples.decimalMark = markEvidence.get('ambiguous');
  // Mostly positive amounts could be a card's purchases or a savings account's deposits.
  const positiveSign = examples.spendingSign ? undefined : 'positive';
  const bankSign = negativeSurplus >= 0 ? 'negative' : positiveSign;
  return {
    examples,
    format:
      layout.isOwnExport && !examples.dateOrder && !markEvidence.has(',')
        ? { dateOrder: 'dayFirst', decimalMark: '.', spendingSign: 'positive' }
        : {
            dateOrder: settleChoice(dateEvidence, ['dayFirst', 'monthFirst']),
            decimalMark: examples.decimalMark
              ? settleChoice(markEvidence, ['.', ','])
              : '.',
            spendingSign: layout.isOwnExport ? 'positive' : bankSign,
          },
  };
}

export function isCompleteFormat(
  format: Partial<StatementFormat>,
): format is StatementFormat {
  return !!(format.dateOrder && format.decimalMark && format.spendingSign);
}

function readAmount(
  cells: string[],
  layout: StatementLayout,
  format: StatementFormat,
  rowCurrency: string,
): Pick<StatementEntry, 'amountMinor' | 'currency'> | SkipReason {
  let amountMinor = 0;
  let currency = rowCurrency;
  // Some banks put a dash in the unused one of their debit and credit columns.
  const roles = (
    layout.columns.amount === undefined
      ? (['debit', 'credit'] as const)
      : (['amount'] as const)
  ).filter(role => !/^[-–—]?$/.test(getCell(cells, layout, role)));
  for (const role of roles) {
    const amount = splitAmountCell(getCell(cells, layout, role));
    currency = amount?.currency ?? currency;
    const minorUnits =
      amount && parseMinorUnits(amount.digits, format.decimalMark, currency);
    if (!amount || minorUnits === null) {
      return 'amount';
    }
    const statedDirection =
      amount.direction ?? parseDirection(getCell(cells, layout, 'direction'));
    // A debit with the other sign than the rest of its column is a reversal.
    const direction = {
      amount: statedDirection,
      debit: undefined,
      credit: 'credit',
    }[role];
    const isSpending = direction
      ? direction === 'debit'
      : amount.isNegative === (format.spendingSign === 'negative');
    amountMinor += isSpending ? minorUnits : -minorUnits;
  }
  if (amountMinor === 0) {
    return roles.length === 0 ? 'amount' : 'zero';
  }
  return { amountMinor, currency };
}

function readEntry(
  cells: string[],
  layout: StatementLayout,
  format: StatementFormat,
  defaultCurrency: string,
): StatementEntry | SkipReason {
  const date = parseStatementDate(
    getCell(cells, layout, 'date'),
    format.dateOrder,
  );
  if (!date) {
    return 'date';
  }
  // An unquoted delimiter inside a cell has shifted the cells after it.
  if (
    layout.header.length > 0 &&
    !isBlankRow(cells.slice(layout.header.length))
  ) {
    return 'columns';
  }
  const currency = parseCurrency(
    getCell(cells, layout, 'currency') || defaultCurrency,
  );
  const amount = currency
    ? readAmount(cells, layout, format, currency)
    : 'currency';
  if (typeof amount === 'string') {
    return amount;
  }
  const note = [getCell(cells, layout, 'payee'), getCell(cells, layout, 'note')]
    .filter(Boolean)
    .join(' · ');
  return {
    date,
    ...amount,
    note: unescapeFormula(note),
    categoryName: unescapeFormula(getCell(cells, layout, 'category')),
  };
}

/** `defaultCurrency` applies to the rows that name none. */
export async function readStatement(
  rows: string[][],
  layout: StatementLayout,
  format: StatementFormat,
  defaultCurrency: string,
  control: TaskControl = {},
): Promise<Statement> {
  const statement: Statement = { entries: [], skippedRows: [] };
  await forEachBatch(
    rows.slice(layout.firstDataIndex),
    control,
    (batch, startIndex) =>
      batch.forEach((cells, index) => {
        const entry = readEntry(cells, layout, format, defaultCurrency);
        if (typeof entry !== 'string') {
          statement.entries.push(entry);
        } else if (!isBlankRow(cells)) {
          statement.skippedRows.push({
            rowNumber: layout.firstDataIndex + startIndex + index + 1,
            reason: entry,
            text: cells
              .filter(Boolean)
              .join(' · ')
              .slice(0, MAX_SKIPPED_TEXT_LENGTH),
          });
        }
      }),
  );
  return statement;
}
