import { createNodeDevice, openTestSession } from '@skin-diary/stand-ins/testing';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { migrate, schemaVersion } from './migrate';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';
import { addEveryRecord } from './testing/every-record';
import { atEveryWrite, relaunch } from './testing/faults';
import { openVault } from './vault';
import { readKeys } from './vault-keys';

/** The way that SQLite changes a column, on the table that photos refer to. */
const REBUILD = [
  'CREATE TABLE rebuilt (id TEXT PRIMARY KEY NOT NULL, day TEXT NOT NULL)',
  'INSERT INTO rebuilt SELECT id, date FROM entries',
  'DROP TABLE entries',
  'ALTER TABLE rebuilt RENAME TO entries',
];

async function connect({ keychain, files, sql }) {
  const { generation, databaseKey } = await readKeys(keychain);
  return sql.open(`${files.documents}/vault/${generation}/diary.db`, databaseKey);
}

async function closedDiary() {
  const phone = await openTestSession();
  await addEveryRecord(phone);
  await phone.diary.close();
  return phone;
}

const counts = (connection, column) =>
  connection.run(
    `SELECT count(DISTINCT ${column}), count(photos.id) FROM entries LEFT JOIN photos ON entryId = entries.id`,
    [],
  );

test('the migrations build the tables that the schema describes', async () => {
  const { diary } = await openTestSession();
  const built = await diary.read((db) =>
    db.values(`SELECT t.name, c.name, lower(c.type), c."notnull"
      FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'`),
  );
  const described = Object.values(schema)
    .map(getTableConfig)
    .flatMap(({ name, columns }) =>
      columns.map((column) => [name, column.name, column.getSQLType(), Number(column.notNull)]),
    );
  expect(built.sort()).toEqual(described.sort());
});

test('a fault at any write of the first launch leaves a phone that starts normally', async () => {
  const firstLaunch = (device, arm) => (arm(), openVault(device));
  const writes = await atEveryWrite(createNodeDevice(), firstLaunch, async (phone) => {
    expect((await relaunch(phone)).entries).toEqual([]);
  });
  expect(writes).toEqual(expect.arrayContaining(['keychain', ...MIGRATIONS.flat(), 'COMMIT']));
}, 120_000);

test('a fault at any write of a later migration leaves every row, in the old shape or the new', async () => {
  const versions = new Set();
  async function upgrade(device, arm) {
    const connection = await connect(device);
    arm();
    await migrate(connection, [...MIGRATIONS, REBUILD]);
  }
  await atEveryWrite(await closedDiary(), upgrade, async ({ device }) => {
    const connection = await connect(device);
    const version = await schemaVersion(connection);
    versions.add(version);
    expect(await counts(connection, version === MIGRATIONS.length ? 'date' : 'day')).toEqual([
      [3, 4],
    ]);
    await migrate(connection, [...MIGRATIONS, REBUILD]);
    expect(await counts(connection, 'day')).toEqual([[3, 4]]);
  });
  expect([...versions]).toEqual([MIGRATIONS.length, MIGRATIONS.length + 1]);
}, 120_000);

test('a migration that would orphan photos is undone', async () => {
  const connection = await connect((await closedDiary()).device);
  await expect(migrate(connection, [...MIGRATIONS, ['DELETE FROM entries']])).rejects.toThrow(
    'foreign key',
  );
  expect(await counts(connection, 'date')).toEqual([[3, 4]]);
});
