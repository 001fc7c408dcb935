import { ACCOUNTS } from '../dev/seed/accounts.js';
import { GuidePage } from './back-office/pages/GuidePage.js';
import { QuestionsPage } from './back-office/pages/QuestionsPage.js';
import { AssistantPage } from './pages/AssistantPage.js';
import { expect, test } from './support/fixtures.js';

const QUESTION = 'Where does the humidifier lead go?';
const REPLY = 'Cap the humidifier lead. The T40 cannot run a humidifier.';

test('a question with a photo is replied to, published, and then answered offline', async ({
  phone,
  page,
  openBackOffice,
}) => {
  const assistant = new AssistantPage(phone);
  const officePage = await openBackOffice(ACCOUNTS.admin);
  const office = new QuestionsPage(officePage);
  await office.openSection('Questions');
  await office.getField('Your reply').fill('Half a reply');
  const waitingCount = Number(/\d+/.exec(await officePage.title()));

  await test.step('ask with a photo', async () => {
    await assistant.openSheet();
    await assistant.getButton('Add photo').click();
    await assistant.getButton('Shutter').click();
    await expect(assistant.getButton('Open photo 1')).toBeVisible();
    await assistant.askQuestion(QUESTION);
    await expect(assistant.sheet).toContainText('Sent to the install team');
  });

  await test.step('the open page shows it, and keeps what was typed', async () => {
    const photo = office.getQuestion(QUESTION).getByRole('img', { name: /^Photo from/ });
    await expect(photo).toBeVisible({ timeout: 15_000 });
    await expect(officePage).toHaveTitle(`(${waitingCount + 1}) Questions · Lineset`);
    await expect(office.getField('Your reply').first()).toHaveValue('Half a reply');
    await office.getField('Your reply').first().clear();
  });

  await test.step('reply with a ring, and add the reply to the guide', async () => {
    await office.followLink(/teach the assistant/, office.getQuestion(QUESTION));
    await office.content.getByRole('button', { name: 'Point at a spot' }).first().click();
    await officePage.getByLabel('Ring position').click({ position: { x: 100, y: 100 } });
    await office.pressButton('Add to reply');
    await office.getField('Your reply').fill(REPLY);
    await office.getField('Add my reply to the guide').check();
    await office.expectAccessible();
    await office.pressButton('Send reply');
    await expect(office.successNotice).toContainText('added to the guide’s draft');
  });

  await test.step('the phone shows the reply and its ring', async () => {
    await assistant.getButton('Open the conversation').click();
    await expect(assistant.getText(REPLY)).toBeVisible();
    await expect(page.getByTestId('ring')).toBeVisible();
  });

  await test.step('publish the guide', async () => {
    await officePage.goto('/office/drafts/guide');
    await new GuidePage(officePage).publishDraft();
  });

  await test.step('ask again offline', async () => {
    const guideResponse = page.waitForResponse((response) => response.url().endsWith('/guide'));
    await assistant.getButton('Go back').click();
    await phone.setAirplaneMode(true);
    await phone.setAirplaneMode(false);
    await guideResponse;
    await assistant.getButton('Ask').click();
    await phone.setAirplaneMode(true);
    await assistant.askQuestion('what do I do with the humidifier lead');

    await assistant.openCitation('Thermostat terminals');
    await expect(page.getByTestId('cited-passage')).toHaveText(REPLY);
  });
});
