import type { en } from './en';

export const de: typeof en = {
  emptyMessage:
    'Tippe unten ein, was du brauchst. Mengen wie „2 Zitronen“ oder „500 g Mehl“ werden erkannt.',
  defaultListName: 'Lebensmittel',
  lists: 'Listen',
  newList: 'Neue Liste',
  renameList: 'Liste umbenennen',
  deleteList: 'Liste löschen',
  toBuy: 'Zu kaufen',
  inBasket: 'Im Korb',
  clearBasket: 'Gekauftes entfernen',
  openCount_one: 'Noch 1 Artikel',
  openCount_other: 'Noch {{count}} Artikel',
  nothingToBuy: 'Nichts zu kaufen',
  newItem: 'Neuer Artikel',
  itemPlaceholder: 'Artikel hinzufügen',
  editItem: 'Artikel bearbeiten',
  name: 'Name',
  nameRequired: 'Gib einen Namen ein.',
  quantity: 'Menge',
  quantityPlaceholder: '2, 500 g, 1 Packung',
};
