import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { layOutContainers } from '../../../test/support/layOutContainers';
import { pressByRole } from '../../../test/support/pressByRole';
import { renderApp } from '../../../test/support/renderApp';

let backHandlers = [];

/** Offers the action to the newest handler first, as Android does. */
const pressBack = () => act(async () => void backHandlers.findLast((handler) => handler()));

async function openMenuOverPresetBrowser() {
  await renderApp();
  layOutContainers();
  await pressByRole('button', 'Save preset');
  await pressByRole('button', 'Save');
  await pressByRole('button', 'Presets');
  await pressByRole('radio', 'Mine');
  await pressByRole('button', 'Single voice options');
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
});

afterEach(() => jest.restoreAllMocks());

test('a screen reader reaches only the top sheet', async () => {
  await openMenuOverPresetBrowser();
  expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New patch' })).toBeNull();
});

test('Android’s back action closes the top sheet first', async () => {
  await openMenuOverPresetBrowser();
  await pressBack();
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  expect(screen.getByRole('button', { name: 'New patch' })).toBeOnTheScreen();
});
