import { randomUUID } from 'node:crypto';
import { scheduleReview } from '@/features/spaced-repetition/scheduler';
import { createTestContext } from '../../../../../dev/testing/create-test-services';
import {
  listCards,
  listDeckSummaries,
  listForecast,
  listReviewQueue,
  saveCard,
} from '../repository';
import { importCards } from './import-cards';
import { detectLayout, parseCardRows, planImport } from './parse-card-file';

async function planText(text) {
  const rows = await parseCardRows(text);
  return planImport(rows, detectLayout(rows, 'File'));
}

async function importText(database, text) {
  return importCards(database, (await planText(text)).cards, randomUUID);
}

it.each([
  ['CSV without a header', 'cat,Katze\n', 'cat', 'Katze'],
  [
    'a title and reordered columns',
    '\ufeffMy words\r\n\r\nAnswer;Question\r\nKatze;cat\r\n',
    'cat',
    'Katze',
  ],
  ['markup in CSV as text', '<b>,bold tag', '<b>', 'bold tag'],
  ['a CSV row that starts with #', '#1,first\n', '#1', 'first'],
  ['the declared separator', '#separator:Colon\na,b:c,d', 'a,b', 'c,d'],
  [
    'Anki HTML',
    '#separator:tab\n#html:true\n# "note\n<b>a</b> &lt;i&gt;\tx<br>y[sound:a.mp3]',
    'a <i>',
    'x\ny',
  ],
  [
    'a cloze note',
    '#separator:tab\n{{c1::Paris}} is a capital\t',
    '[…] is a capital',
    'Paris is a capital',
  ],
])('reads %s', async (_name, text, front, back) => {
  expect((await planText(text)).cards).toMatchObject([{ front, back }]);
});

it('takes the GUID and the deck from their columns', async () => {
  const plan = await planText(
    '#separator:tab\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n"#g1"\tBasic\tPets\tcat\tKatze\tnoun',
  );
  expect(plan.cards).toEqual([
    { guid: '#g1', deckName: 'Pets', front: 'cat', back: 'Katze' },
  ]);
});

it('reports skipped rows by number', async () => {
  expect((await planText('a,1\nb,\na,2')).skippedRows).toMatchObject([
    { rowNumber: 2, reason: 'missingSide' },
    { rowNumber: 3, reason: 'duplicate' },
  ]);
});

it('keeps the schedule of a card that is imported again', async () => {
  const { database, now } = await createTestContext();
  await importText(database, 'cat,Kaze');
  const memory = scheduleReview(null, 'easy', now);
  await saveCard(database, {
    ...(await listCards(database, {}))[0],
    memory,
    dueAt: memory.due,
  });
  await importText(database, 'cat,Katze');
  expect(await listCards(database, {})).toMatchObject([
    { back: 'Katze', memory },
  ]);
});

it('limits the queue to 20 new cards a day', async () => {
  const { database, today } = await createTestContext();
  await importText(
    database,
    Array.from({ length: 30 }, (_, index) => `q${index},a`).join('\n'),
  );
  const [card] = await listCards(database, {});
  await saveCard(database, {
    ...card,
    dueAt: Date.parse('2030-01-01'),
    firstReviewDate: today,
  });
  expect(await listReviewQueue(database, card.deckId, today)).toHaveLength(19);
});

it('counts an overdue card as due today', async () => {
  const { database, today } = await createTestContext();
  await importText(database, 'cat,Katze');
  await saveCard(database, {
    ...(await listCards(database, {}))[0],
    dueAt: Date.parse('2027-01-01'),
  });
  expect(await listDeckSummaries(database, today)).toMatchObject([
    { dueCount: 1, newCount: 0 },
  ]);
  expect(
    (await listForecast(database, today)).map(day => day.dueCount),
  ).toEqual([1, 0, 0, 0, 0, 0, 0]);
});
