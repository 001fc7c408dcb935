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
}
