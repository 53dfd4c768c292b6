import { Buffer } from 'buffer';
import { formatCsv, parseCsv } from '@/lib/csv';
import { decodeText } from '@/lib/encodings';
import { toDecimalText } from '@/lib/money';
import { createTestContext } from '../../../../../dev/testing/create-test-services';
import { exportSource } from '../contributions';
import { listExpenses, saveExpense } from '../repository';
import { importEntries } from './import-repository';
import {
  detectFormat,
  isCompleteFormat,
  readStatement,
} from './read-statement';
import cases from './statement-cases.json';
import { parseStatementDate } from './statement-dates';
import { detectLayout } from './statement-layout';

const HEADER = 'Date,Description,Amount\n';
let context;
let importCount = 0;
beforeEach(async () => (context = await createTestContext()));

async function readText(text, answers = {}) {
  const rows = await parseCsv(text);
  const layout = detectLayout(rows);
  const format = { ...(await detectFormat(rows, layout)).format, ...answers };
  return {
    format,
    ...(isCompleteFormat(format) &&
      (await readStatement(rows, layout, format, 'USD'))),
  };
}

async function importText(text, control?) {
  const { entries } = await readText(text);
  return importEntries(
    context.database,
    {
      entries,
      idPrefix: `${importCount++}`,
      createdAt: 0,
      deviceCurrency: 'USD',
    },
    control,
  );
}

it.each(cases)('imports $id', async ({ input, expected }) => {
  const addedPerFile = [];
  for (const { text, base64, encoding } of input.files) {
    addedPerFile.push(
      await importText(
        base64 ? decodeText(Buffer.from(base64, 'base64'), encoding) : text,
      ),
    );
  }
  const signedRows = (await listExpenses(context.database, {})).map(
    ({ date, note, amountMinor }) => ({
      date,
      note,
      amount: toDecimalText(-amountMinor, 'USD'),
    }),
  );
  expect(addedPerFile).toEqual(expected.addedPerFile);
  expect(signedRows.map(row => JSON.stringify(row)).sort()).toEqual(
    expected.signedRows.map(row => JSON.stringify(row)).sort(),
  );
});

it.each([
  ['dateOrder', '02/03/2027,Cafe,-3.50\n04/05/2027,Train,-12.00'],
  ['dateOrder', '13/03/2027,Cafe,-3.50\n03/14/2027,Train,-12.00'],
  ['decimalMark', '2027-01-02,Rent,-1.250'],
  ['spendingSign', '2027-01-02,Cafe,3.50'],
])('leaves %s open for %j', async (key, body) => {
  expect((await readText(HEADER + body)).format[key]).toBeUndefined();
});

it.each([
  ['dayFirst', ['2027-03-02', '2027-05-04']],
  ['monthFirst', ['2027-02-03', '2027-04-05']],
])('applies the answer %s', async (dateOrder, expected) => {
  const { entries } = await readText(
    `${HEADER}02/03/2027,Cafe,-3.50\n04/05/2027,Train,-12.00\n`,
    { dateOrder },
  );
  expect(entries.map(entry => entry.date)).toEqual(expected);
});

it.each([
  '2027-03-15T23:30:00Z',
  '20270315',
  '15.03.27',
  '15-Mar-27',
  'March 15, 2027',
  '15. März 2027',
  'Mon, 15 Mar 2027',
])('reads the date %s', cell => {
  expect(parseStatementDate(cell, 'dayFirst')).toBe('2027-03-15');
});

it.each([
  ['no header', '2027-01-20,Metro,-2.90'],
  ['a direction column', 'Datum;Text;Umsatz;S/H\n20.01.2027;Metro;2,90;S'],
  [
    'a status column',
    'Date,Description,Amount,Status\n2027-01-20,Metro,-2.90,C',
  ],
  ['negative debits', 'Date,Details,Debit,Credit\n2027-01-20,Metro,-2.90,'],
  ['a DR suffix', `${HEADER}2027-01-20,Metro,2.90 DR`],
  [
    'a balance first',
    'Balance,Date,Payee,Amount\n100.00,2027-01-20,Metro,-2.90',
  ],
])('reads a file with %s', async (_name, text) => {
  expect((await readText(text)).entries).toMatchObject([
    { date: '2027-01-20', note: 'Metro', amountMinor: 290 },
  ]);
});

it('reads a negative among positive debits as a reversal', async () => {
  const { entries } = await readText(
    'Date,Details,Debit,Credit\n2027-01-20,A,1.00,\n2027-01-21,B,2.00,\n2027-01-22,B,-2.00,',
  );
  expect(entries.map(entry => entry.amountMinor)).toEqual([100, 200, -200]);
});

it('lists skipped rows with their numbers', async () => {
  const { skippedRows } = await readText(
    `${HEADER}2027-01-20,Metro,-2.90\n\n2027-02-30,A,-1\n2027-01-21,B,n/a\n2027-01-22,C,-4,20\n2027-01-23,D,-1.00`,
  );
  expect(skippedRows.map(row => [row.rowNumber, row.reason])).toEqual([
    [4, 'date'],
    [5, 'amount'],
    [6, 'columns'],
  ]);
});

it('recognizes an imported expense after it was edited', async () => {
  await importText(`${HEADER}2027-01-20,METRO 123,-2.90`);
  const [expense] = await listExpenses(context.database, {});
  await saveExpense(context.database, { ...expense, note: 'Metro' }, 'USD');
  expect(await importText(`${HEADER}2027-01-20,METRO 123,-2.90`)).toBe(0);
});

it('finds nothing new in its own export', async () => {
  await importText(`${HEADER}2027-01-20,=1+1,-2.90\n2027-01-21,Pay,100.00`);
  const [{ rows }] = await exportSource.listTables(context);
  expect(await importText(formatCsv(rows))).toBe(0);
});

it('adds nothing when cancelled', async () => {
  const controller = new AbortController();
  const control = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0 && controller.abort(),
  };
  await expect(
    importText(HEADER + '2027-01-20,Metro,-2.90\n'.repeat(2000), control),
  ).rejects.toThrow('cancelled');
  expect(await listExpenses(context.database, {})).toEqual([]);
});
