import { computeDiff } from './compute-diff';

it('lists a changed line with its context', async () => {
  expect(await computeDiff('a\nb\nc', 'a\nB\nc', false)).toEqual({
    text: '@@ -1,3 +1,3 @@\n a\n-b\n+B\n c',
    addedCount: 1,
    removedCount: 1,
  });
});

it('finds no difference between a Windows and a Unix file', async () => {
  expect((await computeDiff('\ufeffa\r\nb\r\n', 'a\nb', false)).text).toBe('');
});

it('ignores indentation on request', async () => {
  expect((await computeDiff('a\n', '  a\n', true)).text).toBe('');
});
