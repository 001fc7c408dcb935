import { ACCOUNTS } from '../../dev/seed/accounts.js';
import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { expect, test } from '../support/fixtures.js';
import { submitCredentials } from '../support/Phone.js';
import { QuestionsPage } from './pages/QuestionsPage.js';

const [OPEN_QUESTION] = SAMPLE_INSTALLS.inProgress.questions;

test('a reply moves the question to Replied', async ({ openBackOffice }) => {
  const questions = new QuestionsPage(await openBackOffice());
  await questions.openSection('Questions');
  await questions.expectAccessible();

  await questions.replyToQuestion(OPEN_QUESTION.text, 'Yes, add it.');

  await expect(questions.content).toContainText('No open questions');
  await questions.followLink('Replied');
  await expect(questions.getQuestion(OPEN_QUESTION.text)).toContainText('Yes, add it.');
  await questions.expectAccessible('dark');
});

test('a reply that is sent after the session ended keeps its text', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  const questions = new QuestionsPage(page);
  await questions.openSection('Questions');
  await questions.getField('Your reply').fill('Yes, add it.');
  await page.context().clearCookies();

  await questions.pressButton('Send reply');
  await submitCredentials(page, ACCOUNTS.reviewer);

  await expect(questions.getField('Your reply')).toHaveValue('Yes, add it.');
});
