import { readCode } from '../../../../dev/testing/read-code';
import {
  appendCheckDigit,
  createBarcodePng,
  parseBarcodeInput,
} from './barcode';

it('appends the check digit', () => {
  expect(
    ['400638133393', '200000000006', '9638507', '03600029145'].map(
      appendCheckDigit,
    ),
  ).toEqual(['4006381333931', '2000000000060', '96385074', '036000291452']);
});

it.each([
  ['CODE128', 'Box 12/a-0099887766', /^Box 12\/a-0099887766$/],
  ['EAN13', '4006381333931', /^4006381333931$/],
  ['EAN8', '96385074', /^96385074$/],
  ['UPC', '036000291452', /^0?036000291452$/],
])('writes a %s PNG that ZXing reads', async (format, value, expected) => {
  expect(await readCode(createBarcodePng(format, value))).toMatch(expected);
});

it.each([
  ['EAN13', '4 006381-33393', { value: '4006381333931' }],
  ['EAN13', '4006381333932', { error: 'wrongCheckDigit', count: 1 }],
  ['EAN8', '123', { error: 'wrongLength', count: 7 }],
  ['UPC', '12a', { error: 'notDigits' }],
  ['CODE128', 'Größe', { error: 'notAscii' }],
  ['CODE128', 'x'.repeat(49), { error: 'tooLong', count: 48 }],
])('parses the %s input %j', (format, text, expected) => {
  expect(parseBarcodeInput(format, text)).toEqual(expected);
});
