import { detectDelimiter, formatCsv, parseCsv, unescapeFormula } from './csv';
import { decodeText } from './encodings';

it.each(['=1+1', '+49 30', '@home', '-2+3'])(
  'exports %s as text and reads it back',
  async note => {
    const [[, cell]] = await parseCsv(formatCsv([['-4.20', note]]));
    expect([cell, unescapeFormula(cell)]).toEqual([`'${note}`, note]);
  },
);

it('keeps a negative number a number', () => {
  expect(formatCsv([['-4.20']])).toBe('\ufeff-4.20\r\n');
});

it('finds semicolons among decimal commas', () => {
  expect(detectDelimiter('item;price\nTea;1,50\nRice, brown;12,00\n')).toBe(
    ';',
  );
});

it('reads quoted line breaks across chunks', async () => {
  const rows = Array.from({ length: 30_000 }, (_, index) => [
    `00${index}`,
    'first\nsecond, "third"',
  ]);
  expect(await parseCsv(formatCsv(rows))).toEqual(rows);
});

it('names the row of an unclosed quote', async () => {
  await expect(parseCsv('a,b\n1,2\n3,"x\n4,5\n')).rejects.toMatchObject({
    rowNumber: 3,
  });
});

it('stops when cancelled', async () => {
  await expect(
    parseCsv('a,b\n'.repeat(200_000), { signal: AbortSignal.abort() }),
  ).rejects.toThrow('cancelled');
});

it('decodes UTF-16 only when asked to', () => {
  const bytes = Uint8Array.of(0x61, 0, 0x62, 0);
  expect([decodeText(bytes, 'utf-8'), decodeText(bytes, 'utf-16le')]).toEqual([
    null,
    'ab',
  ]);
});
