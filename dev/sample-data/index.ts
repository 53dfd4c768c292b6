import { openDatabase } from '@/db/open-database';
import { FAVORITE_IDS } from '@/features/catalog/favorites';
import { toCalendarDate } from '@/lib/dates';
import type { Services } from '@/services/services';
import { storePreference } from '../stand-ins/stored-state';
import { seedExpenses } from './expenses';
import { seedBills, seedHoldings } from './finance';
import { seedHealth } from './health';
import { seedFlashcards, seedLessons, seedPortfolio } from './learning';
import { seedProductivity } from './productivity';
import { seedSecurity } from './security';
import type { SeedContext, Seeder } from './seeder';
import { seedUtilities } from './utilities';

const SEEDERS: Seeder[] = [
  seedExpenses,
  seedBills,
  seedHoldings,
  seedHealth,
  seedProductivity,
  seedSecurity,
  seedFlashcards,
  seedLessons,
  seedPortfolio,
  seedUtilities,
];

export async function insertSampleData(
  services: Services,
  size: SeedContext['size'],
): Promise<void> {
  const now = services.clock.getNow();
  const context = {
    services,
    size,
    now,
    today: toCalendarDate(now),
    currency: services.localization.getCurrency(),
  };
  await (
    await openDatabase(services)
  ).transaction(async database => {
    for (const seed of SEEDERS) {
      await seed({ ...context, database });
    }
  });
  await storePreference(services, FAVORITE_IDS, [
    'expense-tracker',
    'notes',
    'translator',
    'habit-tracker',
  ]);
}
