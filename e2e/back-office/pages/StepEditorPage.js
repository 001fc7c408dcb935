import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

/** The editor of a survey's steps. */
export class StepEditorPage extends OfficePage {
  get preview() {
    return this.page.getByRole('complementary', { name: 'Preview' });
  }

  getControl(label) {
    return this.content.getByLabel(label, { exact: true });
  }

  async fillControls(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel))
      await this.getControl(label).fill(text);
  }

  openStep(name) {
    return this.page.getByRole('navigation', { name: 'Steps' }).getByRole('link', { name }).click();
  }

  async saveStep() {
    await Promise.all([this.page.waitForEvent('load'), this.pressButton('Save to draft')]);
    await expect(this.successNotice).toHaveText('Saved to the draft.');
  }
}
