import fc from 'fast-check';
import { Secret, TOTP } from 'otpauth';
import { webCryptography as cryptography } from '../../../../dev/stand-ins/web-cryptography';
import { generateCode, getSecondsRemaining, normalizeAccount } from './otp';
import { parseExportFile, parseLink } from './parse-accounts';
import cases from './reference-cases.json';

const SECRET = 'JBSWY3DPEHPK3PXP';

function describeAccount(account, unixTime) {
  const now = new Date(unixTime * 1000);
  return {
    ...account,
    type: account.counter === null ? 'totp' : 'hotp',
    code: generateCode(cryptography, account, now),
    secondsRemaining: getSecondsRemaining(account.period, now),
  };
}
const getCase = id => cases.find(referenceCase => referenceCase.id === id);

it.each(cases.filter(({ expected }) => expected.code))(
  'matches oathtool for $id',
  ({ input, expected }) => {
    expect(
      describeAccount(parseLink(input.uri).accounts[0], input.unixTime),
    ).toMatchObject(expected);
  },
);

it('refuses a secret outside Base32', () => {
  expect(() => parseLink(getCase('totp-invalid-secret').input.uri)).toThrow(
    'invalid_secret',
  );
});

it.each(['SHA1', 'SHA256', 'SHA512'])(
  'matches the %s vectors of RFC 6238',
  algorithm => {
    const { input, expected } = getCase('totp-rfc6238-vectors');
    const account = normalizeAccount({
      issuer: '',
      label: '',
      secret: input.secrets[algorithm],
      algorithm,
      digits: 8,
    });
    expect(
      input.unixTimes.map(time => describeAccount(account, time).code),
    ).toEqual(expected[algorithm]);
  },
);

it('reads a Google Authenticator transfer code', () => {
  const { input, expected } = getCase('totp-migration');
  const { accounts, batch } = parseLink(input.uri);
  expect({
    batchSize: batch.size,
    batchIndex: batch.index,
    accounts: accounts.map(account => describeAccount(account, input.unixTime)),
  }).toMatchObject(expected);
});

it('matches the otpauth library for any secret length and time', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Z2-7]{10,70}$/),
      fc.integer({ min: 0 }),
      (secret, unixTime) => {
        const expected = new TOTP({
          secret: Secret.fromBase32(secret),
        }).generate({ timestamp: unixTime * 1000 });
        expect(
          describeAccount(
            normalizeAccount({ issuer: '', label: '', secret }),
            unixTime,
          ).code,
        ).toBe(expected);
      },
    ),
    { seed: 1 },
  );
});

it.each([
  'algorithm=MD5',
  'digits=0',
  'period=0',
  'period=abc',
  'encoder=steam',
])('refuses %s instead of showing wrong codes', parameter => {
  expect(() =>
    parseLink(`otpauth://totp/a?secret=${SECRET}&${parameter}`),
  ).toThrow('unsupported_account');
});

it.each([
  'https://example.com',
  'otpauth-migration://offline?data=Cj8K',
  'otpauth-migration://offline?data=',
])('refuses the link %s', link => {
  expect(() => parseLink(link)).toThrow('invalid_link');
});

it('reads an Aegis file and lists what it skips', () => {
  const entries = [
    {
      type: 'totp',
      name: 'mia',
      issuer: 'Bank',
      info: { secret: SECRET, algo: 'SHA256', digits: 7, period: 20 },
    },
    { type: 'steam', name: 'mia', issuer: 'Steam', info: { secret: SECRET } },
  ];
  expect(parseExportFile(JSON.stringify({ db: { entries } }))).toEqual({
    accounts: [
      {
        issuer: 'Bank',
        label: 'mia',
        secret: SECRET,
        algorithm: 'SHA256',
        digits: 7,
        period: 20,
        counter: null,
      },
    ],
    skipped: [{ title: 'Steam', errorCode: 'unsupported_account' }],
  });
});

it('reads a 2FAS file with its defaults', () => {
  const services = [
    {
      name: 'VPN',
      secret: SECRET,
      otp: { account: 'mia', tokenType: 'HOTP', counter: 4 },
    },
  ];
  expect(parseExportFile(JSON.stringify({ services })).accounts).toEqual([
    {
      issuer: 'VPN',
      label: 'mia',
      secret: SECRET,
      algorithm: 'SHA1',
      digits: 6,
      period: 30,
      counter: 4,
    },
  ]);
});

it.each([
  ['{"db":"AAAA"}', 'encrypted_file'],
  ['{"services":[],"servicesEncrypted":"a:b:c"}', 'encrypted_file'],
  ['{}', 'unknown_file'],
  ['text', 'unknown_file'],
])('refuses %s with %s', (text, code) => {
  expect(() => parseExportFile(text)).toThrow(code);
});
