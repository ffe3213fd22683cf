import { createDefaultPatch } from '@/domain/patch/patches';

import { createSqlDatabaseService, openTestDatabase } from '../../../test/fakes/sqlDatabase';
import { MIGRATIONS } from '../migrations';
import { DamagedDatabaseError, NewerDatabaseError, openDatabase } from '../openDatabase';
import { loadPatches, savePatches } from '../patches';

const savePreset = (database, patch) =>
  database.write((sql) => savePatches(sql, 'preset', [patch]));
const loadPresets = (database) => database.read((sql) => loadPatches(sql, 'preset'));
const getVersion = (service) => service.query('PRAGMA user_version')[0].user_version;

test('a patch with a curve, quotes and emoji loads as it was saved', async () => {
  const { database } = await openTestDatabase();
  const name = `It's "🎹"; DROP TABLE patches; --`;
  const patch = { ...createDefaultPatch(), name, rateCurve: [{ timeSeconds: 1, rateHz: 3.3 }] };
  await savePreset(database, patch);
  expect(await loadPresets(database)).toEqual([patch]);
});

test('a write that fails midway is rolled back', async () => {
  const { database } = await openTestDatabase();
  const failedWrite = database.write(async (sql) => {
    await savePatches(sql, 'preset', [createDefaultPatch()]);
    throw new Error('database or disk is full');
  });
  await expect(failedWrite).rejects.toThrow('disk is full');
  expect(await loadPresets(database)).toEqual([]);
});

test('concurrent writes each get their own transaction', async () => {
  const { database } = await openTestDatabase();
  await Promise.all([1, 2, 3].map(() => savePreset(database, createDefaultPatch())));
  expect(await loadPresets(database)).toHaveLength(3);
});

describe('migrations', () => {
  test('a later migration keeps the stored rows', async () => {
    const { service, database } = await openTestDatabase();
    await savePreset(database, createDefaultPatch());
    const migrations = [...MIGRATIONS, 'ALTER TABLE patches ADD COLUMN note TEXT'];
    const migrated = await openDatabase(await service.connect(), migrations);
    expect(await loadPresets(migrated)).toHaveLength(1);
    expect(getVersion(service)).toBe(migrations.length);
  });

  test('a migration that fails leaves the earlier version whole', async () => {
    const { service } = await openTestDatabase();
    const migrations = [...MIGRATIONS, 'DROP TABLE settings; SELECT missing_function()'];
    await expect(openDatabase(await service.connect(), migrations)).rejects.toThrow();
    expect(service.query('SELECT * FROM settings')).toEqual([]);
    expect(getVersion(service)).toBe(MIGRATIONS.length);
  });
});

test('a newer database is refused and left unchanged', async () => {
  const { service } = await openTestDatabase();
  service.query('PRAGMA user_version = 99');
  const fileBytes = service.exportFile();
  await expect(openDatabase(await service.connect())).rejects.toThrow(NewerDatabaseError);
  expect(service.exportFile()).toEqual(fileBytes);
});

test.each([
  ['header', 0],
  ['table pages', 4096],
])('a database with damaged %s is refused', async (_name, offset) => {
  const fileBytes = (await openTestDatabase()).service
    .exportFile()
    .fill(0x5a, offset, offset + 8192);
  const service = await createSqlDatabaseService(fileBytes);
  await expect(openDatabase(await service.connect())).rejects.toThrow(DamagedDatabaseError);
});
