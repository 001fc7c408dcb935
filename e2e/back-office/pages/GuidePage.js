import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

/** The guide's draft: its upload, its section editor and its review. */
export class GuidePage extends OfficePage {
  get preview() {
    return this.page.getByRole('region', { name: 'Preview on a phone' });
  }

  async openDraft() {
    await this.openSection('Guide and surveys');
    await this.content.getByRole('link', { name: /^(Create|Edit) the guide$/ }).click();
  }

  /** @param {string | { name: string, mimeType: string, buffer: Buffer }} file */
  async uploadManual(file) {
    await this.getField('Manual').setInputFiles(file);
    await this.pressButton('Upload and convert');
  }

  async addPicture(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Add picture');
    await (await fileChooser).setFiles(file);
  }

  /** Resolves with the element that shows the answer. */
  async askDraft(question) {
    await this.content.getByRole('textbox', { name: 'Question', exact: true }).fill(question);
    await this.pressButton('Ask the draft');
    return this.content.locator('.draft-answer');
  }

  async publishDraft() {
    await this.followLink('Review and publish');
    await this.content.getByRole('button', { name: /^Publish version/ }).click();
    await expect(this.successNotice).toContainText('is published');
  }
}
