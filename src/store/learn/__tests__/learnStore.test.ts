import { createTestStores } from '../../../../test/support/createTestStores';
import { loadLearnStore } from '../learnStore';

async function createStores(databaseService?) {
  const core = await createTestStores(databaseService);
  return { ...core, learn: await loadLearnStore(core) };
}

async function restartApp({ autosave, databaseService }) {
  await autosave.getState().flush();
  await autosave.getState().close();
  return createStores(databaseService);
}

test('quiz results survive a restart, in order', async () => {
  const stores = await createStores();
  stores.learn.getState().recordQuizAnswer('pulse-tone', false);
  stores.learn.getState().recordQuizAnswer('pulse-tone', true);

  const { learn } = await restartApp(stores);

  expect(learn.getState().quizResults).toEqual(stores.learn.getState().quizResults);
  expect(learn.getState().quizResults.map(({ correct }) => correct)).toEqual([false, true]);
});

test('practice results survive a restart', async () => {
  const stores = await createStores();
  stores.learn.getState().recordPracticeAnswer('chord', 'chord:4:5:6', true);

  const { learn } = await restartApp(stores);

  expect(learn.getState().practiceResults).toMatchObject([
    { skill: 'chord', itemId: 'chord:4:5:6', correct: true },
  ]);
});

test('an answer whose save failed is stored by the retry', async () => {
  const stores = await createStores();
  stores.databaseService.failWhen((source) => source.includes('quiz_results'));
  stores.learn.getState().recordQuizAnswer('pulse-tone', true);
  await stores.autosave.getState().flush();
  expect(stores.autosave.getState().status).toBe('failed');
  stores.databaseService.failWhen(() => false);

  const { learn } = await restartApp(stores);

  expect(learn.getState().quizResults).toHaveLength(1);
});

describe('resetProgress', () => {
  test('forgets results that are still being saved, and the threshold', async () => {
    const stores = await createStores();
    stores.settings.getState().setSetting('toneThresholdHz', 31);
    stores.learn.getState().recordQuizAnswer('pulse-tone', true);
    stores.learn.getState().recordPracticeAnswer('ratio', 'ratio:2:3', true);
    stores.learn.getState().resetProgress();

    const { learn, settings } = await restartApp(stores);

    expect(learn.getState()).toMatchObject({ quizResults: [], practiceResults: [] });
    expect(settings.getState().toneThresholdHz).toBeNull();
  });

  test('keeps an answer that is given right after it', async () => {
    const stores = await createStores();
    stores.learn.getState().resetProgress();
    stores.learn.getState().recordQuizAnswer('pulse-tone', true);

    const { learn } = await restartApp(stores);

    expect(learn.getState().quizResults).toHaveLength(1);
  });

  test('keeps presets', async () => {
    const stores = await createStores();
    stores.lab.saveCopy('preset', 'Mine');
    stores.learn.getState().resetProgress();

    const { library } = await restartApp(stores);

    expect(library.getState().patches.preset).toMatchObject([{ name: 'Mine' }]);
  });
});
