import { SAMPLE_INSTALLS } from '../../dev/seed/installs.js';
import { expect, test } from '../support/fixtures.js';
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
  await questions.expectAccessible();
});

test('taking a device out keeps the technician’s reason', async ({ openBackOffice, server }) => {
  await server.context.pool.query(
    `UPDATE questions SET kind = 'cannot_install', text = 'No power' WHERE status = 'open'`,
  );
  const questions = new QuestionsPage(await openBackOffice());

  await questions.removeDeviceOfQuestion('No power');

  await expect(questions.content).toContainText(`${OPEN_QUESTION.deviceLabel}: No power`);
  await expect(questions.getRow(OPEN_QUESTION.deviceLabel)).toBeHidden();
});
