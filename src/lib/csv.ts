import Papa from 'papaparse';

// A spreadsheet evaluates a cell with one of these first characters, unless it is a plain number.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)[=+\-@\t\r]/;

/** The byte order mark makes Excel read the file as UTF-8. */
export function formatCsv(rows: string[][]): string {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
