import { expect, type Fixtures, type Page } from '@playwright/test';

import { findOnsetTimes, measurePitchHz } from '../../test/support/audioAnalysis';
import type { AudioCapture } from './audioCapture';
import type { Touch } from './touch';

/** Long enough for the first module's rising example to have sped up. */
const LISTENING_SECONDS = 3;
const MAX_STEADY_ONSET_COUNT = 4 * LISTENING_SECONDS + 1;

/** Uses the Learn tab by touch, as a student does. */
class LearnPage {
  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
    private readonly audio: AudioCapture,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await expect(this.getButton(name)).toBeEnabled();
    await this.touch.tap(this.getButton(name));
  }

  async openTab(name: string): Promise<void> {
    await this.touch.tap(this.page.getByRole('tab', { name }));
  }

  async openModule(order: number): Promise<void> {
    await this.openTab('Learn');
    await this.tapButton(new RegExp(`^${order}\\. `));
  }

  async chooseFirstAnswer(): Promise<void> {
    await expect(this.getButton(/^(Next|See score)$/)).toBeDisabled();
    await this.touch.tap(this.page.getByTestId('choice').first());
    await expect(this.getButton(/, correct answer$/)).toBeVisible();
  }

  async showNextQuestion(): Promise<void> {
    await this.tapButton(/^(Next|See score)$/);
  }

  /** Answers a question of the first module from its sound alone. */
  async answerPulseOrTone(): Promise<void> {
    await expect(this.getButton('Stop the question')).toBeVisible();
    await expect.poll(() => this.audio.isOutputOpen()).toBe(true);
    const recording = await this.audio.record(LISTENING_SECONDS);
    const onsetCount = findOnsetTimes(recording).length;
    // The clicks of a tone are too close together to count as separate onsets.
    const isTone = onsetCount <= 2 && Math.round(measurePitchHz(recording)) === 220;
    if (isTone) await this.tapButton('One steady tone');
    else if (onsetCount <= MAX_STEADY_ONSET_COUNT) await this.tapButton('Separate pulses');
    else await this.tapButton('Pulses rising into a tone');
  }

  async completeFirstModule(): Promise<void> {
    await this.openModule(1);
    await this.tapButton('Take the quiz');
    for (const questionNumber of [1, 2, 3]) {
      await expect(this.page.getByText(`Question ${questionNumber} of 3`)).toBeVisible();
      await this.answerPulseOrTone();
      await this.showNextQuestion();
    }
  }
}

/** Pass to `test.extend`. */
export const learnFixture: Fixtures<
  { learn: LearnPage },
  object,
  { page: Page; touch: Touch; audio: AudioCapture }
> = {
  learn: ({ page, touch, audio }, use) => use(new LearnPage(page, touch, audio)),
};
