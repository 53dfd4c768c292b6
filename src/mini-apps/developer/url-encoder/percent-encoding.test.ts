import fc from 'fast-check';
import { decodeUrlText, encodeUrlText } from './percent-encoding';

it.each([
  ['component', 'a+b%20c%2Bd', 'a+b c+d'],
  ['form', 'a+b%20c%2Bd', 'a b c+d'],
  ['component', '100% sure %E2%82%AC5 %zz', '100% sure €5 %zz'],
  ['component', '%FF%C3%A9%ED%A0%80', '%FFé%ED%A0%80'],
])('decodes %s text %j', (scope, input, expected) => {
  expect(decodeUrlText(input, scope)).toBe(expected);
});

it("keeps an address's punctuation and escapes", () => {
  expect(encodeUrlText('https://a.test/é b?x=1%2F&y', 'url')).toBe(
    'https://a.test/%C3%A9%20b?x=1%2F&y',
  );
});

it('decodes what it encoded', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('component', 'form'),
      (text, scope) =>
        decodeUrlText(encodeUrlText(text, scope), scope) === text,
    ),
    { seed: 20270111 },
  );
});
