import type {
  ExportSource,
  SearchSource,
} from '@/features/catalog/contributions';
import { listShoppingLists } from './repository';

export const searchItems: SearchSource = async ({ database }, query, limit) =>
  (await listShoppingLists(database, query))
    .flatMap(list =>
      list.items.map(item => ({
        recordId: item.id,
        title: item.name,
        detail: list.name,
        value: item.quantity || undefined,
      })),
    )
    .slice(0, limit);

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) =>
    (await listShoppingLists(database)).some(list => list.items.length > 0),
  async listTables({ database }) {
    const rows = (await listShoppingLists(database)).flatMap(list =>
      list.items.map(item => [
        list.name,
        item.name,
        item.quantity,
        String(item.isChecked),
      ]),
    );
    return [
      {
        name: 'shopping-lists',
        rows: [['List', 'Item', 'Quantity', 'Bought'], ...rows],
      },
    ];
  },
};
