import fc from 'fast-check';
import { formatJson } from './format-json';

const SEEDED = { seed: 20270111, numRuns: 300 };

function isValidJson(text) {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

it.each([
  [
    '64-bit integers',
    '{"id":9223372036854775807,"next":9007199254740993}',
    '{\n  "id": 9223372036854775807,\n  "next": 9007199254740993\n}',
  ],
  [
    'the spelling of numbers',
    '{"a":1.0,"b":1e400,"c":-0,"d":2.50}',
    '{\n  "a": 1.0,\n  "b": 1e400,\n  "c": -0,\n  "d": 2.50\n}',
  ],
  [
    'duplicate keys',
    '{"a":1,"b":2,"a":3}',
    '{\n  "a": 1,\n  "b": 2,\n  "a": 3\n}',
  ],
  [
    'the order of integer keys',
    '{"b":1,"20":2,"3":3}',
    '{\n  "b": 1,\n  "20": 2,\n  "3": 3\n}',
  ],
  ['escapes', '["\\u00e9\\/"]', '[\n  "\\u00e9\\/"\n]'],
])('keeps %s', (_name, input, expected) => {
  expect(formatJson(input, '  ').text).toBe(expected);
});

it('ignores a byte order mark', () => {
  expect(formatJson('\ufeff{"ok":true}', '  ').text).toBe('{\n  "ok": true\n}');
});

it.each([
  ['{\r\n  "a": 1,\r\n  "b": 2\r\n  "c": 3\r\n}', 'commaExpected', 4, 3],
  ['[1,]', 'valueExpected', 1, 4],
  ['{"a":1,}', 'nameExpected', 1, 8],
  ["{'a':1}", 'nameExpected', 1, 2],
  ['["😀" 1]', 'commaExpected', 1, 6],
  ['{"a"', 'unexpectedEnd', 1, 5],
  ['{} {}', 'endExpected', 1, 4],
  ['"a\\x"', 'invalidString', 1, 1],
  ['[1.]', 'invalidNumber', 1, 2],
  ['// note\n1', 'comment', 1, 1],
])('reports the position of the error in %j', (input, code, line, column) => {
  expect(formatJson(input, '  ').error).toEqual({ code, line, column });
});

it('refuses nesting whose indentation would exhaust memory', () => {
  expect(
    formatJson('['.repeat(100_000) + ']'.repeat(100_000), '  ').error.code,
  ).toBe('outputTooLarge');
});

it('lays out any value as JSON.stringify does', () => {
  fc.assert(
    fc.property(
      fc.jsonValue(),
      fc.constantFrom('', '  ', '\t'),
      (value, indent) => {
        expect(formatJson(JSON.stringify(value, null, 3), indent).text).toBe(
          JSON.stringify(value, null, indent),
        );
      },
    ),
    SEEDED,
  );
});

it('accepts exactly what JSON.parse accepts', () => {
  const fragments = fc.constantFrom(
    ...'{ } [ ] , : "a" " \\ 0 1 - . e + true nul'.split(' '),
    ' ',
    '\n',
    '\t',
    '\u00a0',
    '\u0001',
  );
  fc.assert(
    fc.property(fc.array(fragments, { maxLength: 7 }), parts => {
      expect(!formatJson(parts.join(''), '').error).toBe(
        isValidJson(parts.join('')),
      );
    }),
    { ...SEEDED, numRuns: 5000 },
  );
});
