import { emulateFontScale, simulate } from '../support';
import { test } from './fixtures';

test('first launch', async ({ lab, saveScreenshot }) => {
  await lab.readout.waitFor();
  await saveScreenshot('lab-first-launch');
});

test('playing', async ({ page, lab, saveScreenshot }) => {
  await lab.tapButton('Dismiss');
  await lab.selectOption('Major');
  await lab.selectOption('Hall');
  await lab.play();
  await saveScreenshot('lab-chord-and-reverb');

  await page.getByRole('img', { name: 'Pulse rings' }).scrollIntoViewIfNeeded();
  await saveScreenshot('lab-pulses');

  await lab.typeRate('A3');
  await saveScreenshot('lab-tone');
});

test('16 voices', async ({ page, lab, saveScreenshot }) => {
  await lab.addVoicesUpTo(16);
  await lab.scrollToVoice(9);
  await saveScreenshot('lab-16-strips');

  await page.getByRole('img', { name: 'Pulse rings' }).scrollIntoViewIfNeeded();
  await saveScreenshot('lab-16-rings');
});

test('sheets', async ({ lab, touch, saveScreenshot }) => {
  await touch.tap(lab.readout);
  await lab.submitPrompt('5000');
  await saveScreenshot('lab-rate-error');
  await lab.tapButton('Cancel');
  await lab.waitForSheetsToClose();

  await lab.tapButton('Voice 1 options');
  await saveScreenshot('lab-voice-menu');
  await lab.tapButton('Close');
  await lab.waitForSheetsToClose();

  await lab.tapButton('Presets');
  await saveScreenshot('lab-presets');
  await lab.selectOption('Mine');
  await saveScreenshot('lab-presets-empty');
});

test('rate curve and audio banner', async ({ page, lab, saveScreenshot }) => {
  await lab.tapButton('Dismiss');
  await lab.loadPreset('Rhythm to major');
  await simulate(page, 'setOutputBusy', true);
  await lab.tapButton('Play');
  await saveScreenshot('lab-audio-banner');
});

test('large text', async ({ page, lab, saveScreenshot }) => {
  await emulateFontScale(page, 2);
  await lab.readout.waitFor();
  await saveScreenshot('lab-large-text');

  await lab.selectOption('Major');
  await saveScreenshot('lab-large-text-chord');
});
