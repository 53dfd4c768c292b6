import { zipSync } from 'fflate';
import {
  createTestContext,
  createTestFile,
} from '../../../../../dev/testing/create-test-services';
import { listNotes, saveNote } from '../repository';
import { exportNotes } from './export-notes';
import { importNotes } from './import-notes';
import { parseMarkdownFile } from './markdown-file';

async function importFiles(...files) {
  const context = await createTestContext();
  context.services.filePicker.nextFiles = files;
  const report = await importNotes(context, '');
  return {
    ...report,
    notes: await listNotes(context.database, { ownerId: '' }),
  };
}

it.each([
  ['a heading', '# Plan\ntext', { body: '# Plan\ntext' }],
  ['no heading', 'text', { body: '# File\n\ntext' }],
  [
    'a BOM and CRLF',
    '\ufeff---\r\ntags: [a]\r\n---\r\n# Plan\r\n',
    { body: '# Plan\n', tags: ['a'] },
  ],
  [
    'tags that look like other types',
    '---\ntags:\n  - 2027\n  - no\n---\n# P',
    { tags: ['2027', 'no'] },
  ],
  ['comma-separated tags', '---\ntags: a, b\n---\n# P', { tags: ['a', 'b'] }],
  [
    'a title field',
    '---\ntitle: Plan\n---\n\ntext',
    { body: '# Plan\n\ntext' },
  ],
  [
    'unknown fields',
    '---\nauthor: Mia\n---\n# P',
    { body: '# P\n\n```yaml\nauthor: Mia\n```\n' },
  ],
  [
    'rules instead of front matter',
    '---\n*text*\n---\n',
    { body: '# File\n\n---\n*text*\n---\n' },
  ],
])('reads a file with %s', (_name, text, expected) => {
  expect(parseMarkdownFile('File', text)).toMatchObject(expected);
});

it('imports its own export unchanged', async () => {
  const context = await createTestContext();
  const bodies = [
    'Plan: A/B\none',
    'plan: a/b\ntwo',
    '---\ntags: x\n---\n北京',
    '  😀',
    `${'long '.repeat(100)}\n`,
  ];
  for (const [index, body] of bodies.entries()) {
    await saveNote(
      context.database,
      { ownerId: '', id: String(index), body, tags: ['a, b', '1'] },
      new Date(index + 1),
    );
  }
  await exportNotes(context, { ownerId: '' });
  const { notes } = await importFiles(
    ...context.services.sharing.shareFiles.mock.calls[0][0],
  );
  expect(notes.reverse()).toMatchObject(
    bodies.map((body, index) => ({
      body,
      tags: ['a, b', '1'],
      updatedAt: index + 1,
    })),
  );
});

it('skips a note that is already there', async () => {
  const file = createTestFile('a.md', '# A');
  expect(await importFiles(file, file)).toMatchObject({
    addedCount: 1,
    duplicateCount: 1,
  });
});

it('ignores the metadata of an archive', async () => {
  const bytes = new Uint8Array([65]);
  const archive = zipSync({
    'Vault/A.md': bytes,
    '__MACOSX/Vault/._A.md': bytes,
    'Vault/.obsidian/app.json': bytes,
  });
  expect(await importFiles(createTestFile('vault.zip', archive))).toMatchObject(
    { addedCount: 1, skippedFiles: [] },
  );
});

it.each([
  ['notUtf8', 'a.md', Buffer.from('Café', 'latin1')],
  ['notUtf8', 'a.md', Buffer.from('Plan', 'utf16le')],
  ['tooLarge', 'a.md', 'x'.repeat(1024 * 1024 + 1)],
  ['unsupported', 'a.pdf', '%PDF'],
  ['damaged', 'a.zip', 'not an archive'],
])('reports %s for %s and imports the rest', async (reason, name, content) => {
  expect(
    await importFiles(
      createTestFile(name, content),
      createTestFile('b.md', '# B'),
    ),
  ).toMatchObject({ addedCount: 1, skippedFiles: [{ name, reason }] });
});
