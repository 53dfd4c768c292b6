import { parsePageRanges, splitEvenly } from './page-ranges';

it.each([
  ['1, 3-4, 8-', 10, [1, 3, 4, 8, 9, 10]],
  ['10,2,5-3', 12, [10, 2, 5, 4, 3]],
  ['-2; 4 – 5 3,', 5, [1, 2, 4, 5, 3]],
])('reads %j', (text, pageCount, expected) => {
  expect(parsePageRanges(text, pageCount).parts.flat()).toEqual(expected);
});

it.each([
  ['4-9', 'pageOutOfRange'],
  ['0', 'pageOutOfRange'],
  ['6-', 'pageOutOfRange'],
  ['1-99999999999', 'pageOutOfRange'],
  ['1-2-3', 'invalidRange'],
  ['1.5', 'invalidRange'],
  ['-', 'invalidRange'],
  ['1,'.repeat(201), 'tooManyParts'],
])('refuses %j', (text, error) => {
  expect(parsePageRanges(text, 5)).toEqual({ error });
});

it('puts the remaining pages into a last part', () => {
  expect(splitEvenly(5, 2)).toEqual({ parts: [[1, 2], [3, 4], [5]] });
});
