// Metro cannot import .sql files, so the app reads the statements of each migration from JSON.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrationsDirectory = path.join(__dirname, '../src/database/migrations');

const migrations = readMigrationFiles({ migrationsFolder: migrationsDirectory }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  path.join(migrationsDirectory, 'bundle.json'),
  `${JSON.stringify(migrations, null, 2)}\n`,
);
