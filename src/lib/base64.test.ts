import { randomBytes } from 'node:crypto';
import { decodeBase64, encodeBase64 } from './base64';
import { finishSteps } from './batches';
import { decodeUtf8, encodeUtf8 } from './text';

it('encodes text as UTF-8', () => {
  expect(finishSteps(encodeBase64(encodeUtf8('Café 😀')))).toBe(
    'Q2Fmw6kg8J+YgA==',
  );
});

it.each([
  ['8J-YgCBvaz8_Pz4-Pg==', '😀 ok???>>>'],
  ['bmHDr3ZlIQ', 'naïve!'],
  [
    'R3LDvMOfZSBhdXMgS8O2bG4uIEdyw7zDn2UgYXVzIEvDtmxuLiBHcsO8w59lIGF1cyBLw7Zsbi4g\r\nR3LDvMOfZSBhdXMgS8O2bG4uIEdyw7zDn2UgYXVzIEvDtmxuLiA=\r\n',
    'Grüße aus Köln. '.repeat(5),
  ],
  ['data:text/plain;base64,SGk=', 'Hi'],
])('decodes %j', (text, expected) => {
  expect(decodeUtf8(finishSteps(decodeBase64(text)))).toBe(expected);
});

it.each(['abcde', 'ab*d', 'YQ==YQ=='])('refuses %j', text => {
  expect(finishSteps(decodeBase64(text))).toBeNull();
});

it("matches Node's URL-safe encoding across chunks", () => {
  const bytes = randomBytes(100_001);
  expect(finishSteps(encodeBase64(bytes, true))).toBe(
    bytes.toString('base64url'),
  );
});
