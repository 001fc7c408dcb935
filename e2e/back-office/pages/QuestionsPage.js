import { expect } from '@playwright/test';

import { OfficePage } from './OfficePage.js';

export class QuestionsPage extends OfficePage {
  getQuestion(text) {
    return this.content.getByRole('article').filter({ hasText: text });
  }

  async replyToQuestion(questionText, reply) {
    await this.openSection('Questions');
    const question = this.getQuestion(questionText);
    await question.getByLabel('Your reply').fill(reply);
    await question.getByRole('button', { name: 'Send reply' }).click();
    await expect(this.successNotice).toHaveText('Reply sent.');
  }

  /** Answers a "Can't install this device" question by removing the device, with its reason. */
  async removeDeviceOfQuestion(questionText) {
    await this.openSection('Questions');
    await this.getQuestion(questionText).getByRole('link', { name: 'Take it out' }).click();
    await this.pressButton('Remove device');
    await expect(this.successNotice).toContainText('Device removed.');
  }
}
