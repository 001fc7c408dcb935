import { QuestionsPage } from './back-office/pages/QuestionsPage.js';
import { AssistantPage } from './pages/AssistantPage.js';
import { expect, test } from './support/fixtures.js';

const GUIDE_QUESTION = 'What goes on terminal C?';
const OFF_GUIDE_QUESTION = 'Is there a humidifier kit for this?';
const REPLY = 'No. Cap the <b>HUM</b> wire and **note it**.';

test('questions reach the install team, and the guide answers offline', async ({
  phone,
  page,
  openBackOffice,
}) => {
  const assistant = new AssistantPage(phone);
  const office = new QuestionsPage(await openBackOffice());
  await assistant.openSheet();

  await test.step('an answered question can still go to the install team', async () => {
    await assistant.askQuestion(GUIDE_QUESTION);
    await assistant.getButton('Not what you needed? Ask the install team').click();

    await expect(assistant.sheet).toContainText('Sent to the install team');
    await office.openSection('Questions');
    await expect(office.getQuestion(GUIDE_QUESTION)).toContainText('C is the 24 V common.');
  });

  await test.step('"Send when online" delivers a question once the phone reconnects', async () => {
    await phone.setAirplaneMode(true);
    await assistant.askQuestion(OFF_GUIDE_QUESTION);
    await assistant.getButton('Send when online').click();
    await expect(assistant.sheet).toContainText('Waiting to send');

    await phone.setAirplaneMode(false);

    await expect(assistant.sheet.getByText('Sent to the install team')).toHaveCount(2);
    await office.page.reload();
    await expect(office.getQuestion(OFF_GUIDE_QUESTION)).toHaveCount(1);
  });

  await test.step('a reply arrives live, with its markup as text', async () => {
    await assistant.openQuestions();

    await office.replyToQuestion(OFF_GUIDE_QUESTION, REPLY);

    await expect(assistant.getText(REPLY)).toBeVisible();
    await expect(assistant.getText('New reply')).toBeVisible();
  });

  await test.step('offline, an answer and its diagram come from the downloaded guide', async () => {
    await assistant.getButton('Go back').click();
    await phone.setAirplaneMode(true);
    await assistant.getButton('Ask').click();

    await assistant.askQuestion('whats the c wire for');

    await expect(assistant.sheet).toContainText('From the guide on this phone');
    await expect(assistant.sheet.getByText('C is the 24 V common.')).toHaveCount(2);
    await assistant.openCitation('Thermostat terminals');
    const diagram = page.getByRole('button', { name: /^Enlarge image/ }).locator('img');
    await expect.poll(() => diagram.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  });
});
