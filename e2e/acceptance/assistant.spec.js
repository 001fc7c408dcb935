import { AssistantPage } from '../pages/AssistantPage.js';
import { expect, test } from '../support/fixtures.js';

let assistant;

test.beforeEach(async ({ phone }) => {
  assistant = new AssistantPage(phone);
  await assistant.openSheet();
});

test('7. a question about terminal C is answered with a citation that opens the guide', async ({
  page,
}) => {
  await assistant.askQuestion('What goes on terminal C?');

  await expect(assistant.sheet).toContainText('C is the 24 V common.');

  await assistant.openCitation('Thermostat terminals');

  await expect(assistant.getHeading('Thermostat terminals')).toBeVisible();
  await expect(page.getByTestId('cited-passage')).toContainText('C is the 24 V common.');
  await expect(page.getByTestId('cited-passage')).toBeInViewport();
});

test('8. an off-guide question goes to the install team and is Open in Questions', async () => {
  await assistant.askQuestion('Where can I park the van?');

  await expect(assistant.sheet).toContainText('Sent to the install team');

  await assistant.openQuestions();

  await expect(assistant.getHeading('Questions')).toBeVisible();
  await expect(assistant.getText('Where can I park the van?')).toBeVisible();
  await expect(assistant.getText(/^Open$/)).toBeVisible();
});
