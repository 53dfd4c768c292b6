import { decodeJwt, getValidity } from './decode-jwt';

const buildToken = payload =>
  ['{"alg":"HS256"}', payload, 'signature']
    .map(part => Buffer.from(part).toString('base64url'))
    .join('.');

it('keeps large numbers and non-ASCII claims', () => {
  expect(
    decodeJwt(`Bearer ${buildToken('{"id":9007199254740993,"n":"Zoë"}')}\n`)
      .payload,
  ).toBe('{\n  "id": 9007199254740993,\n  "n": "Zoë"\n}');
});

it.each([
  ['{"exp":100}', 'expired'],
  ['{"exp":101}', 'current'],
  ['{"nbf":101}', 'early'],
  ['{}', 'unlimited'],
])('rates %s at second 100 as %s', (payload, expected) => {
  expect(getValidity(decodeJwt(buildToken(payload)), new Date(100_000))).toBe(
    expected,
  );
});

it.each([
  ['a.b.c', 'malformed'],
  ['a.b.c.d.e', 'encrypted'],
])('refuses %s as %s', (token, expected) => {
  expect(decodeJwt(token)).toBe(expected);
});
