import chunk from 'lodash-es/chunk';
import type { Steps } from '../batches';
import { createScanner, Token } from '../json/scanner';
import { buildMap, type DataValue, RawNumber } from './data-value';

const LITERALS: Record<number, DataValue> = {
  [Token.Null]: null,
  [Token.True]: true,
  [Token.False]: false,
};

/** `text` must be valid JSON, such as the output of formatJson. */
export function* readJsonData(text: string): Steps<DataValue> {
  const scanner = createScanner(text, true);
  // An object's members are collected as alternating names and values.
  const openContainers: DataValue[][] = [[]];
  for (
    let token: number = scanner.scan();
    token !== Token.End;
    token = scanner.scan()
  ) {
    if (token === Token.OpenBrace || token === Token.OpenBracket) {
      openContainers.push([]);
    } else if (token === Token.CloseBrace || token === Token.CloseBracket) {
      const items = openContainers.pop()!;
      openContainers
        .at(-1)!
        .push(
          token === Token.CloseBrace
            ? buildMap(chunk(items, 2) as [string, DataValue][])
            : items,
        );
      yield scanner.getPosition() / text.length;
    } else if (token === Token.String || token === Token.Number) {
      openContainers
        .at(-1)!
        .push(
          token === Token.String
            ? scanner.getTokenValue()
            : new RawNumber(scanner.getTokenValue()),
        );
    } else if (token in LITERALS) {
      openContainers.at(-1)!.push(LITERALS[token]);
    }
  }
  return openContainers[0][0];
}

/** Returns minified JSON. */
export function writeJsonData(value: DataValue): string {
  if (value instanceof Map) {
    return `{${[...value]
      .map(([key, member]) => `${JSON.stringify(key)}:${writeJsonData(member)}`)
      .join(',')}}`;
  }
  if (Array.isArray(value)) {
    return `[${value.map(writeJsonData).join(',')}]`;
  }
  return value instanceof RawNumber ? value.text : JSON.stringify(value);
}
