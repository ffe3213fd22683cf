import { act, screen } from '@testing-library/react-native';

import { AUTOSAVE_RETRY_DELAY_MS } from '@/store/autosaveStore';

import { pressByRole } from '../../../../test/support/pressByRole';
import { renderApp } from '../../../../test/support/renderApp';

const pressButton = (name) => pressByRole('button', name);

function countRows(database) {
  const tables = database.query("SELECT name FROM sqlite_master WHERE type = 'table'");
  return tables.flatMap(({ name }) => database.query(`SELECT * FROM ${name}`)).length;
}

/** Stores a preset, a quiz result, a setting and two exports, and opens Settings. */
async function renderWithUserData() {
  const services = await renderApp();
  await pressByRole('tab', 'Learn');
  await pressButton(/^1\. /);
  await pressButton('Open in Lab: A steady tone');
  await pressByRole('tab', 'Learn');
  await pressButton('Quiz');
  await pressButton('Separate pulses');
  await pressByRole('tab', 'Settings');
  await pressByRole('radio', '512');
  await services.files.createFile('shared.wav').commit();
  await services.files.moveToDocuments(await services.files.createFile('kept.mid').commit());
  return services;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete all');
  await screen.findByText('All data deleted');
}

afterEach(() => jest.useRealTimers());

test('a new buffer size reopens the running output without restarting the sound', async () => {
  const { engineModule } = await renderApp();
  await pressButton('Play');
  await pressByRole('tab', 'Settings');

  await pressByRole('radio', '128');

  expect(engineModule.getCalls('openOutput')).toEqual([[256], [128]]);
  expect(engineModule.getCalls('start')).toHaveLength(1);
  await pressButton('Stop');
});

describe('Reset learn progress', () => {
  test('deletes the results and keeps the presets', async () => {
    const { database } = await renderWithUserData();

    await pressButton('Reset learn progress');
    await pressButton('Reset');

    expect(database.query('SELECT * FROM quiz_results')).toEqual([]);
    expect(database.query("SELECT * FROM patches WHERE kind = 'preset'")).toHaveLength(1);
  });

  test('changes nothing when it is cancelled', async () => {
    const { database } = await renderWithUserData();

    await pressButton('Reset learn progress');
    await pressButton('Cancel');

    expect(database.query('SELECT * FROM quiz_results')).toHaveLength(1);
  });
});

describe('Delete all data', () => {
  test('leaves no row and no exported file', async () => {
    const { database, files } = await renderWithUserData();

    await deleteAllData();

    expect(countRows(database)).toBe(0);
    expect(files.listFiles()).toEqual([]);
  });

  test('stops the sound', async () => {
    const { engineModule } = await renderWithUserData();
    expect(engineModule.state.isPlaying).toBe(true);

    await deleteAllData();

    expect(engineModule.state.isPlaying).toBe(false);
  });

  test('drops a save that is waiting for its retry', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const { database } = await renderWithUserData();
    database.failWhen((source) => source.includes('INTO settings'));
    await pressByRole('radio', 'Hall');
    database.failWhen(() => false);

    await deleteAllData();
    await act(() => jest.advanceTimersByTimeAsync(2 * AUTOSAVE_RETRY_DELAY_MS));

    expect(countRows(database)).toBe(0);
  });

  test('changes nothing when it is cancelled', async () => {
    const { database, files } = await renderWithUserData();
    const rowCount = countRows(database);

    await pressButton('Delete all data');
    await pressButton('Cancel');

    expect(countRows(database)).toBe(rowCount);
    expect(files.listFiles()).toHaveLength(2);
  });
});
