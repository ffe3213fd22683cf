import {
  causeRenderingError,
  RENDERING_ERROR_PATTERN,
  reopenWithFault,
  simulate,
} from '../support';
import { test } from './fixtures';

test.use({ expectedErrorPattern: RENDERING_ERROR_PATTERN });

test('database faults', async ({ page, lab, saveScreenshot }) => {
  await reopenWithFault(page, 'stalled');
  await saveScreenshot('startup-loading');

  for (const fault of ['unavailable', 'newer', 'damaged'] as const) {
    await reopenWithFault(page, fault);
    await lab.getButton('Try again').waitFor();
    await saveScreenshot(`startup-${fault}`);
  }

  await lab.tapButton('Delete and start over');
  await saveScreenshot('startup-delete');
});

test('failed save', async ({ page, lab, saveScreenshot }) => {
  await simulate(page, 'setDatabaseWritesFailing', true);
  await lab.tapButton('Double the rate');
  await page.getByRole('alert').waitFor();
  await saveScreenshot('save-failed');
});

test('recovery', async ({ page, lab, saveScreenshot }) => {
  await causeRenderingError(page, lab);
  await saveScreenshot('recovery');
});
