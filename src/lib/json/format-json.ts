/** Validates and reformats JSON in one pass over its tokens. Only whitespace changes. */
import { finishSteps, type Steps } from '../batches';
import { getTextPosition } from '../text-position';
import { createScanner, Token } from './scanner';

// Indentation grows with the square of the depth.
const MAX_OUTPUT_LENGTH = 50_000_000;
const STEP_LENGTH = 32 * 1024;
const WHITESPACE_PATTERN = /[ \t\r\n]*/y;

type Expectation = 'value' | 'name' | 'colon' | 'comma' | 'end';

export type JsonErrorCode =
  | `${Expectation}Expected`
  | 'unexpectedEnd'
  | 'invalidString'
  | 'invalidNumber'
  | 'comment'
  | 'outputTooLarge';

export type JsonResult =
  | { text: string; error?: undefined }
  | {
      text?: undefined;
      error: { code: JsonErrorCode; line: number; column: number };
    };

function getErrorCode(
  token: number,
  expectation: Expectation,
  hasScanError: boolean,
): JsonErrorCode {
  if (token === Token.LineComment || token === Token.BlockComment) {
    return 'comment';
  }
  if (hasScanError) {
    return token === Token.String ? 'invalidString' : 'invalidNumber';
  }
  return token === Token.End ? 'unexpectedEnd' : `${expectation}Expected`;
}

/** An empty `indent` minifies. A leading byte order mark is dropped. */
export function* formatJsonInSteps(
  input: string,
  indent: string,
): Steps<JsonResult> {
  const source = input.replace(/^\ufeff/, '');
  const { scan, getTokenError, getTokenOffset, getPosition, setPosition } =
    createScanner(source, false);
  const colon = indent ? ': ' : ':';
  const lineStartByDepth = [indent ? '\n' : ''];
  const closingTokens: number[] = [];
  let expectation: Expectation = 'value';
  let isContainerEmpty = false;
  let output = '';
  let pauseLength = STEP_LENGTH;

  const buildError = (code: JsonErrorCode): JsonResult => ({
    error: { code, ...getTextPosition(source, getTokenOffset()) },
  });

  while (output.length <= MAX_OUTPUT_LENGTH) {
    const token: number = scan();
    if (token === Token.LineBreak) {
      // The scanner would copy the indentation character by character.
      WHITESPACE_PATTERN.lastIndex = getPosition();
      WHITESPACE_PATTERN.test(source);
      setPosition(WHITESPACE_PATTERN.lastIndex);
      continue;
    }
    if (token === Token.Whitespace) {
      continue;
    }
    const depth = closingTokens.length;
    const isScalar =
      token >= Token.Null && token <= Token.Number && getTokenError() === 0;
    const linePrefix: string = isContainerEmpty ? lineStartByDepth[depth] : '';

    if (expectation === 'name' && isScalar && token === Token.String) {
      output += linePrefix + source.slice(getTokenOffset(), getPosition());
      expectation = 'colon';
    } else if (expectation === 'colon' && token === Token.Colon) {
      output += colon;
      expectation = 'value';
    } else if (expectation === 'value' && isScalar) {
      output += linePrefix + source.slice(getTokenOffset(), getPosition());
      expectation = depth > 0 ? 'comma' : 'end';
    } else if (expectation === 'comma' && token === Token.Comma) {
      output += ',' + lineStartByDepth[depth];
      if (output.length > pauseLength) {
        pauseLength = output.length + STEP_LENGTH;
        yield getPosition() / source.length;
      }
      expectation =
        closingTokens[depth - 1] === Token.CloseBrace ? 'name' : 'value';
    } else if (
      expectation === 'value' &&
      (token === Token.OpenBrace || token === Token.OpenBracket)
    ) {
      output += linePrefix + source[getTokenOffset()];
      closingTokens.push(
        token === Token.OpenBrace ? Token.CloseBrace : Token.CloseBracket,
      );
      lineStartByDepth[depth + 1] ??= lineStartByDepth[depth] + indent;
      expectation = token === Token.OpenBrace ? 'name' : 'value';
    } else if (
      (expectation === 'comma' || isContainerEmpty) &&
      token === closingTokens[depth - 1]
    ) {
      output +=
        (isContainerEmpty ? '' : lineStartByDepth[depth - 1]) +
        source[getTokenOffset()];
      closingTokens.pop();
      expectation = depth > 1 ? 'comma' : 'end';
    } else if (expectation === 'end' && token === Token.End) {
      return { text: output };
    } else {
      return buildError(
        getErrorCode(token, expectation, getTokenError() !== 0),
      );
    }
    isContainerEmpty = closingTokens.length > depth;
  }
  return buildError('outputTooLarge');
}

export function formatJson(input: string, indent: string): JsonResult {
  return finishSteps(formatJsonInSteps(input, indent));
}
