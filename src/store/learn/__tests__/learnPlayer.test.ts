import { getModule } from '@/domain/learn/modules';

import { createTestStores } from '../../../../test/support/createTestStores';
import { createLearnPlayer } from '../learnPlayer';

const [steadySound, risingSound] = getModule('pulse').examples.map(({ patch }) => ({
  title: patch.name,
  subtitle: 'Learn',
  patch,
}));

async function createPlayer() {
  const stores = await createTestStores();
  const player = createLearnPlayer(stores.playback, steadySound);
  const disconnect = player.getState().connect();
  const getPlayingPatch = () => stores.playback.getState().playingSource?.content.patch;
  return { ...stores, player, disconnect, getPlayingPatch };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('toggling another sound switches to it', async () => {
  const { player, getPlayingPatch } = await createPlayer();
  player.getState().toggle(steadySound);

  player.getState().toggle(risingSound);

  expect(getPlayingPatch()).toBe(risingSound.patch);
});

test('toggling the playing sound stops it', async () => {
  const { player, getPlayingPatch } = await createPlayer();
  player.getState().toggle(risingSound);

  player.getState().toggle(risingSound);

  expect(getPlayingPatch()).toBeUndefined();
});

test('the rate follows a playing rate curve', async () => {
  const { player, engineModule } = await createPlayer();
  player.getState().play(risingSound);
  engineModule.state.baseRateHz = 55;

  await jest.advanceTimersByTimeAsync(200);

  expect(player.getState().rateHz).toBe(55);
});

test('setRate takes over from a rate curve without a restart', async () => {
  const { player, engineModule, getPlayingPatch } = await createPlayer();
  player.getState().play(risingSound);
  await jest.advanceTimersByTimeAsync(200);

  player.getState().setRate(30);
  await jest.advanceTimersByTimeAsync(200);

  expect(getPlayingPatch().baseRateHz).toBe(30);
  expect(getPlayingPatch().rateCurve).toBeUndefined();
  expect(engineModule.getCalls('start')).toHaveLength(1);
});

test('setRate starts a stopped sound', async () => {
  const { player, getPlayingPatch } = await createPlayer();

  player.getState().setRate(30);

  expect(getPlayingPatch().baseRateHz).toBe(30);
});

test('a drag tries a busy output once', async () => {
  const { player, engineModule } = await createPlayer();
  engineModule.state.isBusy = true;

  for (const rateHz of [5, 6, 7]) {
    player.getState().setRate(rateHz);
    await jest.advanceTimersByTimeAsync(20);
  }

  expect(engineModule.getCalls('openOutput')).toHaveLength(1);
});

test('disconnecting stops the sound and returns the transport to the Lab', async () => {
  const { player, playback, disconnect } = await createPlayer();
  player.getState().play(steadySound);

  disconnect();

  expect(playback.getState()).toMatchObject({ playingSource: null, cuedSource: { id: 'lab' } });
});

test('disconnecting leaves another source playing', async () => {
  const { playback, lab, disconnect } = await createPlayer();
  await playback.getState().play(lab.getSource());

  disconnect();

  expect(playback.getState().playingSource.id).toBe('lab');
});
