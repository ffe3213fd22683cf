import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import * as intervals from '@/domain/music/intervals';

import { createSqlDatabaseService } from '../../test/fakes/sqlDatabase';
import { layOutContainers } from '../../test/support/layOutContainers';
import { createTestServices, renderApp } from '../../test/support/renderApp';
import { App } from '../App';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const getWorkingNames = (database) =>
  database.query("SELECT name FROM patches WHERE kind = 'working'").map((row) => row.name);
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => jest.restoreAllMocks());

test('a newer database is explained and left as it is', async () => {
  const database = await createSqlDatabaseService();
  database.query('PRAGMA user_version = 99');
  render(<App services={await createTestServices({ database })} />);
  expect(await screen.findByText('Your work needs a newer Overpulse')).toBeOnTheScreen();
  expect(database.query('PRAGMA user_version')).toEqual([{ user_version: 99 }]);
});

test('a damaged database is deleted only after a confirmation', async () => {
  const database = await createSqlDatabaseService(new Uint8Array(4096).fill(7));
  const deleteFile = jest.spyOn(database, 'deleteFile');
  render(<App services={await createTestServices({ database })} />);
  await screen.findByText('Your saved work can’t be read');
  await pressButton('Delete and start over');
  layOutContainers();
  expect(deleteFile).not.toHaveBeenCalled();
  await pressButton('Delete everything');
  expect(await screen.findByRole('tab', { name: 'Lab' })).toBeOnTheScreen();
});

test('going to the background saves at once', async () => {
  const addListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  const { database } = await renderApp();
  layOutContainers();
  fireEvent.press(screen.getByRole('radio', { name: 'Minor' }));
  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(getWorkingNames(database)).toEqual(['Minor']);
});

test('the screen stays awake while something plays', async () => {
  await renderApp();
  await pressButton('Play');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await pressButton('Stop');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe('a rendering error', () => {
  async function failToRender() {
    const services = await renderApp();
    layOutContainers();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const fault = jest.spyOn(intervals, 'getIntervalName').mockImplementation(() => {
      throw new Error('Injected rendering fault');
    });
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Major' })));
    fault.mockRestore();
    return services;
  }

  test('shows the recovery screen and saves the last edit', async () => {
    const { database } = await failToRender();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(getWorkingNames(database)).toEqual(['Major']);
  });

  test('returns to the Lab with the work in place', async () => {
    await failToRender();
    await pressButton('Back to the Lab');
    layOutContainers();
    expect(screen.getByRole('radio', { name: 'Major' })).toBeChecked();
  });
});
