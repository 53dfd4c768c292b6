import {
  continueList,
  LINE_MARKERS,
  setChecklistItem,
  toggleLineMarker,
} from './markdown-editing';

it.each([
  ['a\nb', 3, 'a\n- [ ] b'],
  ['a\nb', 0, '- [ ] a\nb'],
  ['- a', 1, '- [ ] a'],
  ['- [ ] a', 7, 'a'],
])('toggles the checklist marker of %j at %d', (body, offset, expected) => {
  expect(toggleLineMarker(body, offset, LINE_MARKERS.checklist)).toBe(expected);
});

it.each(['\n', '\r\n'])(
  'checks only the given line with %j endings',
  ending => {
    expect(setChecklistItem(`- [ ] a${ending}- [ ] a [ ]`, 1, true)).toBe(
      `- [ ] a${ending}- [x] a [ ]`,
    );
  },
);

it.each([
  ['- [x] a', '- [x] a\n- [ ] '],
  ['  * a', '  * a\n  * '],
  ['- a\n- ', '- a\n\n'],
  ['text', 'text\n'],
])('handles a line break after %j', (body, expected) => {
  expect(continueList(body, `${body}\n`)).toBe(expected);
});
