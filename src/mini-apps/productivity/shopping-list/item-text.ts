/** Items as text: typed into the list, and shared from it. */
import type { ItemEntry, ShoppingItem } from './schema';

export const MAX_NAME_LENGTH = 100;

const NUMBER = String.raw`\d+(?:[.,/]\d+)?`;
const UNIT = String.raw`kg|g|ml|cl|l|lbs?|oz|packs?|cans?|bottles?|dozen|stk\.?|stück|packung(?:en)?|dosen?|flaschen?`;
const QUANTITY_PATTERNS = [
  String.raw`^(?<quantity>${NUMBER}\s?(?:${UNIT}))\s+(?:of\s+)?(?<name>.+)$`,
  String.raw`^(?<quantity>${NUMBER})(?:\s?[x×])?\s+(?<name>.+)$`,
  String.raw`^(?<name>.+?)\s+[x×]\s?(?<quantity>${NUMBER})$`,
  String.raw`^(?<name>.+?)\s+(?<quantity>${NUMBER}\s?(?:${UNIT}))$`,
].map(source => new RegExp(source, 'i'));

/** Reads `2 lemons`, `500 g flour`, `milk x2` and `flour 1kg`. Other text is all name. */
export function parseItem(input: string): ItemEntry {
  const text = input.replace(/\s+/g, ' ').trim();
  const groups = QUANTITY_PATTERNS.map(
    pattern => pattern.exec(text)?.groups,
  ).find(Boolean);
  return groups
    ? { name: groups.name, quantity: groups.quantity }
    : { name: text, quantity: '' };
}

/** Whole counts add up, and no quantity counts as one. Measures are listed side by side. */
export function mergeQuantities(left: string, right: string): string {
  if (/^\d*$/.test(left) && /^\d*$/.test(right)) {
    return String(Number(left || 1) + Number(right || 1));
  }
  return [left, right].filter(Boolean).join(' + ');
}

/** Lists the items that are still to buy. */
export function formatList(name: string, items: ShoppingItem[]): string {
  const lines = items
    .filter(item => !item.isChecked)
    .map(item => `- ${[item.quantity, item.name].filter(Boolean).join(' ')}`);
  return [name, ...lines].join('\n');
}
