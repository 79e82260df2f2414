import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrateDatabase } from '../../src/database/migrate';
import bundledMigrations from '../../src/database/migrations/bundle.json';
import { createMemorySqlite } from '../fakes/sqlite';

const FIRST_MIGRATION = [
  'CREATE TABLE parents (id INTEGER PRIMARY KEY)',
  'CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE)',
  'INSERT INTO parents VALUES (1)',
  'INSERT INTO children VALUES (1)',
];

async function openAtFirstVersion() {
  const connection = await createMemorySqlite()();
  await migrateDatabase(connection, [FIRST_MIGRATION]);
  await connection.execute('PRAGMA foreign_keys = ON');
  return connection;
}

test('applies only the pending migrations', async () => {
  const connection = await openAtFirstVersion();

  await migrateDatabase(connection, [FIRST_MIGRATION, ['INSERT INTO parents VALUES (2)']]);

  expect(await connection.execute('SELECT id FROM parents')).toEqual([[1], [2]]);
});

test('keeps child rows when a migration rebuilds their parent table', async () => {
  const connection = await openAtFirstVersion();
  const rebuildParents = [
    'CREATE TABLE new_parents (id INTEGER PRIMARY KEY)',
    'INSERT INTO new_parents SELECT id FROM parents',
    'DROP TABLE parents',
    'ALTER TABLE new_parents RENAME TO parents',
  ];

  await migrateDatabase(connection, [FIRST_MIGRATION, rebuildParents]);

  expect(await connection.execute('SELECT parent_id FROM children')).toEqual([[1]]);
});

test('leaves the data and the version as they were when a migration fails', async () => {
  const connection = await openAtFirstVersion();

  await expect(
    migrateDatabase(connection, [FIRST_MIGRATION, ['DELETE FROM children'], ['NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(
    await connection.execute('SELECT parent_id, user_version FROM children, pragma_user_version'),
  ).toEqual([[1, 1]]);
});

test('refuses a migration that orphans rows', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [FIRST_MIGRATION, ['DELETE FROM parents']])).rejects.toThrow(
    'violates 1 foreign keys',
  );
});

test('refuses a database from a newer release', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version must be at most 0, received 1');
});

test('bundles every generated migration', () => {
  const migrationFiles = readMigrationFiles({ migrationsFolder: 'src/database/migrations' });

  expect(bundledMigrations).toEqual(
    migrationFiles.map(({ sql }) => sql.map((statement) => statement.trim())),
  );
});
