import { decodeUtf8, matchesQuery } from './text';

it.each([
  ['Vide\u0301o du café', 'vidéo CAFE'],
  ['Hauptstraße 5', 'strasse'],
  ['東京でラーメン', 'ﾗｰﾒﾝ'],
  ['Łódź', 'lodz'],
])('finds %s by %s', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

it('tells voiced from unvoiced kana', () => {
  expect(matchesQuery('かき', 'かぎ')).toBe(false);
});

it('refuses bytes that are not UTF-8', () => {
  expect(decodeUtf8(Uint8Array.of(0x43, 0x61, 0x66, 0xe9))).toBeNull();
});

it('keeps a replacement character that is really in the text', () => {
  expect(decodeUtf8(Buffer.from('a\ufffd'))).toBe('a\ufffd');
});
