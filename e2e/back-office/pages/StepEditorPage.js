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

  /** Follows a link to a step or a kind of step, and waits for the editor's script. */
  async openStep(name) {
    await this.content.getByRole('link', { name }).click();
    await this.page.waitForLoadState();
  }

  async saveStep() {
    await Promise.all([this.page.waitForEvent('load'), this.pressButton('Save to draft')]);
    await expect(this.successNotice).toHaveText('Saved to the draft.');
  }
}
