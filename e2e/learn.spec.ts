import {
  expect,
  findOnsetTimes,
  findSpectralPeaks,
  forceQuitAndReopen,
  getPointIn,
  simulate,
  test as baseTest,
} from './support';
import { learnFixture } from './support/LearnPage';

const test = baseTest.extend(learnFixture);

const MODULE_COUNT = 8;

test('Acceptance check 11: open example in Lab', async ({ page, learn }) => {
  await learn.openModule(1);
  await learn.tapButton('Open in Lab: A steady tone');

  await expect(page.getByRole('tab', { name: 'Lab' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByTestId('transport')).toContainText('A steady tone');
  await expect(learn.getButton('Type the rate, now 220 Hz A3')).toBeVisible();

  await learn.tapButton('Double the rate');
  await expect(learn.getButton('Type the rate, now 440 Hz A4')).toBeVisible();

  await learn.openTab('Learn');
  await learn.tapButton('Play A steady tone');
  await expect(page.getByTestId('rate-readout').filter({ visible: true })).toHaveText('220 Hz A3');
});

test('an example turns from pulses into its interval', async ({ page, learn, audio }) => {
  await learn.openModule(3);
  await learn.tapButton('Play Into a fifth');

  const readout = page.getByTestId('rate-readout').filter({ visible: true });
  await expect(readout).toHaveText('2 pulses/s');
  await expect(readout).toHaveText('220 Hz A3', { timeout: 20_000 });
  const peaks = findSpectralPeaks(await audio.record(1));
  expect(peaks.slice(0, 2).map(({ frequencyHz }) => Math.round(frequencyHz))).toEqual([220, 330]);
});

test('the rate control slows a playing tone into pulses', async ({ page, learn, touch, audio }) => {
  await learn.openModule(1);
  await learn.tapButton('Play A steady tone');
  const slider = page.getByRole('slider', { name: 'Example rate' });

  await touch.drag({ from: await getPointIn(slider, 0.74), to: await getPointIn(slider, 0.33) });

  await expect(slider).toHaveAttribute('aria-valuetext', /pulses\/s/);
  const rateHz = parseFloat((await slider.getAttribute('aria-valuetext')) ?? '');
  const onsetCount = findOnsetTimes(await audio.record(2)).length;
  expect(Math.abs(onsetCount - 2 * rateHz)).toBeLessThanOrEqual(1);
});

test('an example plays on in another tab and stops with its module', async ({ page, learn }) => {
  await learn.openModule(1);
  await learn.tapButton('Play A steady tone');

  await learn.openTab('Settings');
  await expect(learn.getButton('Stop')).toBeVisible();

  await learn.openTab('Learn');
  await learn.tapButton('Back');
  await expect(learn.getButton('Play')).toBeVisible();
  await expect(page.getByTestId('transport')).toContainText('Lab');
});

test('a module answered by ear is still ticked after a restart', async ({ page, learn }) => {
  await learn.completeFirstModule();
  await expect(page.getByRole('img', { name: '3 of 3 correct' })).toBeVisible();

  await forceQuitAndReopen(page);
  await learn.openTab('Learn');

  await expect(learn.getButton('1. Pulse becomes pitch, complete')).toBeVisible();
});

test('"Hear my answer" plays the chosen answer', async ({ learn, audio }) => {
  await learn.openModule(4);
  await learn.tapButton('Quiz');
  await learn.tapButton('An octave');

  await learn.tapButton('Hear my answer');

  // Every example of this module ends on 220 Hz, and only an octave has no partial below 440 Hz.
  const measurePartialsHz = async () =>
    findSpectralPeaks(await audio.record(0.5))
      .slice(0, 2)
      .map(({ frequencyHz }) => Math.round(frequencyHz));
  await expect.poll(measurePartialsHz, { timeout: 20_000 }).toEqual([220, 440]);
});

test('double taps answer once and skip no question', async ({ page, learn, touch }) => {
  await learn.openModule(1);
  await learn.tapButton('Quiz');

  await touch.doubleTap(learn.getButton('A tone falling into pulses'));
  await expect(learn.getButton('Next')).toBeEnabled();
  await touch.doubleTap(learn.getButton('Next'));

  await expect(page.getByText('Question 2 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: '0 right, 1 wrong' })).toBeVisible();
  await expect(learn.getButton('Next')).toBeDisabled();
});

test('a question that cannot play is retried from the banner', async ({ page, learn }) => {
  await learn.openModule(1);
  await simulate(page, 'setOutputBusy', true);
  await learn.tapButton('Quiz');
  await expect(page.getByRole('alert')).toBeVisible();

  await simulate(page, 'setOutputBusy', false);
  await learn.tapButton('Retry');

  await expect(learn.getButton('Stop the question')).toBeVisible();
});

test('every module can be played and quizzed, and the last leads to practice', async ({
  page,
  learn,
  touch,
}) => {
  test.slow();
  await learn.openModule(1);
  for (let order = 1; order <= MODULE_COUNT; order++) {
    await expect(page.getByText(`Module ${order} of 8`)).toBeVisible();
    const exampleButtons = learn.getButton(/^(Play|Stop) ./);
    await expect(exampleButtons).toHaveCount(3);
    for (const button of await exampleButtons.all()) {
      await touch.tap(button);
      await expect(button).toHaveAccessibleName(/^Stop/);
    }
    await learn.tapButton('Take the quiz');
    for (let count = 0; count < 3; count++) {
      await learn.chooseFirstAnswer();
      await learn.showNextQuestion();
    }
    await learn.tapButton(order < MODULE_COUNT ? 'Next module' : 'Go to practice');
  }
  await expect(page.getByRole('heading', { name: 'Train your ear' })).toBeVisible();
});

test('the marked threshold is stored and can be heard', async ({ page, learn, audio }) => {
  await learn.openTab('Learn');
  await learn.tapButton('Practice');
  await learn.tapButton(/^Find your threshold/);
  await learn.tapButton('Start');
  await expect(learn.getButton('It’s a tone now')).toBeEnabled();
  // The sweep passes 20 Hz after 8.7 s.
  await audio.record(9);
  await learn.tapButton('It’s a tone now');
  const thresholdHz = parseInt(await page.getByTestId('threshold').innerText(), 10);
  expect(thresholdHz).toBeGreaterThan(20);

  await learn.tapButton('Hear it');
  await expect.poll(() => audio.isOutputOpen()).toBe(true);
  const onsetCount = findOnsetTimes(await audio.record(1), { minGapSeconds: 0.005 }).length;
  expect(Math.abs(onsetCount - thresholdHz)).toBeLessThan(thresholdHz / 5);

  await learn.tapButton('Back');
  await expect(page.getByText(`You hear a tone from ${thresholdHz} Hz`)).toBeVisible();
});

test('a rotation keeps the answered question', async ({ page, learn }) => {
  await learn.openModule(1);
  await learn.tapButton('Quiz');
  await learn.tapButton('A tone falling into pulses');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(learn.getButton(/your answer, wrong$/)).toBeVisible();
  await expect(learn.getButton('Next')).toBeInViewport();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test('the list stays beside the module, also after a quiz', async ({ page, learn }) => {
    await learn.openModule(3);
    await learn.tapButton('Quiz');
    for (let count = 0; count < 3; count++) {
      await learn.chooseFirstAnswer();
      await learn.showNextQuestion();
    }

    await learn.tapButton('Next module');

    await expect(learn.getButton(/^4\. .*selected$/)).toBeVisible();
    await expect(page.getByText('Module 4 of 8')).toBeVisible();
  });
});
