import type { Page } from '@playwright/test';
import { chooseFile, getButton, getText, openApp } from './helpers';

export const GERMAN_STATEMENT =
  'Kontoauszug Februar\r\n\r\nBuchungstag;Text;Betrag (EUR)\r\n15.02.2025;"Markt; Filiale 2";-1.234,56\r\n16.02.2025;Miete;-3.000\r\n26.02.2025;Gehalt;2.500,00\r\nEndsaldo;;765,44\r\n';

/** Starts on Expense Tracker's empty state. */
export async function chooseStatement(
  page: Page,
  content: string | Buffer,
): Promise<void> {
  await getButton(page, 'Import from your bank').click();
  await chooseFile(
    page,
    getButton(page, 'Choose a file'),
    'statement.csv',
    content,
    'text/csv',
  );
}

/** Starts on Currency Converter, online. */
export async function reopenConverterOffline(page: Page): Promise<void> {
  await getText(page, /Rates from/).waitFor();
  await openApp(page, '/apps/currency-converter', { network: 'offline' });
}
