import chunk from 'lodash-es/chunk';
import {
  Composer,
  type CST,
  type Document,
  type DocumentOptions,
  isScalar,
  Lexer,
  type ParseOptions,
  Parser,
  type ScalarTag,
  type SchemaOptions,
  stringify,
  type Tags,
  visit,
} from 'yaml';
import type { Steps } from '../batches';
import { getTextPosition } from '../text-position';
import { buildMap, DataError, type DataValue, RawNumber } from './data-value';

const ITEMS_PER_STEP = 100;
const STRING_TAG = 'tag:yaml.org,2002:str';
const JSON_NUMBER_PATTERN = /^-?(0|[1-9]\d*)(\.\d+)?([eE][+-]?\d+)?$/;

const RAW_NUMBER_TAG: ScalarTag = {
  tag: 'tag:yaml.org,2002:float',
  default: true,
  identify: value => value instanceof RawNumber,
  resolve: text => new RawNumber(text),
  stringify: ({ value }) => (value as RawNumber).text,
};

/** Writes a scalar of one line exactly as the source spelled it. */
function keepScalarSpelling(tags: Tags): Tags {
  return (tags as ScalarTag[]).map(tag => {
    const stringifyScalar: ScalarTag['stringify'] = (scalar, ...parameters) => {
      const token = scalar.srcToken as CST.Token | undefined;
      return token &&
        token.type !== 'block-scalar' &&
        'source' in token &&
        !token.source.includes('\n')
        ? token.source
        : tag.stringify!(scalar, ...parameters);
    };
    return tag.tag === STRING_TAG
      ? { ...tag, stringify: stringifyScalar }
      : tag;
  });
}

function* parseDocuments(
  input: string,
  options: ParseOptions & DocumentOptions & SchemaOptions,
): Steps<Document.Parsed[]> {
  const text = input.replace(/^\ufeff/, '').replace(/\r\n/g, '\n');
  const parser = new Parser();
  // The library's check for unique keys takes quadratic time.
  const composer = new Composer({ ...options, uniqueKeys: false });
  const documents: Document.Parsed[] = [];
  const composeTokens = (tokens: Iterable<CST.Token>): void =>
    [...tokens].forEach(token => documents.push(...composer.next(token)));
  for (const lexeme of new Lexer().lex(text)) {
    composeTokens(parser.next(lexeme));
    if (lexeme === '\n') {
      yield parser.offset / text.length;
    }
  }
  composeTokens(parser.end());
  documents.push(...composer.end(true, text.length));
  const [error] = documents.flatMap(({ errors }) => errors);
  if (error) {
    throw new DataError(
      'yamlSyntax',
      error.message,
      getTextPosition(text, error.pos[0]),
    );
  }
  return documents;
}

/** Changes the layout only. The failsafe schema reads every scalar as text, so none is respelled. */
export function* formatYaml(text: string, indent: number): Steps<string> {
  const documents = yield* parseDocuments(text, {
    schema: 'failsafe',
    customTags: keepScalarSpelling,
    keepSourceTokens: true,
  });
  let output = '';
  for (const yamlDocument of documents) {
    yield 1;
    output += yamlDocument.toString({
      indent,
      lineWidth: 0,
      flowCollectionPadding: false,
      verifyAliasOrder: false,
    });
  }
  return output;
}

function toKey(key: unknown): string {
  if (key instanceof Map || Array.isArray(key)) {
    throw new DataError('complexKey');
  }
  return key instanceof RawNumber ? key.text : String(key);
}

function toDataValue(value: unknown): DataValue {
  if (value instanceof Map) {
    return buildMap(
      [...value].map(([key, member]) => [toKey(key), toDataValue(member)]),
    );
  }
  return Array.isArray(value) ? value.map(toDataValue) : (value as DataValue);
}

function convertDocument(yamlDocument: Document.Parsed): DataValue {
  visit(yamlDocument, {
    Map: (_key, map) =>
      void buildMap(
        map.items.flatMap(({ key }) =>
          isScalar(key) && key.source !== '<<'
            ? [[String(key.source), null]]
            : [],
        ),
      ),
    Scalar(_key, scalar) {
      // 0755, 0x1F and .inf have no JSON spelling, and stay text.
      if (typeof scalar.value === 'number') {
        scalar.value = JSON_NUMBER_PATTERN.test(scalar.source!)
          ? new RawNumber(scalar.source!)
          : scalar.source;
      }
    },
  });
  try {
    return toDataValue(yamlDocument.toJS({ mapAsMap: true }));
  } catch (error) {
    // The library throws for an unknown alias, and for aliases that expand exponentially.
    throw error instanceof DataError
      ? error
      : new DataError('yamlSyntax', (error as Error).message);
  }
}

/** Several documents become a list. */
export function* readYamlData(text: string): Steps<DataValue> {
  const values = (yield* parseDocuments(text, {
    schema: 'core',
    merge: true,
    resolveKnownTags: false,
  })).map(convertDocument);
  return values.length === 1 ? values[0] : values;
}

/** Quotes strings, such as `no`, that YAML 1.1 would read as another type. */
function stringifyValue(value: DataValue): string {
  return stringify(value, {
    customTags: tags => [RAW_NUMBER_TAG, ...tags],
    compat: 'yaml-1.1',
    lineWidth: 0,
    aliasDuplicateObjects: false,
  });
}

/** Pauses between the items of a top-level list. */
export function* writeYamlData(value: DataValue): Steps<string> {
  const parts =
    Array.isArray(value) && value.length > 0
      ? chunk(value, ITEMS_PER_STEP)
      : [value];
  let output = '';
  for (const [index, part] of parts.entries()) {
    output += stringifyValue(part);
    yield index / parts.length;
  }
  return output;
}
