import { expect, type Locator, type Page } from '@playwright/test';

import type { Project } from '@/domain/project/types';
import { serializeProjectFile } from '@/export/projectFile';

import { importFile } from './export';
import { getPointIn, type Point, type Touch } from './touch';

/** The Compose screens' controls, and the touch sequences that several tests need. */
export class ComposePage {
  readonly clips: Locator;
  readonly ratePoints: Locator;
  readonly surface: Locator;
  readonly playhead: Locator;

  constructor(
    private readonly page: Page,
    private readonly touch: Touch,
  ) {
    this.clips = page.getByTestId('clip');
    this.ratePoints = page.getByRole('button', { name: /^Rate point/ });
    this.surface = page.getByTestId('timeline-surface');
    this.playhead = page.getByRole('slider', { name: 'Playhead' });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  /** `description` is the start of "<name>, <track>, bar 1, beat 1, 4 beats". */
  getClip(description: string): Locator {
    return this.clips.and(this.getButton(new RegExp(`^${description}`)));
  }

  getHandle(handle: 'start' | 'end' | 'fadeIn' | 'fadeOut'): Locator {
    return this.page.getByTestId(`clip-handle-${handle}`);
  }

  async tapButton(name: string | RegExp): Promise<void> {
    await this.touch.tap(this.getButton(name));
  }

  async openTab(name: string): Promise<void> {
    await this.touch.tap(this.page.getByRole('tab', { name }));
  }

  async waitForSheetsToClose(remainingCount = 0): Promise<void> {
    await expect(this.page.getByRole('dialog', { includeHidden: true })).toHaveCount(
      remainingCount,
    );
  }

  /** Taps a button that closes the only open sheet. */
  async closeSheetWith(name: string | RegExp): Promise<void> {
    await this.tapButton(name);
    await this.waitForSheetsToClose();
  }

  /** Types into the open prompt, submits it, and waits until the prompt has gone. */
  async submitPrompt(text: string): Promise<void> {
    const field = this.page.getByRole('textbox');
    const element = await field.elementHandle();
    await field.fill(text);
    await field.press('Enter');
    await element?.waitForElementState('hidden');
  }

  async createProject(name: string): Promise<void> {
    await this.tapButton('New project');
    await this.submitPrompt(name);
    await expect(this.surface).toBeVisible();
  }

  async importProject(project: Project): Promise<void> {
    await importFile(this.page, this.touch, serializeProjectFile(project));
    await expect(this.surface).toBeVisible();
    await expect(this.page.getByRole('status')).toBeHidden();
  }

  async insertPreset(name: string): Promise<void> {
    await this.tapButton('Add clip');
    await this.closeSheetWith(`Insert ${name}`);
  }

  async selectClip(description: string): Promise<void> {
    await this.touch.longPress(this.getClip(description));
    await expect(this.getButton('Delete clip')).toBeVisible();
  }

  /** The zoom and the position of beat 0, from the numbers of two neighbouring bars on the ruler. */
  async measureRuler(barNumber = 1): Promise<{ pixelsPerBeat: number; originX: number }> {
    const getBarX = async (number: number) =>
      (await getPointIn(this.surface.getByText(String(number), { exact: true }), 0)).x - 5;
    const barX = await getBarX(barNumber);
    const pixelsPerBeat = ((await getBarX(barNumber + 1)) - barX) / 4;
    return { pixelsPerBeat, originX: barX - (barNumber - 1) * 4 * pixelsPerBeat };
  }

  async getRulerPoint(beat: number): Promise<Point> {
    const { pixelsPerBeat, originX } = await this.measureRuler();
    return { x: originX + beat * pixelsPerBeat, y: (await getPointIn(this.playhead)).y };
  }

  /** A point in the lane whose header has the button `buttonName`. */
  async getLanePoint(beat: number, buttonName: string): Promise<Point> {
    const { x } = await this.getRulerPoint(beat);
    return { x, y: (await getPointIn(this.getButton(buttonName))).y };
  }
}
