import { saveSetting } from '@/db/settings';

import { openTestDatabase } from '../../../test/fakes/sqlDatabase';
import { AUTOSAVE_DELAY_MS, AUTOSAVE_RETRY_DELAY_MS, createAutosaveStore } from '../autosaveStore';

async function createAutosave() {
  const { service, database } = await openTestDatabase();
  jest.useFakeTimers();
  const autosave = createAutosaveStore(database);
  return {
    service,
    autosave,
    scheduleValue: (value, key = 'value') =>
      autosave.getState().schedule(key, { write: (sql) => saveSetting(sql, key, value) }),
    getStoredValues: () =>
      service.query('SELECT value_json FROM settings').map((row) => row.value_json),
  };
}

afterEach(() => jest.useRealTimers());

test('saves the latest edit one second after the first', async () => {
  const { scheduleValue, getStoredValues } = await createAutosave();
  scheduleValue(1);
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1);
  scheduleValue(2);
  expect(getStoredValues()).toEqual([]);
  await jest.advanceTimersByTimeAsync(1);
  expect(getStoredValues()).toEqual(['2']);
});

test('an edit made during a save is saved afterwards', async () => {
  const { autosave, scheduleValue, getStoredValues } = await createAutosave();
  await autosave.getState().saveNow('value', { write: async () => scheduleValue(2) });
  await jest.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS);
  expect(getStoredValues()).toEqual(['2']);
});

describe('on a full disk', () => {
  async function failSave() {
    const context = await createAutosave();
    context.service.failWhen((source) => source === 'COMMIT');
    context.scheduleValue(1, 'first');
    context.scheduleValue(2, 'second');
    await context.autosave.getState().flush();
    return context;
  }

  test('reports the failure and stores nothing', async () => {
    const { autosave, getStoredValues } = await failSave();
    expect(autosave.getState().status).toBe('failed');
    expect(getStoredValues()).toEqual([]);
  });

  test('saves everything by itself once there is space', async () => {
    const { service, autosave, getStoredValues } = await failSave();
    service.failWhen(() => false);
    await jest.advanceTimersByTimeAsync(AUTOSAVE_RETRY_DELAY_MS);
    expect(autosave.getState().status).toBe('saved');
    expect(getStoredValues()).toEqual(['1', '2']);
  });
});

test('writes nothing once it is closed', async () => {
  const { autosave, scheduleValue, getStoredValues } = await createAutosave();
  scheduleValue(1);
  await autosave.getState().close();
  scheduleValue(2);
  await autosave.getState().flush();
  expect(getStoredValues()).toEqual([]);
});
