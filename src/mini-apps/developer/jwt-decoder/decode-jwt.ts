import { decodeBase64 } from '@/lib/base64';
import { finishSteps } from '@/lib/batches';
import { formatJson } from '@/lib/json/format-json';
import { decodeUtf8 } from '@/lib/text';

export const TIME_CLAIMS = ['iat', 'nbf', 'exp'] as const;
const MAX_TOKEN_LENGTH = 100_000;

export interface DecodedJwt {
  header: string;
  payload: string;
  times: Partial<Record<(typeof TIME_CLAIMS)[number], Date>>;
}

function decodeSegment(segment: string): string | undefined {
  const bytes = finishSteps(decodeBase64(segment));
  const json = bytes && formatJson(decodeUtf8(bytes) ?? '', '  ').text;
  return json?.startsWith('{') ? json : undefined;
}

/** Reads a token without verifying its signature. */
export function decodeJwt(
  input: string,
): DecodedJwt | 'encrypted' | 'malformed' {
  const segments = input
    .replace(/^\s*(Authorization:\s*)?Bearer\s|[\s"']/gi, '')
    .split('.');
  if (segments.length !== 3 || input.length > MAX_TOKEN_LENGTH) {
    return segments.length === 5 ? 'encrypted' : 'malformed';
  }
  const [header, payload] = segments.slice(0, 2).map(decodeSegment);
  if (!header || !payload) {
    return 'malformed';
  }
  const claims = JSON.parse(payload);
  const times = TIME_CLAIMS.filter(
    name => typeof claims[name] === 'number',
  ).map(name => [name, new Date(claims[name] * 1000)] as const);
  return {
    header,
    payload,
    times: Object.fromEntries(
      times.filter(([, date]) => !Number.isNaN(date.getTime())),
    ),
  };
}

export function getValidity(
  { times: { nbf, exp } }: DecodedJwt,
  now: Date,
): 'expired' | 'early' | 'current' | 'unlimited' {
  if (exp && now >= exp) {
    return 'expired';
  }
  if (nbf && now < nbf) {
    return 'early';
  }
  return exp ? 'current' : 'unlimited';
}
