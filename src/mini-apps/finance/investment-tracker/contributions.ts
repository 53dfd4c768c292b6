import type {
  ExportSource,
  SearchSource,
} from '@/features/catalog/contributions';
import { getCurrentFormatters } from '@/i18n/translations';
import { formatDecimal } from '@/lib/decimal';
import { toDecimalText } from '@/lib/money';
import { translate } from './locales';
import { listHoldings, listSnapshots } from './repository';

export const searchHoldings: SearchSource = async (
  { database },
  query,
  limit,
) =>
  (await listHoldings(database, query, limit)).map(holding => ({
    recordId: holding.id,
    title: holding.symbol,
    detail: translate(`kinds.${holding.kind}`),
    value: formatDecimal(holding.quantity, getCurrentFormatters().locale),
  }));

export const exportSource: ExportSource = {
  hasRecords: async ({ database }) =>
    (await listHoldings(database, '', 1)).length > 0,
  async listTables({ database }) {
    const holdingRows = (await listHoldings(database)).map(holding => [
      holding.symbol,
      holding.kind,
      holding.quantity,
      toDecimalText(holding.costBasisMinor, holding.currency),
      holding.currency,
      holding.lastPrice ?? '',
      holding.priceCurrency ?? '',
      holding.priceAt === null ? '' : new Date(holding.priceAt).toISOString(),
    ]);
    const valueRows = (await listSnapshots(database)).map(
      ({ date, valueMinor, currency }) => [
        date,
        toDecimalText(valueMinor, currency),
        currency,
      ],
    );
    return [
      {
        name: 'holdings',
        rows: [
          [
            'Symbol',
            'Kind',
            'Quantity',
            'Cost basis',
            'Currency',
            'Last price',
            'Price currency',
            'Price time',
          ],
          ...holdingRows,
        ],
      },
      {
        name: 'portfolio-values',
        rows: [['Date', 'Value', 'Currency'], ...valueRows],
      },
    ];
  },
};
