import Big from 'big.js';
import moment from 'moment';

export const MILLISECONDS_PER_UNIT = {
  seconds: '1000',
  milliseconds: '1',
  microseconds: '0.001',
  nanoseconds: '0.000001',
};
// The most digits that each unit has up to the year 5138.
const MAX_DIGITS = [
  [11, 'seconds'],
  [14, 'milliseconds'],
  [17, 'microseconds'],
] as const;

export type TimestampUnit = keyof typeof MILLISECONDS_PER_UNIT;

export interface ParsedTimestamp {
  instant: Date;
  /** The unit in which a number was read. */
  unit?: TimestampUnit;
}

/** Takes a Unix time, ISO 8601 or RFC 2822. A date without an offset is in the device's time zone. */
export function parseTimestamp(
  input: string,
  chosenUnit: TimestampUnit | 'auto',
): ParsedTimestamp | null {
  const text = input.trim();
  const digits = text.match(/^-?(\d{1,20})(\.\d{1,9})?$/)?.[1];
  if (!digits) {
    const parsed = moment(text, [moment.ISO_8601, moment.RFC_2822], true);
    return parsed.isValid() ? { instant: parsed.toDate() } : null;
  }
  const unit =
    chosenUnit === 'auto'
      ? MAX_DIGITS.find(([maxLength]) => digits.length <= maxLength)?.[1] ??
        'nanoseconds'
      : chosenUnit;
  const instant = new Date(
    Big(text)
      .times(MILLISECONDS_PER_UNIT[unit])
      .round(0, Big.roundDown)
      .toNumber(),
  );
  return instant.getUTCFullYear() >= 1 && instant.getUTCFullYear() <= 9999
    ? { instant, unit }
    : null;
}
