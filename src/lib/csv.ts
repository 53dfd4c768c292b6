import countBy from 'lodash-es/countBy';
import maxBy from 'lodash-es/maxBy';
import Papa from 'papaparse';
import { type TaskControl, yieldControl } from './batches';
import { AppError } from './errors';

// A spreadsheet evaluates a cell with one of these first characters, unless it is a plain number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;
// A tie goes to the earlier one, because commas also occur in numbers and in text.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 32 * 1024;
const CHUNK_LENGTH = 256 * 1024;

/** A stray or unclosed quote, which would merge the rows that follow it. */
export class CsvQuoteError extends AppError {
  constructor(readonly rowNumber: number) {
    super('csv_quote');
  }
}

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv(rows: string[][]): string {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that formatCsv puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell.slice(1))
    ? cell.slice(1)
    : cell;
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every(cell => cell.trim() === '');
}

/** Picks the delimiter that gives the most rows of one width, so that title rows do not count. */
export function detectDelimiter(text: string): string {
  const countRegularRows = (delimiter: string): number => {
    const { data } = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
    });
    const widths = data.map(cells => cells.length).filter(width => width > 1);
    return Math.max(0, ...Object.values(countBy(widths)));
  };
  const delimiter = maxBy(DELIMITERS, countRegularRows)!;
  return countRegularRows(delimiter) > 0 ? delimiter : ',';
}

/** Cells stay text. Blank rows are kept, so that index + 1 is the row number that a spreadsheet shows. */
export function parseCsv(
  text: string,
  control: TaskControl = {},
  delimiter?: string,
): Promise<string[][]> {
  const body = text
    .replace(/^\ufeff/, '')
    .replace(/\r\n?/g, '\n')
    .replace(/\n$/, '');
  const rows: string[][] = [];
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(body, {
      delimiter: delimiter ?? detectDelimiter(body),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(
        { data, errors, meta }: Papa.ParseResult<string[]>,
        parser: Papa.Parser,
      ) {
        parser.pause();
        // An error past `data` is in the row that the chunk cut off, which is parsed again.
        const error = errors.find(({ row = 0 }) => row < data.length);
        if (error) {
          reject(new CsvQuoteError(rows.length + (error.row ?? 0) + 1));
          return;
        }
        data.forEach(cells => rows.push(cells));
        yieldControl(control, meta.cursor / (body.length || 1)).then(
          () => parser.resume(),
          reject,
        );
      },
      complete: () => resolve(rows),
    });
  });
}
