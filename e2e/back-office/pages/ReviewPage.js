import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

export class ReviewPage extends OfficePage {
  /** Opens the review of an install in any status. */
  async openReview(siteName) {
    await this.page.goto(`${await this.findInstallPath(siteName)}/review`);
  }

  getStep(deviceLabel, stepLabel) {
    return this.page.getByRole('group', { name: `${deviceLabel}: ${stepLabel}`, exact: true });
  }

  getFlagEditor(deviceLabel, stepLabel) {
    return this.page.getByRole('group', { name: `${deviceLabel} · ${stepLabel}`, exact: true });
  }

  getDevice(deviceLabel) {
    return this.page.getByRole('region', { name: deviceLabel, exact: true });
  }

  /** A device cannot be cleared until its photos have loaded. */
  async waitForPhotos(deviceLabel) {
    for (const image of await this.getDevice(deviceLabel).locator('img').all()) {
      await expect(image).not.toHaveJSProperty('naturalWidth', 0);
    }
  }

  getChangesSinceReturn() {
    return this.page.getByRole('region', { name: 'Since the return' });
  }

  async flagStep({ deviceLabel, stepLabel, comment }) {
    const step = this.getStep(deviceLabel, stepLabel);
    await step.getByTitle('Flag this step').click();
    await this.getFlagEditor(deviceLabel, stepLabel).getByRole('textbox').fill(comment);
  }

  /** Clicks a step's first photo at fractions of its size, and resolves with the photo's id. */
  async ringPhoto(deviceLabel, stepLabel, { x, y }) {
    const item = this.getStep(deviceLabel, stepLabel).getByRole('listitem').first();
    await item.scrollIntoViewIfNeeded();
    const image = item.getByRole('img').first();
    await expect(image).toBeVisible();
    const { width, height } = await image.boundingBox();
    await item.getByRole('button').click({ position: { x: x * width, y: y * height } });
    return item.getAttribute('data-media-id');
  }

  /** Flags a step of an install in progress. */
  async sendAdvice(flag) {
    await this.flagStep(flag);
    const step = this.getStep(flag.deviceLabel, flag.stepLabel);
    await this.pressButton('Send to the phone');
    await expect(step).toContainText(`Advice sent: ${flag.comment}`);
  }

  withdrawAdvice({ deviceLabel, stepLabel }) {
    return this.getStep(deviceLabel, stepLabel).getByRole('button', { name: 'Withdraw' }).click();
  }

  /** @param {{ deviceLabel: string, stepLabel: string, comment: string }[]} flags */
  async returnInstall(comment, flags) {
    for (const flag of flags) await this.flagStep(flag);
    await this.getField('Comment for the technician').fill(comment);
    await this.pressButton('Return');
    await expect(this.successNotice).toHaveText('Returned to the technician.');
  }

  async approveInstall() {
    await this.pressButton('Approve');
    await expect(this.successNotice).toHaveText('Install approved.');
  }
}
