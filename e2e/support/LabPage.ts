import { expect, type Locator, type Page } from '@playwright/test';

import { getRatePosition } from '@/domain/music/rateScale';

import type { Point, Touch } from './touch';

export const MAJOR_RATIOS = ['4 / 4', '5 / 4', '6 / 4'];

/** The distance from the rate control's edge to the end of its scale. */
const RATE_TRACK_INSET = 9;

/** The Lab's controls, and the touch sequences that several tests need. */
export class LabPage {
  readonly readout: Locator;
  readonly rateSlider: Locator;
  readonly strips: Locator;
  readonly ratios: Locator;
  readonly promptField: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {
    this.readout = page.getByTestId('rate-readout');
    this.rateSlider = this.getSlider('Base rate');
    this.strips = page.getByTestId(/^voice-strip-/);
    this.ratios = this.strips.getByLabel('ratio');
    this.promptField = page.getByRole('dialog').getByRole('textbox');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSlider(name: string): Locator {
    return this.page.getByRole('slider', { name, exact: true });
  }

  getOption(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.touch.tap(this.getButton(name));
  }

  async selectOption(name: string): Promise<void> {
    await this.touch.tap(this.getOption(name));
    await expect(this.getOption(name)).toBeChecked();
  }

  async play(): Promise<void> {
    await this.tapButton('Play');
    await expect(this.getButton('Stop')).toBeVisible();
  }

  async openTab(name: string): Promise<void> {
    await this.touch.tap(this.page.getByRole('tab', { name }));
  }

  async typeInPrompt(text: string): Promise<void> {
    // Focusing the field while its sheet slides in would scroll the page.
    await expect(this.promptField).toBeFocused();
    await this.promptField.fill(text);
  }

  async submitPrompt(text: string, submitTitle = 'Set'): Promise<void> {
    await this.typeInPrompt(text);
    await this.tapButton(submitTitle);
  }

  async waitForSheetsToClose(): Promise<void> {
    await expect(this.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  async typeRate(text: string): Promise<void> {
    await this.touch.tap(this.readout);
    await this.submitPrompt(text);
    await this.waitForSheetsToClose();
  }

  async dragRate(fromHz: number, toHz: number): Promise<void> {
    const from = await this.getRatePoint(fromHz);
    await this.touch.drag({ from, to: await this.getRatePoint(toHz) });
  }

  async getRatePoint(rateHz: number): Promise<Point> {
    await this.rateSlider.scrollIntoViewIfNeeded();
    const box = await this.rateSlider.boundingBox();
    if (!box) throw new Error('The rate control is not visible.');
    const trackLength = box.width - 2 * RATE_TRACK_INSET;
    const x = box.x + RATE_TRACK_INSET + getRatePosition(rateHz) * trackLength;
    return { x, y: box.y + box.height / 2 };
  }

  async readRateHz(): Promise<number> {
    return parseFloat(await this.readout.innerText());
  }

  async addVoicesUpTo(voiceCount: number): Promise<void> {
    await expect(this.strips.first()).toBeVisible();
    for (let count = await this.strips.count(); count < voiceCount; count++) {
      await this.tapButton('Add voice');
      await expect(this.strips).toHaveCount(count + 1);
    }
  }

  /** Centers a strip, and waits for its controls to mount. */
  async scrollToVoice(voiceNumber: number): Promise<void> {
    const strip = this.strips.nth(voiceNumber - 1);
    await strip.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect(this.getSlider(`Voice ${voiceNumber} level`)).toBeInViewport();
  }

  async loadPreset(name: string, group?: string): Promise<void> {
    await this.tapButton('Presets');
    if (group) await this.selectOption(group);
    await this.tapButton(`Load ${name}`);
    await this.waitForSheetsToClose();
  }
}
