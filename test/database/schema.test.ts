/** If this test fails, run `npm run build:migrations`. */
import { readdirSync, readFileSync } from 'node:fs';
import { generateSQLiteDrizzleJson } from 'drizzle-kit/api';

const SCHEMA_DIRECTORY = `${__dirname}/../../src/database/schema`;
const SNAPSHOT_DIRECTORY = `${__dirname}/../../src/database/migrations/meta`;

function loadSchema() {
  const modules = readdirSync(SCHEMA_DIRECTORY).map((name) =>
    jest.requireActual(`${SCHEMA_DIRECTORY}/${name}`),
  );
  return Object.assign({}, ...modules);
}

function readMigratedTables() {
  const fileNames = readdirSync(SNAPSHOT_DIRECTORY).filter((name) => name.endsWith('_snapshot.json'));
  return JSON.parse(readFileSync(`${SNAPSHOT_DIRECTORY}/${fileNames.sort().at(-1)}`, 'utf8')).tables;
}

test('the latest migration was generated from the current schema', async () => {
  const { tables } = await generateSQLiteDrizzleJson(loadSchema(), undefined, 'snake_case');

  expect(tables).toEqual(readMigratedTables());
});
