import fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { finishSteps } from '../batches';
import { detectDelimiter, parseCsv } from '../csv';
import { readCsvData, writeCsvData } from './csv-data';
import { readJsonData, writeJsonData } from './json-data';
import { formatYaml, readYamlData, writeYamlData } from './yaml-data';

const SEEDED = { seed: 20270111, numRuns: 200 };
const tidyYaml = text => finishSteps(formatYaml(text, 2));
const writeYaml = value => finishSteps(writeYamlData(value));
const readJson = text => finishSteps(readJsonData(text));
const convertYamlToJson = text =>
  writeJsonData(finishSteps(readYamlData(text)));

describe('formatYaml', () => {
  it.each([
    [
      'comments',
      '# service\nserver:\n    port: 80 # http\n    hosts:\n    - a\n    - b\n',
      '# service\nserver:\n  port: 80 # http\n  hosts:\n    - a\n    - b\n',
    ],
    [
      'anchors',
      'base: &defaults\n    retries: 3\njob:\n    <<: *defaults\n    name: build\n',
      'base: &defaults\n  retries: 3\njob:\n  <<: *defaults\n  name: build\n',
    ],
    [
      'several documents',
      'kind: A\nspec:\n    n: 1\n---\nkind: B\n',
      'kind: A\nspec:\n  n: 1\n---\nkind: B\n',
    ],
    ['a Windows file', '\ufeffa:\r\n    b: 1\r\n', 'a:\n  b: 1\n'],
  ])('keeps %s', (_name, input, expected) => {
    expect(tidyYaml(input)).toBe(expected);
  });

  it.each([
    'country: no\nquoted: "no"\non: push\nmode: 0755\nversion: 1.10\n',
    'a: "\\u00e9"\nb:\nc: ~\nd: !Ref x\ne: !!int 1\n',
    'run: |\n  one\n    two\n',
  ])('leaves the scalars of %j as they are', text => {
    expect(tidyYaml(text)).toBe(text);
  });

  it('reports the position of an error', () => {
    expect(() => tidyYaml('a: 1\nb: c: d\n')).toThrow(
      expect.objectContaining({ position: { line: 2, column: 4 } }),
    );
  });

  it('keeps the value and is idempotent', () => {
    fc.assert(
      fc.property(fc.jsonValue(), value => {
        const input = stringify(value, { indent: 4 });
        const output = tidyYaml(input);
        expect([parse(output), tidyYaml(output)]).toEqual([
          parse(input),
          output,
        ]);
      }),
      SEEDED,
    );
  });
});

describe('conversion', () => {
  it('takes any JSON to YAML and back', () => {
    fc.assert(
      fc.property(fc.json(), text => {
        expect(convertYamlToJson(writeYaml(readJson(text)))).toBe(text);
      }),
      SEEDED,
    );
  });

  it('keeps the spelling of numbers and quotes ambiguous strings in YAML', () => {
    expect(
      writeYaml(readJson('{"id":9007199254740993,"v":1.10,"c":"no"}')),
    ).toBe('id: 9007199254740993\nv: 1.10\nc: "no"\n');
  });

  it('applies YAML merge keys', () => {
    expect(convertYamlToJson('a: &d {n: 0755}\nb: {<<: *d, m: 1.50}')).toBe(
      '{"a":{"n":"0755"},"b":{"n":"0755","m":1.50}}',
    );
  });

  it('refuses a duplicate JSON key', () => {
    expect(() => readJson('{"a":1,"a":2}')).toThrow('duplicateKey');
  });

  it('refuses a duplicate YAML key', () => {
    expect(() => convertYamlToJson('a: 1\na: 2')).toThrow('duplicateKey');
  });

  it('writes the members of all records as CSV, with formulas as text', () => {
    expect(writeCsvData(readJson('[{"a":-1.50},{"a":"=1+1","b":[1]}]'))).toBe(
      'a,b\r\n-1.50,\r\n"\'=1+1",[1]\r\n',
    );
  });

  it('refuses a CSV row with more cells than the header', () => {
    expect(() => readCsvData([['a'], ['1', '2']])).toThrow('extraCells');
  });
});

it.each([
  [
    'item;price\nTea;1,50\nRice, brown;12,00\n',
    ';',
    [
      ['item', 'price'],
      ['Tea', '1,50'],
      ['Rice, brown', '12,00'],
    ],
  ],
  [
    'id,note\r\n1,"first\nsecond, ""third"""\r\n2,\r\n',
    ',',
    [
      ['id', 'note'],
      ['1', 'first\nsecond, "third"'],
      ['2', ''],
    ],
  ],
  [
    'zip,phone,code\n00501,+441632960000,1E5\n',
    ',',
    [
      ['zip', 'phone', 'code'],
      ['00501', '+441632960000', '1E5'],
    ],
  ],
])('reads the CSV %j as text', async (text, delimiter, rows) => {
  expect([detectDelimiter(text), await parseCsv(text)]).toEqual([
    delimiter,
    rows,
  ]);
});
