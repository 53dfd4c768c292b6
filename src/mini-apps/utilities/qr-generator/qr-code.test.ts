import { readCode } from '../../../../dev/testing/read-code';
import { buildPayload, createQrPng, EMPTY_FORM, MAX_QR_BYTES } from './qr-code';

it.each([
  ['Unicode', 'Grüße 日本語 🎉\nline 2'],
  ['digits', '0012345'],
  ['the longest text', 'x'.repeat(MAX_QR_BYTES)],
])('writes a PNG of %s that ZXing reads', async (_name, text) => {
  expect(await readCode(createQrPng(text))).toBe(text);
});

it.each([
  [' example.com/a ', 'https://example.com/a'],
  ['example.com:8080/a', 'https://example.com:8080/a'],
  ['http://example.com', 'http://example.com'],
  ['tel:112', 'tel:112'],
])('completes the link %j', (link, expected) => {
  expect(buildPayload({ ...EMPTY_FORM, type: 'link', link })).toBe(expected);
});

it('leaves a typed password out of an open network', () => {
  expect(
    buildPayload({
      ...EMPTY_FORM,
      type: 'wifi',
      ssid: 'Cafe',
      password: 'secret',
      security: 'nopass',
    }),
  ).toBe('WIFI:T:nopass;S:Cafe;;');
});
