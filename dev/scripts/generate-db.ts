/** Generates a migration for changed schemas, then the statement list that the app bundles. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';
import { runCommand } from './run-command';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

runCommand('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], {
  stdio: 'inherit',
});
const statements = readMigrationFiles({
  migrationsFolder: MIGRATIONS_DIRECTORY,
}).map(migration => migration.sql.map(sql => sql.trim()));
writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statements, null, 2)}\n`,
);
