import { QuestionsPage } from './back-office/pages/QuestionsPage.js';
import { AssistantPage } from './pages/AssistantPage.js';
import { expect, test } from './support/fixtures.js';

const OFF_GUIDE_QUESTION = 'Is there a humidifier kit for this?';

let assistant;

test.beforeEach(async ({ phone }) => {
  assistant = new AssistantPage(phone);
  await assistant.openSheet();
});

async function findOfficeQuestion(openBackOffice, text) {
  const office = new QuestionsPage(await openBackOffice());
  await office.openSection('Questions');
  return office.getQuestion(text);
}

test('a reply from the back office arrives live, with its markup as text', async ({
  openBackOffice,
}) => {
  const reply = 'No. Cap the <b>HUM</b> wire and **note it**.';
  await assistant.askQuestion(OFF_GUIDE_QUESTION);
  await assistant.openQuestions();

  await new QuestionsPage(await openBackOffice()).replyToQuestion(OFF_GUIDE_QUESTION, reply);

  await expect(assistant.getText(reply)).toBeVisible();
  await expect(assistant.getText('New reply')).toBeVisible();
});

test('offline, the answer and its diagram come from the downloaded guide', async ({
  phone,
  page,
}) => {
  await phone.setAirplaneMode(true);

  await assistant.askQuestion('whats the c wire for');

  await expect(assistant.sheet).toContainText('From the guide on this phone');
  await expect(assistant.sheet).toContainText('C is the 24 V common.');

  await assistant.openCitation('Thermostat terminals');

  const diagram = page.getByRole('button', { name: /^Enlarge image/ }).locator('img');
  await expect.poll(() => diagram.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('"Send when online" delivers the question once the phone reconnects', async ({
  phone,
  openBackOffice,
}) => {
  await phone.setAirplaneMode(true);
  await assistant.askQuestion(OFF_GUIDE_QUESTION);
  await assistant.getButton('Send when online').click();
  await expect(assistant.sheet).toContainText('Waiting to send');

  await phone.setAirplaneMode(false);

  await expect(assistant.sheet).toContainText('Sent to the install team');
  await expect(await findOfficeQuestion(openBackOffice, OFF_GUIDE_QUESTION)).toHaveCount(1);
});

test('an answered question can still go to the install team', async ({ openBackOffice }) => {
  await assistant.askQuestion('What goes on terminal C?');

  await assistant.getButton('Not what you needed? Ask the install team').click();

  await expect(assistant.sheet).toContainText('Sent to the install team');
  const officeQuestion = await findOfficeQuestion(openBackOffice, 'What goes on terminal C?');
  await expect(officeQuestion).toContainText('C is the 24 V common.');
});
