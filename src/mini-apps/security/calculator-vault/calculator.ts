/** The calculator's state machine, in decimal arithmetic. */
import Big from 'big.js';

const Decimal = Big();
Decimal.DP = 120;

const MAX_ENTRY_DIGITS = 15;
const DISPLAY_DIGITS = 15;
// Enough that 10 / 3 * 3 displays as 10.
const CARRIED_DIGITS = 32;
const MAX_EXPONENT = 99;

export type Operator = '+' | '-' | '*' | '/';

interface Operand {
  /** As typed, leading zeros included, or a carried result. */
  text: string;
  isPercent?: boolean;
  isResult?: boolean;
}

export interface Term {
  operand: Operand;
  operator: Operator;
}

export interface CalculatorState {
  terms: Term[];
  entry?: Operand;
  /** What produced the displayed result. */
  evaluated?: Pick<CalculatorState, 'terms' | 'entry'>;
  hasError?: boolean;
}

export const INITIAL_STATE: CalculatorState = { terms: [] };

/** A sum that is only the rounding error of a carried quotient becomes zero. */
function addDecimals(left: Big, right: Big): Big {
  const sum = left.plus(right);
  return !left.eq(0) && left.e - sum.e >= CARRIED_DIGITS - 2
    ? new Decimal(0)
    : sum;
}

/** Returns null for a division by zero or an overflow. */
function evaluateExpression(terms: Term[], entry: Operand): string | null {
  const operands = [...terms.map(term => term.operand), entry];
  let sum = new Decimal(0);
  let product = new Decimal(0);
  for (const [index, { text, isPercent }] of operands.entries()) {
    const operator = terms[index - 1]?.operator ?? '+';
    let value = new Decimal(text.replace(/\.$/, '')).div(isPercent ? 100 : 1);
    if (operator === '*') {
      product = product.times(value).prec(CARRIED_DIGITS);
    } else if (operator === '/') {
      if (value.eq(0)) {
        return null;
      }
      product = product.div(value).prec(CARRIED_DIGITS);
    } else {
      sum = addDecimals(sum, product);
      // A percentage that is a whole summand refers to everything on its left.
      if (
        isPercent &&
        index > 0 &&
        !['*', '/'].includes(terms[index]?.operator)
      ) {
        value = value.times(sum);
      }
      product = operator === '+' ? value : value.neg();
    }
  }
  const result = addDecimals(sum, product).prec(CARRIED_DIGITS);
  return result.e > MAX_EXPONENT ? null : result.toFixed();
}

function appendCharacter(
  { terms, entry }: CalculatorState,
  key: string,
): CalculatorState {
  const text = entry && !entry.isResult ? entry.text : '';
  if (
    entry?.isPercent ||
    (key === '.' && text.includes('.')) ||
    text.replace(/\D/g, '').length >= MAX_ENTRY_DIGITS
  ) {
    return { terms, entry };
  }
  return {
    terms,
    entry: { text: key === '.' && text === '' ? '0.' : text + key },
  };
}

function deleteLastKey({ terms, entry }: CalculatorState): CalculatorState {
  if (!entry) {
    return { terms: terms.slice(0, -1), entry: terms.at(-1)?.operand };
  }
  if (entry.isPercent) {
    return { terms, entry: { ...entry, isPercent: false } };
  }
  const text = entry.isResult ? '' : entry.text.slice(0, -1);
  return { terms, entry: /\d/.test(text) ? { text } : undefined };
}

/** `key` is a digit, an operator, or one of `.`, `%`, `=`, `negate`, `delete` and `clear`. */
export function pressKey(state: CalculatorState, key: string): CalculatorState {
  const { terms, entry } = state;
  const lastTerm = terms.at(-1);
  switch (key) {
    case 'clear':
      return INITIAL_STATE;
    case 'delete':
      return deleteLastKey(state);
    case 'negate': {
      const text = entry?.text ?? '0';
      return {
        terms,
        entry: {
          ...entry,
          text: text.startsWith('-') ? text.slice(1) : `-${text}`,
        },
      };
    }
    case '%':
      return entry ? { terms, entry: { ...entry, isPercent: true } } : state;
    case '+':
    case '-':
    case '*':
    case '/':
      return !entry && lastTerm
        ? { terms: [...terms.slice(0, -1), { ...lastTerm, operator: key }] }
        : {
            terms: [
              ...terms,
              { operand: entry ?? { text: '0' }, operator: key },
            ],
          };
    case '=': {
      const evaluated = entry ? { terms, entry } : deleteLastKey(state);
      if (!evaluated.entry) {
        return state;
      }
      const text = evaluateExpression(evaluated.terms, evaluated.entry);
      return text === null
        ? { terms: [], evaluated, hasError: true }
        : { terms: [], evaluated, entry: { text, isResult: true } };
    }
    default:
      return appendCharacter(state, key);
  }
}

/** Returns the typed characters when the display holds nothing else. */
export function getBareEntry({ terms, entry }: CalculatorState): string {
  return terms.length === 0 && entry && !entry.isResult && !entry.isPercent
    ? entry.text
    : '';
}

export function formatOperand(
  { text, isPercent, isResult }: Operand,
  decimalMark: '.' | ',',
): string {
  let digits = text.replace(/^(-?)0+(?=\d)/, '$1');
  if (isResult) {
    const value = new Decimal(text).prec(DISPLAY_DIGITS);
    digits =
      value.e >= DISPLAY_DIGITS || value.e < -9
        ? value.prec(10).toExponential()
        : value.toFixed();
  }
  const [integer, fraction] = digits.split('.');
  const grouped = integer.replace(
    /\B(?=(\d{3})+$)/g,
    decimalMark === '.' ? ',' : '.',
  );
  return `${grouped}${fraction === undefined ? '' : decimalMark + fraction}${
    isPercent ? '%' : ''
  }`;
}
