import { and, eq } from 'drizzle-orm';
import type { Schemas } from '@/api/types';
import type { Database } from '@/db/database';
import { matchSearchText } from '@/db/search-index';
import { foldText } from '@/lib/text';
import {
  type Holding,
  holdings,
  type PortfolioSnapshot,
  portfolioSnapshots,
} from './schema';

/** Crypto is quoted as a pair, in dollars unless the symbol names another currency. */
export function getQuoteSymbol({
  symbol,
  kind,
}: Pick<Holding, 'symbol' | 'kind'>): string {
  return kind === 'crypto' && !symbol.includes('/') ? `${symbol}/USD` : symbol;
}

/** A `limit` of -1 returns all. */
export function listHoldings(
  database: Database,
  query = '',
  limit = -1,
): Promise<Holding[]> {
  return database
    .select()
    .from(holdings)
    .where(matchSearchText(holdings.searchText, query))
    .orderBy(holdings.symbol, holdings.id)
    .limit(limit);
}

export async function saveHolding(
  database: Database,
  holding: Holding,
): Promise<void> {
  const row = { ...holding, searchText: foldText(holding.symbol) };
  await database
    .insert(holdings)
    .values(row)
    .onConflictDoUpdate({ target: holdings.id, set: row });
}

export async function deleteHolding(
  database: Database,
  id: string,
): Promise<void> {
  await database.delete(holdings).where(eq(holdings.id, id));
}

/** Marks the holdings of `symbols` as checked. One whose price is missing or older keeps its own. */
export function storePrices(
  database: Database,
  symbols: string[],
  prices: Schemas['Price'][],
  checkedAt: number,
): Promise<void> {
  return database.transaction(async transaction => {
    for (const holding of await listHoldings(transaction)) {
      const symbol = getQuoteSymbol(holding);
      if (!symbols.includes(symbol)) {
        continue;
      }
      const quote = prices.find(
        price =>
          price.symbol === symbol &&
          Date.parse(price.at) >= (holding.priceAt ?? 0),
      );
      await transaction
        .update(holdings)
        .set({
          priceCheckedAt: checkedAt,
          ...(quote && {
            lastPrice: quote.price,
            priceCurrency: quote.currency,
            priceAt: Date.parse(quote.at),
          }),
        })
        .where(
          and(eq(holdings.id, holding.id), eq(holdings.hasLivePrice, true)),
        );
    }
  });
}

export function listSnapshots(
  database: Database,
): Promise<PortfolioSnapshot[]> {
  return database
    .select()
    .from(portfolioSnapshots)
    .orderBy(portfolioSnapshots.date);
}

export async function saveSnapshot(
  database: Database,
  snapshot: PortfolioSnapshot,
): Promise<void> {
  await database
    .insert(portfolioSnapshots)
    .values(snapshot)
    .onConflictDoUpdate({ target: portfolioSnapshots.date, set: snapshot });
}
