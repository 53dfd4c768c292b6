import { screen } from '@testing-library/react-native';
import { setPendingContent } from '@/features/catalog/shared-content';
import { createTestContext } from '../../../../dev/testing/create-test-services';
import { pressButton, renderApp } from '../../../../dev/testing/render-app';
import { parseItem } from './item-text';
import { addEntries, listShoppingLists, listSuggestions } from './repository';

const LIST = { id: 'l1', name: 'Groceries', createdAt: 0 };

it.each([
  ['2 lemons', 'lemons', '2'],
  ['500 g flour', 'flour', '500 g'],
  ['1,5l Milch', 'Milch', '1,5l'],
  ['2 cans of beans', 'beans', '2 cans'],
  ['milk x2', 'milk', '2'],
  ['flour 1kg', 'flour', '1kg'],
  ['7up', '7up', ''],
  ['2% milk', '2% milk', ''],
  ['Mehl Type 405', 'Mehl Type 405', ''],
])('reads %j', (text, name, quantity) => {
  expect(parseItem(text)).toEqual({ name, quantity });
});

it.each([
  [['2 eggs', 'Eggs'], '3'],
  [['500 g flour', '1 kg flour'], '500 g + 1 kg'],
])('merges %j into one item', async (texts, quantity) => {
  const { database, services } = await createTestContext();
  await addEntries(database, services, LIST, texts.map(parseItem));
  expect((await listShoppingLists(database))[0].items).toMatchObject([
    { quantity },
  ]);
});

it('suggests matching items from other lists, the most used first', async () => {
  const { database, services } = await createTestContext();
  await addEntries(
    database,
    services,
    LIST,
    ['Cafe latte', 'Café noir', 'Café noir', 'Tea'].map(parseItem),
  );
  expect(await listSuggestions(database, 'l2', 'cafe')).toEqual([
    'Café noir',
    'Cafe latte',
  ]);
});

it('shares what is left of a sent list', async () => {
  setPendingContent('shopping-list', {
    type: 'list',
    title: 'Soup',
    items: ['2 carrots', '250 g lentils'],
  });
  const { sharing } = await renderApp({ path: 'apps/shopping-list' });
  await pressButton('carrots', 'checkbox');
  await screen.findByText('1 item left');
  await pressButton('Share');
  expect(sharing.shareText).toHaveBeenCalledWith('Soup\n- 250 g lentils');
});
