/** One input and its expected output for each text tool. Flows and scenes share them. */
import type { Page } from '@playwright/test';
import { getField } from './helpers';

const JWT = ['{"alg":"HS256"}', '{"sub":"mia","exp":1700000000}', 'signature']
  .map(part => Buffer.from(part).toString('base64url'))
  .join('.');

export const TEXT_TOOL_EXAMPLES: Record<
  string,
  { fields: Record<string, string>; expectedText: string }
> = {
  'yaml-formatter': {
    fields: {
      Input:
        '# service\nserver:\n    mode: 0755\n    name: "web"\n    hosts:\n    - a\n',
    },
    expectedText: 'mode: 0755',
  },
  'csv-formatter': {
    fields: {
      Input: 'item;price;zip\nTea;1,50;00501\nRice, brown;12,00;10115\n',
    },
    expectedText: '00501',
  },
  'markdown-formatter': {
    fields: { Input: 'Title\n===\na|b\n-|-\nlong cell|2' },
    expectedText: '# Title',
  },
  base64: { fields: { Input: 'Café 😀' }, expectedText: 'Q2Fmw6kg8J+YgA==' },
  'url-encoder': {
    fields: { Input: 'café & tea' },
    expectedText: 'caf%C3%A9%20%26%20tea',
  },
  'hash-generator': {
    fields: {
      Input: 'Müller',
      'Compare with a hash (optional)': 'E35BC0A78F1C870124DFC1BBBD23721F',
    },
    expectedText: 'Match',
  },
  'jwt-decoder': { fields: { Input: JWT }, expectedText: '"sub": "mia"' },
  'text-diff': {
    fields: { Original: 'milk\neggs\nflour', Changed: 'milk\nbutter\nflour' },
    expectedText: '+butter',
  },
  'timestamp-converter': {
    fields: { Input: '1800000000' },
    expectedText: '2027-01-15T08:00:00.000Z',
  },
};

export async function fillExample(page: Page, id: string): Promise<void> {
  for (const [label, text] of Object.entries(TEXT_TOOL_EXAMPLES[id].fields)) {
    await getField(page, label).fill(text);
  }
}
