import { resolveProjectPath } from '../../dev/support/paths.js';
import { createTestAccount } from '../../server/test/support/factories.js';
import { CheckoutPage } from '../pages/CheckoutPage.js';
import { SitesPage } from '../pages/SitesPage.js';
import { SurveyPage } from '../pages/SurveyPage.js';
import { expect, test } from '../support/fixtures.js';
import { AccountsPage } from './pages/AccountsPage.js';
import { GuidePage } from './pages/GuidePage.js';
import { InstallsPage } from './pages/InstallsPage.js';
import { StepEditorPage } from './pages/StepEditorPage.js';

const ADMIN = { email: 'admin@maker.example', password: 'first admin password', role: 'admin' };
const TECHNICIAN = {
  displayName: 'Inés Calderón',
  email: 'ines@maker.example',
  password: 'invited technician password',
  role: 'technician',
};
const SITE = { name: 'Polar Deli', addressLine: '9 Dock St', city: 'Tacoma', contactName: 'Dana' };
const SERIAL = 'FL-204816';
const SERIALS_CSV = `Serial,Equipment type\n${SERIAL},Temperature sensor\n`;

test.use({ isSeeded: false });

test('a maker sets up Lineset in the browser, and a technician finishes its survey offline', async ({
  server,
  phone,
  openBackOffice,
}) => {
  test.slow();
  await createTestAccount(server.context, ADMIN);
  const page = await openBackOffice(ADMIN);
  const guide = new GuidePage(page);
  const editor = new StepEditorPage(page);
  const installs = new InstallsPage(page);
  const openSetupTask = async (name) => {
    await guide.openSection('Overview');
    await guide.followLink(name);
  };

  await test.step('publish a Word manual', async () => {
    await guide.expectAccessible();
    await openSetupTask('Publish your install guide');
    await guide.followLink('Upload a manual');
    await guide.uploadManual(resolveProjectPath('server/test/fixtures/word-manual.docx'));
    await guide.publishDraft();
  });

  await test.step('describe the serial, and try a label', async () => {
    await openSetupTask('Publish your surveys');
    await editor.pressButton('Add the starter survey: Temperature sensor');
    await editor.openStep('Edit the temperature sensor survey');
    await editor.getControl('Format').selectOption('described');
    await editor.fillControls({
      'Starts with (optional)': 'FL-',
      'At least how many': '6',
      'At most how many': '6',
      'Try a label (optional)': `Model: T9\nS/N: ${SERIAL}`,
    });
    await expect(editor.content).toContainText(`The phone reads ${SERIAL}.`);
    await editor.expectAccessible();
    await editor.saveStep();
  });

  await test.step('add an answer to the check, in both languages', async () => {
    await editor.openStep('Check');
    await editor.content.getByText('Español').click();
    await editor.pressButton('Add answer');
    await editor.getControl('Answer').last().fill('Weak signal');
    await editor.getControl('Answer in Spanish').last().fill('Señal débil');
    await editor.getControl('What the answer means').last().selectOption('Problem');
    await expect(editor.preview).toContainText('Señal débil');
    await editor.expectAccessible('dark');
    await editor.saveStep();
  });

  await test.step('add an example photo and a setpoint, and publish', async () => {
    await editor.openStep('Photos');
    await editor
      .getField('Example photo')
      .setInputFiles(resolveProjectPath('test/fixtures/guide/images/breaker.svg'));
    await expect(editor.preview.getByRole('img', { name: 'Example' })).toBeVisible();
    await editor.saveStep();
    await editor.openStep('Add a step');
    await editor.openStep(/^Setpoint/);
    await editor.fillControls({
      Question: 'Alarm above what?',
      'Short name': 'Alarm',
      'Lowest value': '0',
      'Highest value': '10',
      Unit: '°C',
      'Standard value (optional)': '5',
    });
    await editor.saveStep();
    await editor.pressButton('Move the step up');
    await guide.publishDraft();
  });

  await test.step('invite a technician, import a serial and plan an install', async () => {
    const invitationUrl = await new AccountsPage(page).inviteAccount(TECHNICIAN);
    await new AccountsPage(phone.page).setPassword(invitationUrl, TECHNICIAN.password);
    await openSetupTask('Import the serials that you have shipped');
    const file = { name: 'serials.csv', mimeType: 'text/csv', buffer: Buffer.from(SERIALS_CSV) };
    await page.locator('input[type="file"]').setInputFiles(file);
    await installs.pressButton('Preview import');
    await page.getByRole('button', { name: /^Import \d/ }).click();
    await openSetupTask('Plan the first install');
    await installs.followLink('New site');
    await installs.fillSite(SITE);
    await installs.pressButton('Create site');
    await installs.fillInstall({
      technician: TECHNICIAN,
      scheduledDate: new Date().toISOString().slice(0, 10),
      deviceCounts: { 'Temperature sensors': 1 },
    });
    await installs.pressButton('Create install');
    await installs.openSection('Overview');
    await expect(installs.content).not.toContainText('Set up Lineset');
  });

  await test.step('survey in airplane mode, and submit', async () => {
    const survey = new SurveyPage(phone);
    const checkout = new CheckoutPage(phone);
    await phone.signIn(TECHNICIAN);
    await new SitesPage(phone).openSite(SITE.name);
    await phone.setAirplaneMode(true);
    await survey.openDevice('Temperature sensor 1');
    await survey.scanBarcode(SERIAL);
    await survey.chooseOption('Yes');
    await expect(survey.getButton('Shutter')).toBeVisible();
    await expect(survey.getButton('See an example').locator('img')).toBeVisible();
    await survey.takePhotos(['sensor']);
    await survey.pressNext();
    await survey.getButton('Use the standard: 5 °C').click();
    await survey.pressNext();
    await survey.pressNext();
    await survey.commissionDevice();
    await survey.leaveSurvey();
    await checkout.openCheckout();
    await checkout.enterManagerName('Dana Ortiz');
    await checkout.sign();
    await phone.setAirplaneMode(false);
    await checkout.submitButton.click();

    await expect(checkout.getStatus('Awaiting review')).toBeVisible();
  });
});
