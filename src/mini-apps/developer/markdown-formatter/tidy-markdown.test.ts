import fc from 'fast-check';
import { marked } from 'marked';
import { finishSteps } from '@/lib/batches';
import { tidyMarkdown } from './tidy-markdown';

const tidyText = text => finishSteps(tidyMarkdown(text));

it('normalizes headings and blank lines', () => {
  expect(
    tidyText('Title\r\n===\r\n\r\n\r\n##   Part ##\r\ntext  \r\nmore '),
  ).toBe('# Title\n\n## Part\n\ntext  \nmore\n');
});

it('aligns a table and keeps an escaped pipe', () => {
  expect(tidyText('a|b\n:-|-:\nx\\|y|12345')).toBe(
    '| a    | b     |\n| :--- | ----: |\n| x\\|y | 12345 |\n',
  );
});

it.each([
  '---\ntitle: A\n---\n\nText\n',
  '```\n#  a\n\n\n b \n```\n',
  '[a]: /one\n\n[a]: /two\n',
])('leaves %j as it is', text => {
  expect(tidyText(text)).toBe(text);
});

it('tidies a document that spans several windows', () => {
  const section = '## Title\n\n- one\n\n- two\n\n```\n#  code\n\n\n```';
  const sections = Array(5000).fill(section);
  expect(tidyText(sections.join('\n\n\n'))).toBe(`${sections.join('\n\n')}\n`);
});

it('keeps the rendered HTML and is idempotent', () => {
  const blocks = fc.constantFrom(
    '#  One',
    'Two\n---',
    '* a\n* b',
    '1. a\n   - b',
    '> quote',
    'a|b\n-|-\n1|2',
    '    code',
    '```\nx\n\n\ny\n```',
    'plain *text*',
    '***',
  );
  fc.assert(
    fc.property(fc.array(blocks, { minLength: 1, maxLength: 6 }), parts => {
      const input = parts.join('\n\n\n');
      const output = tidyText(input);
      expect([marked.parse(output), tidyText(output)]).toEqual([
        marked.parse(input),
        output,
      ]);
    }),
    { seed: 20270111, numRuns: 200 },
  );
});
