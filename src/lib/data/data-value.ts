/** The values that JSON, YAML and CSV are converted through. Numbers keep their spelling, and members their order. */
import { AppError } from '../errors';

export class RawNumber {
  constructor(readonly text: string) {}
}

export type DataValue =
  | null
  | boolean
  | string
  | RawNumber
  | DataValue[]
  | Map<string, DataValue>;

/** Input that cannot be read or converted. `detail` is the offending key or row, or the parser's message. */
export class DataError extends AppError {
  constructor(
    code:
      | 'duplicateKey'
      | 'complexKey'
      | 'notATable'
      | 'extraCells'
      | 'yamlSyntax',
    readonly detail = '',
    readonly position?: { line: number; column: number },
  ) {
    super(code);
  }
}

/** Refuses a repeated key, of which a conversion would lose one value. */
export function buildMap(
  entries: [string, DataValue][],
): Map<string, DataValue> {
  const map = new Map<string, DataValue>();
  for (const [key, value] of entries) {
    if (map.has(key)) {
      throw new DataError('duplicateKey', key);
    }
    map.set(key, value);
  }
  return map;
}
