import { formatCsv, isBlankRow } from '../csv';
import { buildMap, DataError, type DataValue } from './data-value';
import { writeJsonData } from './json-data';

/** The first row names the members. Every value stays text. */
export function readCsvData([header = [], ...rows]: string[][]): DataValue {
  return rows.flatMap((cells, index) => {
    if (!isBlankRow(cells.slice(header.length))) {
      throw new DataError('extraCells', String(index + 2));
    }
    const isEmptyLine =
      cells.length === 1 && cells[0] === '' && header.length > 1;
    return isEmptyLine
      ? []
      : [buildMap(header.map((name, column) => [name, cells[column] ?? '']))];
  });
}

function formatCell(value: DataValue = null): string {
  if (value === null) {
    return '';
  }
  return typeof value === 'string' ? value : writeJsonData(value);
}

/** Takes an object or a list of objects. A nested value is written as JSON. */
export function writeCsvData(value: DataValue): string {
  const records = Array.isArray(value) ? value : [value];
  if (
    !records.every(
      (record): record is Map<string, DataValue> => record instanceof Map,
    )
  ) {
    throw new DataError('notATable');
  }
  const header = [...new Set(records.flatMap(record => [...record.keys()]))];
  return formatCsv([
    header,
    ...records.map(record => header.map(name => formatCell(record.get(name)))),
  ]).replace(/^\ufeff/, '');
}
